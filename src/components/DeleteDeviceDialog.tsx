import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceName, type Device } from '../lib/records/device';
import { useRecordActions } from '../lib/state/RecordsProvider';
import { DeleteDialog } from './DeleteDialog';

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
    <DeleteDialog
      name={getDeviceName(device)}
      body={t('library.deleteBody')}

      onDelete={confirmDeletion}
      onClose={onClose}
    />
  );
}
