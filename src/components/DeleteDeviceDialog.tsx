import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceName, type Device } from '../lib/records/device';
import { useRecordActions } from '../lib/state/RecordsProvider';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteDeviceDialogProps {
  device: Device;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteDeviceDialog({
  device,
  onDeleted,
  onClose,
}: DeleteDeviceDialogProps): ReactNode {
  const { t } = useTranslation();
  const { deleteDevice } = useRecordActions();

  async function confirmDeletion(): Promise<void> {
    await deleteDevice(device.id);
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('common.deleteTitle', { name: getDeviceName(device) })}
      body={t('library.deleteBody')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
