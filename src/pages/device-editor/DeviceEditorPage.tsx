import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DeleteDeviceDialog } from '../../components/DeleteDeviceDialog';
import { ErrorText } from '../../components/ErrorText';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { FormProvider } from '../../lib/forms/liveForm';
import type { StackPageProps } from '../../lib/navigation/routeParams';
import { BlockingFieldHint } from './BlockingFieldHint';
import { DeviceFormFields } from './DeviceFormFields';
import { useDeviceEditor } from './useDeviceEditor';

export function DeviceEditorPage({ route }: StackPageProps<'DeviceEditor'>): ReactNode {
  const { t } = useTranslation();
  const editor = useDeviceEditor(route.params);
  const { device, discardGuard } = editor;
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const header = (
    <StackHeader title={t(device ? 'editor.editTitle' : 'editor.addTitle')}>
      {device && (
        <IconButton
          icon="content-copy"
          label={t('editor.duplicate')}
          onPress={editor.duplicateDevice}
        />
      )}
      {device && (
        <IconButton
          icon="trash-can-outline"
          label={t('editor.deleteDevice')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
    </StackHeader>
  );

  const footer = (
    <>
      <BlockingFieldHint form={editor.form} />
      <ErrorText message={editor.errorMessage} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(
            editor.hasUnsavedChanges || !device ? 'editor.saveAndCheck' : 'editor.useInChecker',
          )}
          isDisabled={!editor.isValid}
          onPress={editor.saveAndCheck}
        />
        <Button
          label={t('common.save')}
          isDisabled={!editor.isValid}
          isBusy={editor.isSaving}
          onPress={editor.saveAndClose}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormProvider form={editor.form}>
        <DeviceFormFields
          deviceId={device?.id}
          isMountingInitiallyExpanded={route.params.isMountingExpanded}
        />
      </FormProvider>

      {device && isDeleteDialogOpen && (
        <DeleteDeviceDialog
          device={device}
          onDeleted={editor.closeEditor}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
      {discardGuard.isPromptOpen && (
        <ConfirmDialog
          title={t('editor.discard.title')}
          body={t('editor.discard.body')}
          confirmLabel={t('editor.discard.confirm')}
          cancelLabel={t('editor.discard.cancel')}
          onConfirm={discardGuard.confirmDiscard}
          onClose={discardGuard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
