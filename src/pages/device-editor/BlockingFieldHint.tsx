import type { FormApi } from 'final-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { findBlockingField } from '../../lib/forms/findBlockingField';
import { getFieldLabel } from '../../lib/forms/fieldLabels';
import type { DeviceFormValues } from '../../lib/forms/formValues';
import { useFormSelector } from '../../lib/forms/useFormSelector';

/** Says why Save is disabled. */
export function BlockingFieldHint({ form }: { form: FormApi<DeviceFormValues> }): ReactNode {
  const { t } = useTranslation();
  const hint = useFormSelector(form, (values, errors) => {
    const field = findBlockingField(errors);
    if (field === null) return null;
    const label = getFieldLabel(field.name, values.isReversed, t).toLowerCase();
    return t(`editor.blockingField.${field.action}`, { label });
  });

  if (hint === null) return null;
  return (
    <AppText variant="caption" isMuted style={styles.hint}>
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
