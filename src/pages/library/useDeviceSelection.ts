import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { MAX_COMPARISON_DEVICE_COUNT } from '../../lib/comparison/compareDevices';
import type { Device } from '../../lib/records/device';
import { showErrorToast } from '../../lib/state/toast';

export interface DeviceSelection {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  /** Enters selection mode and adds `devices`, unless that would exceed the limit. */
  selectDevices(devices: Device[]): void;
  toggleDevice(device: Device): void;
  endSelection(): void;
}

export function useDeviceSelection(isEnabled: boolean): DeviceSelection {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  if (isSelecting && !isEnabled) setSelectedIds(null);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function selectDevices(devices: Device[]): void {
    const ids = new Set([...(selectedIds ?? []), ...devices.map(device => device.id)]);
    if (ids.size > MAX_COMPARISON_DEVICE_COUNT) {
      showErrorToast(t('library.selectionLimit', { limit: MAX_COMPARISON_DEVICE_COUNT }));
    } else {
      setSelectedIds([...ids]);
    }
  }

  function toggleDevice(device: Device): void {
    if (selectedIds?.includes(device.id))
      setSelectedIds(selectedIds.filter(id => id !== device.id));
    else selectDevices([device]);
  }

  return { selectedIds, selectDevices, toggleDevice, endSelection: () => setSelectedIds(null) };
}
