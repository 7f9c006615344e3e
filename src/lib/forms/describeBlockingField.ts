import type { TFunction } from 'i18next';

import type { FormErrors } from './createFieldReader';
import { getFieldLabel } from './fieldLabels';
import type { GeometryFormValues } from './formValues';

interface BlockingField {
  name: string;
  action: 'enter' | 'fix';
}

/** An invalid field comes first, then a blank one, then one that is still being typed. */
function findBlockingField(errors: FormErrors): BlockingField | null {
  const entries = Object.entries(errors).map(([name, error]) => ({ name, error }));
  const invalidEntry = entries.find(({ error }) => error.incompleteFieldName === undefined);
  if (invalidEntry) return { name: invalidEntry.name, action: 'fix' };

  const blankEntry = entries.find(({ error }) => error.code === 'blank');
  if (blankEntry) return { name: blankEntry.name, action: 'enter' };

  const [incompleteEntry] = entries;
  return incompleteEntry ? { name: incompleteEntry.name, action: 'fix' } : null;
}

/** Says which field to attend to next on `page`. Returns "" when `errors` is empty. */
export function describeBlockingField(
  values: GeometryFormValues,
  errors: FormErrors,
  page: 'checker' | 'editor',
  t: TFunction,
): string {
  const field = findBlockingField(errors);
  if (field === null) return '';
  const label = getFieldLabel(field.name, values.isReversed, t).toLowerCase();
  return t(`${page}.blockingField.${field.action}`, { label });
}
