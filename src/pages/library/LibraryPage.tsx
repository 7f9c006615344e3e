import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeleteDeviceDialog } from '../../components/DeleteDeviceDialog';
import { RecordListView } from '../../components/list/RecordListView';
import { SearchField } from '../../components/list/SearchField';
import { Screen } from '../../components/Screen';
import type { TabPageProps } from '../../lib/navigation/routeParams';
import type { Device } from '../../lib/records/device';
import { useDevices } from '../../lib/state/RecordsProvider';
import { useCheckerActions } from '../../lib/state/useCheckerActions';
import { useCheckerRack } from '../../lib/state/useCheckerRack';
import { AddDeviceButton } from './AddDeviceButton';
import { DeviceRow } from './DeviceRow';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryHeader } from './LibraryHeader';
import { RackFilterBar } from './RackFilterBar';
import { useDeviceFilter } from './useDeviceFilter';
import { useDeviceSelection } from './useDeviceSelection';
import { usePickerMode } from './usePickerMode';

export function LibraryPage({ navigation, route }: TabPageProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices();
  const rack = useCheckerRack();
  const { applyDevice } = useCheckerActions();
  const filter = useDeviceFilter(devices.records, rack, route.params?.lastSavedAt);
  const isPicker = usePickerMode({ navigation, route });
  const selection = useDeviceSelection(!isPicker);
  const [deviceToDelete, setDeviceToDelete] = useState<Device | null>(null);
  const { selectedIds, toggleDevice } = selection;
  const isBrowsing = !isPicker && selectedIds === null;

  function activateDevice(device: Device): void {
    if (isPicker) {
      applyDevice(device);
      navigation.navigate('Checker');
    } else if (selectedIds) {
      toggleDevice(device);
    } else {
      navigation.navigate('DeviceEditor', { device });
    }
  }

  const compareButton = selectedIds && (
    <Button
      icon="chart-gantt"
      label={t('comparison.title')}
      isDisabled={selectedIds.length === 0}
      onPress={() => navigation.navigate('Comparison', { deviceIds: selectedIds })}
    />
  );

  return (
    <Screen
      header={
        <LibraryHeader isPicker={isPicker} selection={selection} listedDevices={filter.matches} />
      }
      footer={compareButton}
    >
      <SearchField
        key={filter.fieldKey}
        label={t('library.search')}
        query={filter.query}
        onQueryChange={filter.setQuery}
      />
      <RackFilterBar
        rack={devices.records.length > 0 ? rack : null}
        isOkOnly={filter.isOkOnly}
        onOkOnlyChange={filter.setIsOkOnly}
      />
      <RecordListView
        list={devices}
        query={filter.query}
        matches={filter.matches}
        similarRecords={filter.similarRecords}
        emptyState={<EmptyLibrary />}
        noMatchesBody={t(filter.isOkOnly ? 'library.noOkMatchesBody' : 'library.noMatchesBody')}
        renderRow={device => (
          <DeviceRow
            device={device}
            rack={rack}
            isSelected={selectedIds?.includes(device.id)}
            onPress={activateDevice}
            onLongPress={isBrowsing ? toggleDevice : undefined}
            onDelete={isBrowsing ? setDeviceToDelete : undefined}
          />
        )}
      />
      {selectedIds === null && <AddDeviceButton />}
      {deviceToDelete && (
        <DeleteDeviceDialog device={deviceToDelete} onClose={() => setDeviceToDelete(null)} />
      )}
    </Screen>
  );
}
