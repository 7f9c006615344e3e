import type { FormApi } from 'final-form';
import { useCallback, useSyncExternalStore } from 'react';

import type { FormErrors } from './createFieldReader';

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
  const subscribe = useCallback(
    (onChange: () => void) => form.subscribe(onChange, { values: true, errors: true }),
    [form],
  );
  return useSyncExternalStore(subscribe, () => {
    const { values, errors = {} } = form.getState();
    return select(values, errors);
  });
}
