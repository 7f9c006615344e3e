import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MenuHeader } from '../../components/list/MenuHeader';
import { formatDeviceCsv } from '../../lib/import-export/formatDeviceCsv';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import type { Device } from '../../lib/records/device';
import { useDevices } from '../../lib/state/RecordsProvider';
import { useFileTask } from '../../lib/state/useFileTask';
import { spacing } from '../../lib/theme/tokens';
import { useLayoutClass } from '../../lib/theme/useLayoutClass';
import type { DeviceSelection } from './useDeviceSelection';

interface LibraryHeaderProps {
  isPicker: boolean;
  selection: DeviceSelection;
  listedDevices: Device[];
}

export function LibraryHeader({
  isPicker,
  selection,
  listedDevices,
}: LibraryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const devices = useDevices();
  const csvTask = useFileTask('csv', t('common.shareFailed'));
  const { hasLargeText } = useLayoutClass();
  const isEmpty = devices.records.length === 0;

  if (isPicker) {
    return (
      <Header title={t('library.pickerTitle')}>
        <Button
          variant="link"
          label={t('common.cancel')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Checker' })}
          style={styles.textButton}
        />
      </Header>
    );
  }

  if (selection.selectedIds) {
    return (
      <Header
        title={t('library.selectedCount', { selectedCount: selection.selectedIds.length })}
        leading={
          <IconButton
            icon="close"
            label={t('library.endSelection')}
            onPress={selection.endSelection}
          />
        }
      >
        <Button
          variant="link"
          label={t('library.selectAll')}
          onPress={() => selection.selectDevices(listedDevices)}
          style={styles.textButton}
        />
      </Header>
    );
  }

  const compareProps = {
    icon: 'chart-gantt',
    label: t('comparison.title'),
    onPress: () => selection.selectDevices([]),
  } as const;
  const compareButton = hasLargeText ? (
    <IconButton {...compareProps} />
  ) : (
    <Button isCompact variant="link" {...compareProps} />
  );

  return (
    <MenuHeader
      title={t('common.tab.Library')}
      isBusy={csvTask.isRunning}
      errorMessage={csvTask.errorMessage}
      actions={[
        {
          icon: 'tray-arrow-down',
          label: t('importDevices.open'),
          description: t('library.importDescription'),
          onPress: () => navigation.navigate('Import'),
        },
        {
          icon: 'tray-arrow-up',
          label: t('common.exportCsv'),
          description: isEmpty
            ? t('library.templateDescription')
            : t('common.deviceCount', { count: devices.records.length }),
          isDisabled: devices.status !== 'ready',
          onPress: () => csvTask.shareTextFile('devices', () => formatDeviceCsv(devices.records)),
        },
      ]}
    >
      {!isEmpty && compareButton}
    </MenuHeader>
  );
}

const styles = StyleSheet.create({
  textButton: { paddingHorizontal: spacing.md },
});
