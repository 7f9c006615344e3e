import type { FormErrors } from './createFieldReader';

export interface BlockingField {
  name: string;
  action: 'enter' | 'fix';
}

/** Returns the field that the user should attend to next, or null when `errors` is empty. */
export function findBlockingField(errors: FormErrors): BlockingField | null {
  const entries = Object.entries(errors).map(([name, error]) => ({ name, error }));
  const invalidEntry = entries.find(({ error }) => error.incompleteFieldName === undefined);
  if (invalidEntry) return { name: invalidEntry.name, action: 'fix' };

  const blankEntry = entries.find(({ error }) => error.code === 'blank');
  if (blankEntry) return { name: blankEntry.name, action: 'enter' };

  const [incompleteEntry] = entries;
  return incompleteEntry ? { name: incompleteEntry.name, action: 'fix' } : null;
}
