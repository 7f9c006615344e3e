import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DimensionFields } from '../../components/geometry-fields/DimensionFields';
import type { LengthFieldHandle } from '../../components/geometry-fields/LengthField';
import { MountingFields } from '../../components/geometry-fields/MountingFields';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { useChecker } from '../../lib/state/CheckerProvider';
import { LibrarySource } from './LibrarySource';

interface DeviceCardProps {
  depthRef: Ref<LengthFieldHandle>;
  isMountingExpanded: boolean;
  onMountingExpandedChange(isExpanded: boolean): void;
}

export function DeviceCard({
  depthRef,
  isMountingExpanded,
  onMountingExpandedChange,
}: DeviceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { form } = useChecker();

  // An exported image must not name a device whose dimensions it does not show.
  function unlinkLibraryDevice(): void {
    form.change('deviceId', undefined);
    form.change('deviceName', undefined);
  }

  function openPicker(): void {
    navigation.popTo('Tabs', { screen: 'Library', params: { isPicker: true } });
  }

  return (
    <Card
      title={t('fields.section.device')}
      accessory={
        <Button
          variant="link"
          icon="server"
          label={t('checker.pickFromLibrary')}
          onPress={openPicker}
        />
      }
    >
      <DimensionFields depthRef={depthRef} onEdit={unlinkLibraryDevice} />
      <LibrarySource />
      <MountingFields isExpanded={isMountingExpanded} onExpandedChange={onMountingExpandedChange} />
    </Card>
  );
}
