import { useMemo, type ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import type { DeviceFormValues } from '../../lib/forms/formValues';
import { useFormSelector } from '../../lib/forms/useFormSelector';
import { getDeviceNameKey } from '../../lib/records/device';
import { useDevices } from '../../lib/state/RecordsProvider';

/** Warns when a device other than `deviceId` has the vendor and model in the form. */
export function DuplicateNameCallout({ deviceId }: { deviceId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices().records;
  const otherNameKeys = useMemo(
    () => new Set(devices.filter(({ id }) => id !== deviceId).map(getDeviceNameKey)),
    [devices, deviceId],
  );
  const isDuplicate = useFormSelector(useForm<DeviceFormValues>(), values =>
    otherNameKeys.has(getDeviceNameKey(values)),
  );

  return isDuplicate && <Callout severity="warning" message={t('editor.duplicateName')} />;
}
