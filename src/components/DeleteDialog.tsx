import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncTask } from '../lib/state/useAsyncTask';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteDialogProps {
  name: string;
  body: string;
  /** A rejection is shown in the dialog, which stays open for a retry. */
  onDelete(): Promise<void>;
  onClose(): void;
}

export function DeleteDialog({ name, body, onDelete, onClose }: DeleteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));
  return (
    <ConfirmDialog
      title={t('common.deleteTitle', { name })}
      body={body}
      confirmLabel={t('common.delete')}
      cancelLabel={t('common.cancel')}
      isBusy={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runTask(onDelete)}
      onClose={onClose}
    />
  );
}
