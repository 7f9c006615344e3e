import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { describeFieldError } from './fieldErrors';
import { getFieldLabel } from './fieldLabels';
import type { GeometryFormValues } from './formValues';
import { useFormSelector } from './useFormSelector';

/** Returns null for a blank field, and for an error that typing in `focusedName` could resolve. */
export function useFieldErrorMessage(name: string, focusedName: string | null): string | null {
  const { t } = useTranslation();
  return useFormSelector(useForm<GeometryFormValues>(), (values, errors) => {
    const error = errors[name];
    if (!error || error.code === 'blank' || error.incompleteFieldName === focusedName) return null;
    return describeFieldError(error, getFieldLabel(name, values.isReversed, t), t);
  });
}
