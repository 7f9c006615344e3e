import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { StackHeader } from '../../components/Header';
import { ListLoadState } from '../../components/list/ListLoadState';
import { Screen } from '../../components/Screen';
import { formatDeviceCsv } from '../../lib/import-export/formatDeviceCsv';
import { planDeviceImport, type DeviceImportPlan } from '../../lib/import-export/planDeviceImport';
import { useDevices } from '../../lib/state/RecordsProvider';
import { useFileTask } from '../../lib/state/useFileTask';
import { ImportInstructions } from './ImportInstructions';
import { ImportReview } from './ImportReview';

export function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices();
  const readTask = useFileTask('csv', t('common.readFailed'));
  const templateTask = useFileTask('csv', t('common.shareFailed'));
  const [review, setReview] = useState<{ plan: DeviceImportPlan; fileName: string } | null>(null);
  const header = <StackHeader title={t('importDevices.title')} />;

  if (review) return <ImportReview {...review} onCancel={() => setReview(null)} />;

  // Rows are matched against the library, so an unloaded library would import duplicates.
  if (devices.status !== 'ready') {
    return (
      <Screen header={header}>
        <ListLoadState list={devices} />
      </Screen>
    );
  }

  function chooseFile(): void {
    readTask.readTextFile((text, fileName) =>
      setReview({ plan: planDeviceImport(text, devices.records), fileName }),
    );
  }

  const footer = (
    <>
      {readTask.errorMessage !== null && (
        <Callout severity="error" message={readTask.errorMessage} />
      )}
      {templateTask.errorMessage !== null && (
        <Callout severity="error" message={templateTask.errorMessage} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('importDevices.template')}
          isBusy={templateTask.isRunning}
          onPress={() => templateTask.shareTextFile('template', () => formatDeviceCsv([]))}
        />
        <Button
          label={t('importDevices.chooseFile')}
          isBusy={readTask.isRunning}
          onPress={chooseFile}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ImportInstructions />
    </Screen>
  );
}
