import type { FormApi } from 'final-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { describeBlockingField } from '../../lib/forms/describeBlockingField';
import type { DeviceFormValues } from '../../lib/forms/formValues';
import { useFormSelector } from '../../lib/forms/useFormSelector';

/** Says why Save is disabled. */
export function BlockingFieldHint({ form }: { form: FormApi<DeviceFormValues> }): ReactNode {
  const { t } = useTranslation();
  const hint = useFormSelector(form, (values, errors) =>
    describeBlockingField(values, errors, 'editor', t),
  );

  if (hint === '') return null;
  return (
    <AppText variant="caption" isMuted style={styles.hint}>
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
