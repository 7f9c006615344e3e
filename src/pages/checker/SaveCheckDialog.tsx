import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { NameDialog } from '../../components/NameDialog';
import { useNameField } from '../../components/useNameField';
import { createMetadata, type RecordMetadata } from '../../lib/records/metadata';
import type { Check } from '../../lib/state/deriveCheckerState';
import { useRecordActions, useSavedChecks } from '../../lib/state/RecordsProvider';
import { useAsyncTask } from '../../lib/state/useAsyncTask';

interface SaveCheckDialogProps {
  check: Check;
  /** The saved check that the form was loaded from. */
  savedCheckId: string | undefined;
  onSaved(id: string): void;
  onClose(): void;
}

export function SaveCheckDialog({
  check,
  savedCheckId,
  onSaved,
  onClose,
}: SaveCheckDialogProps): ReactNode {
  const { t } = useTranslation();
  const { saveCheck } = useRecordActions();
  const sourceCheck = useSavedChecks().records.find(({ id }) => id === savedCheckId);
  const nameField = useNameField(sourceCheck?.name ?? '');
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));

  // Fixed per dialog, so that a repeated save cannot add a second check.
  const [newCheckMetadata] = useState(() => createMetadata());

  function writeCheck(target: RecordMetadata = newCheckMetadata): void {
    void runTask(async () => {
      const metadata = createMetadata(target);
      await saveCheck({ ...metadata, name: nameField.name, input: check.input });
      onSaved(metadata.id);
    });
  }

  const insertAction = {
    label: t(sourceCheck ? 'checker.saveAsNew' : 'common.save'),
    onPress: () => writeCheck(),
  };
  const updateAction = { label: t('checker.update'), onPress: () => writeCheck(sourceCheck) };
  // A changed name usually means another rack, so the return key must not overwrite sourceCheck.
  const isUpdateDefault = sourceCheck?.name === nameField.name;
  const defaultAction = isUpdateDefault ? updateAction : insertAction;
  const otherAction = isUpdateDefault ? insertAction : updateAction;

  return (
    <NameDialog
      title={t('checker.saveTitle')}
      result={check.result}
      nameField={nameField}
      writeErrorMessage={errorMessage}
      onSubmit={defaultAction.onPress}
      onClose={onClose}
    >
      <ButtonRow>
        {sourceCheck ? (
          <Button variant="secondary" {...otherAction} isDisabled={!nameField.isValid} />
        ) : (
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        )}
        <Button {...defaultAction} isDisabled={!nameField.isValid} isBusy={isRunning} />
      </ButtonRow>
      {sourceCheck && <Button variant="link" label={t('common.cancel')} onPress={onClose} />}
    </NameDialog>
  );
}
