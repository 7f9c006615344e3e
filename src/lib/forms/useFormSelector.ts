import type { FormApi, FormState } from 'final-form';
import { useMemo, useSyncExternalStore } from 'react';

import type { FormErrors } from './createFieldReader';

interface FormStore<Values> {
  getState(): FormState<Values>;
  subscribe(onChange: () => void): () => void;
}

/** Keeps the state of the last notification, because form.getState builds a new one per call. */
function createFormStore<Values>(form: FormApi<Values>): FormStore<Values> {
  let state = form.getState();
  return {
    getState: () => state,
    subscribe: onChange =>
      form.subscribe(
        newState => {
          state = newState;
          onChange();
        },
        { values: true, errors: true },
      ),
  };
}

/**
 * Renders the caller again only when the result of `select` changes identity.
 *
 * Use this instead of useField: in react-final-form 7.0.1, useField resets a field to its initial
 * value whenever the field mounts, which would discard a length typed in a collapsed section.
 */
export function useFormSelector<Values, Selected>(
  form: FormApi<Values>,
  select: (values: Values, errors: FormErrors) => Selected,
): Selected {
  const store = useMemo(() => createFormStore(form), [form]);
  return useSyncExternalStore(store.subscribe, () => {
    const { values, errors = {} } = store.getState();
    return select(values, errors);
  });
}
