import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { hasEnteredGeometry } from '../../lib/forms/hasEnteredValues';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';

/** Shown once the form holds a device that did not come from the library. */
export function AddToLibraryButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { form } = useChecker();
  const hasTypedDevice = useCheckerSelector(
    ({ values }) => values.deviceId === undefined && hasEnteredGeometry(values),
  );
  if (!hasTypedDevice) return null;

  function openEditor(): void {
    navigation.navigate('DeviceEditor', { checkerGeometry: form.getState().values });
  }

  return (
    <Button
      variant="secondary"
      icon="server-plus"
      label={t('checker.addToLibrary')}
      onPress={openEditor}
    />
  );
}
