import { createForm, type FormApi } from 'final-form';
import { useEffect, type ReactNode } from 'react';
import { Form } from 'react-final-form';

import { dismissStaleToast } from '../state/toast';
import type { FormErrors } from './createFieldReader';

/** final-form requires a submit handler. These forms are parsed on every change instead. */
function ignoreSubmit(): void {}

export function createLiveForm<Values>(
  initialValues: Values,
  validate: (values: Values) => FormErrors,
): FormApi<Values> {
  return createForm<Values>({ initialValues, validate, onSubmit: ignoreSubmit });
}

interface FormProviderProps<Values> {
  form: FormApi<Values>;
  children: ReactNode;
}

/** Makes `form` available to useForm, without rendering `children` when the form changes. */
export function FormProvider<Values>({ form, children }: FormProviderProps<Values>): ReactNode {
  useEffect(() => form.subscribe(dismissStaleToast, { values: true }), [form]);
  return <Form form={form} onSubmit={ignoreSubmit} subscription={{}} render={() => children} />;
}
