import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { formatBackup, parseBackup } from '../../lib/import-export/backup';
import { planRestore, type RestorePlan } from '../../lib/import-export/planRestore';
import { useDevices, useSavedChecks } from '../../lib/state/RecordsProvider';
import { useSettings } from '../../lib/state/SettingsProvider';
import { useFileTask } from '../../lib/state/useFileTask';
import { RestoreDialog } from './RestoreDialog';

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const devices = useDevices();
  const checks = useSavedChecks();
  const backupTask = useFileTask('json', t('common.shareFailed'));
  const restoreTask = useFileTask('json', t('common.readFailed'));
  const [restorePlan, setRestorePlan] = useState<RestorePlan | null>(null);

  const records = { devices: devices.records, checks: checks.records };
  // Without both lists, a backup would be incomplete and a restore could overwrite newer records.
  const isLoaded = devices.status === 'ready' && checks.status === 'ready';
  const hasLoadFailed = devices.status === 'failed' || checks.status === 'failed';
  const unreadableCount = devices.unreadableCount + checks.unreadableCount;
  const recordCounts = t('settings.recordCounts', {
    devices: t('common.deviceCount', { count: records.devices.length }),
    checks: t('common.checkCount', { count: records.checks.length }),
  });

  return (
    <Card title={t('settings.data')}>
      <AppText variant="caption" isMuted>
        {t('settings.dataStatement')}
      </AppText>
      {hasLoadFailed && <Callout severity="error" message={t('settings.listsUnavailable')} />}
      {unreadableCount > 0 && (
        <Callout
          severity="warning"
          message={t('settings.unreadableRecords', { count: unreadableCount })}
        />
      )}
      <ActionRow
        icon="tray-arrow-up"
        label={t('settings.backup')}
        description={isLoaded ? recordCounts : undefined}
        isDisabled={!isLoaded || restoreTask.isRunning}
        isBusy={backupTask.isRunning}
        onPress={() =>
          backupTask.shareTextFile('backup', () => formatBackup({ ...records, settings }))
        }
      />
      <ErrorText message={backupTask.errorMessage} />
      <ActionRow
        icon="tray-arrow-down"
        label={t('settings.restore.open')}
        description={t('settings.restore.description')}
        isDisabled={!isLoaded || backupTask.isRunning}
        isBusy={restoreTask.isRunning}
        onPress={() =>
          restoreTask.readTextFile(text => setRestorePlan(planRestore(parseBackup(text), records)))
        }
      />
      <ErrorText message={restoreTask.errorMessage} />
      {restorePlan && <RestoreDialog plan={restorePlan} onClose={() => setRestorePlan(null)} />}
    </Card>
  );
}
