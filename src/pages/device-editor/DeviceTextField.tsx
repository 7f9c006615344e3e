import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '../../components/ErrorText';
import { TextField } from '../../components/TextField';
import type { DeviceFormValues } from '../../lib/forms/formValues';
import { useFieldErrorMessage } from '../../lib/forms/useFieldErrorMessage';
import { useFormSelector } from '../../lib/forms/useFormSelector';

interface DeviceTextProps {
  name: 'vendor' | 'model' | 'notes';
}

export function DeviceTextField({ name }: DeviceTextProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<DeviceFormValues>();
  const text = useFormSelector(form, values => values[name]);
  const errorMessage = useFieldErrorMessage(name, null);
  const isProse = name === 'notes';

  return (
    <TextField
      label={t(`fields.label.${name}`)}
      defaultValue={text}
      isInvalid={errorMessage !== null}
      multiline={isProse}
      autoCorrect={isProse}
      onChangeText={newText => form.change(name, newText)}
    />
  );
}

export function DeviceTextError({ name }: DeviceTextProps): ReactNode {
  return <ErrorText message={useFieldErrorMessage(name, null)} />;
}
