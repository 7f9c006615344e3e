import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFieldError, findTextError } from '../lib/forms/fieldErrors';
import { sanitizeText, TEXT_LIMITS } from '../lib/records/text';

export interface NameField {
  name: string;
  isValid: boolean;
  /** Null for a blank name, which is incomplete and not an error. */
  errorMessage: string | null;
  setText(text: string): void;
}

/** The state of a field that names a check or an image. */
export function useNameField(initialName: string): NameField {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const error = findTextError(text, TEXT_LIMITS.checkName);
  return {
    name: sanitizeText(text),
    isValid: error === undefined,
    errorMessage:
      error && error.code !== 'blank' ? describeFieldError(error, t('fields.label.name'), t) : null,
    setText,
  };
}
