import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { NameDialog } from '../../components/NameDialog';
import { useNameField } from '../../components/useNameField';
import type { SavedCheck } from '../../lib/records/savedCheck';
import { useRecordActions } from '../../lib/state/RecordsProvider';
import { useAsyncTask } from '../../lib/state/useAsyncTask';

interface RenameDialogProps {
  check: SavedCheck;
  onClose(): void;
}

export function RenameDialog({ check, onClose }: RenameDialogProps): ReactNode {
  const { t } = useTranslation();
  const { renameCheck } = useRecordActions();
  const nameField = useNameField(check.name);
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));

  function submitName(): void {
    void runTask(async () => {
      await renameCheck(check, nameField.name);
      onClose();
    });
  }

  return (
    <NameDialog
      title={t('saved.rename')}
      result={check.result}
      nameField={nameField}
      writeErrorMessage={errorMessage}
      onSubmit={submitName}
      onClose={onClose}
    >
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t('common.save')}
          isDisabled={!nameField.isValid}
          isBusy={isRunning}
          onPress={submitName}
        />
      </ButtonRow>
    </NameDialog>
  );
}
