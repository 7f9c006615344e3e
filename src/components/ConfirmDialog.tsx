import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncTask } from '../lib/state/useAsyncTask';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A rejection is shown in the dialog, which stays open for a retry. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText isMuted>{body}</AppText>
      <ErrorText message={errorMessage} />
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          variant="destructive"
          label={confirmLabel}
          isBusy={isRunning}
          onPress={() => runTask(onConfirm)}
        />
      </ButtonRow>
    </Dialog>
  );
}
