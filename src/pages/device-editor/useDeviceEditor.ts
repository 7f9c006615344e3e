import type { FormApi } from 'final-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDeviceValues, createUnnamedDeviceValues } from '../../lib/forms/createFormValues';
import type { DeviceFormValues } from '../../lib/forms/formValues';
import { createLiveForm } from '../../lib/forms/liveForm';
import { parseDeviceForm } from '../../lib/forms/parseDeviceForm';
import { useFormSelector } from '../../lib/forms/useFormSelector';
import type { DeviceEditorParams } from '../../lib/navigation/routeParams';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { getDeviceName, type Device } from '../../lib/records/device';
import { createMetadata } from '../../lib/records/metadata';
import { useRecordActions } from '../../lib/state/RecordsProvider';
import { showToast } from '../../lib/state/toast';
import { useAsyncTask } from '../../lib/state/useAsyncTask';
import { useCheckerActions } from '../../lib/state/useCheckerActions';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';

interface DeviceEditor {
  form: FormApi<DeviceFormValues>;
  /** The stored device that Save overwrites. Undefined when Save adds a device. */
  device: Device | undefined;
  isValid: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  discardGuard: DiscardGuard;
  saveAndClose(): void;
  saveAndCheck(): void;
  duplicateDevice(): void;
  closeEditor(): void;
}

export function useDeviceEditor(params: DeviceEditorParams): DeviceEditor {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saveDevice } = useRecordActions();
  const { applyDevice } = useCheckerActions();
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));

  const [device, setDevice] = useState(params.device);
  // Fixed per editor, so that a repeated save cannot add a second device.
  const [newDeviceMetadata] = useState(() => createMetadata());
  const [initialValues] = useState(() =>
    params.device
      ? createDeviceValues(params.device)
      : createUnnamedDeviceValues(params.checkerGeometry),
  );
  const [form] = useState(() =>
    createLiveForm(initialValues, values => parseDeviceForm(values).errors),
  );

  const isValid = useFormSelector(form, (_, errors) => Object.keys(errors).length === 0);
  const isModified = useFormSelector(
    form,
    values => JSON.stringify(values) !== JSON.stringify(initialValues),
  );
  const isUnsavedCopy = device !== params.device;
  const hasUnsavedChanges = isModified || isUnsavedCopy;
  const discardGuard = useDiscardGuard(hasUnsavedChanges);

  function saveAndNavigate(navigateAway: (savedDevice: Device) => void): void {
    const { fields } = parseDeviceForm(form.getState().values);
    if (fields === null) return;
    void runTask(async () => {
      const savedDevice = { ...createMetadata(device ?? newDeviceMetadata), ...fields };
      // Writing an unchanged device would advance updatedAt, which decides restore conflicts.
      if (device === undefined || isModified) await saveDevice(savedDevice);
      discardGuard.allowRemoval();
      navigateAway(savedDevice);
    });
  }

  return {
    form,
    device,
    isValid,
    hasUnsavedChanges,
    isSaving: isRunning,
    errorMessage,
    discardGuard,
    saveAndClose: () =>
      saveAndNavigate(savedDevice => {
        const libraryParams = { lastSavedAt: savedDevice.updatedAt };
        if (params.device) navigation.goBack();
        else navigation.popTo('Tabs', { screen: 'Library', params: libraryParams, merge: true });
        showToast(t('editor.savedToast', { name: getDeviceName(savedDevice) }));
      }),
    saveAndCheck: () =>
      saveAndNavigate(savedDevice => {
        applyDevice(savedDevice);
        navigation.popTo('Tabs', { screen: 'Checker' });
      }),
    duplicateDevice() {
      setDevice(undefined);
      showToast(t('editor.duplicateToast'));
    },
    closeEditor() {
      discardGuard.allowRemoval();
      navigation.goBack();
    },
  };
}
