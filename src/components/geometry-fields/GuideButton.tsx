import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import type { GeometryFormValues } from '../../lib/forms/formValues';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { Button } from '../Button';

/** Opens the measurement guide for the device orientation in the enclosing form. */
export function GuideButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useForm<GeometryFormValues>();

  function openGuide(): void {
    navigation.navigate('MeasurementGuide', { isReversed: form.getState().values.isReversed });
  }

  return (
    <Button
      variant="link"
      icon="help-circle-outline"
      label={t('guide.title')}
      onPress={openGuide}
    />
  );
}
