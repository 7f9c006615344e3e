import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isBusy = false,
  errorMessage = null,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText isMuted>{body}</AppText>
      <ErrorText message={errorMessage} />
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
        <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
