import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { ListCell } from '../../components/list/ListCell';
import { SummaryRow } from '../../components/list/SummaryRow';
import { LANGUAGE_NAMES } from '../../lib/i18n/createI18n';
import { formatDateTime } from '../../lib/i18n/formatDateTime';
import type { MergePlan, RestorePlan } from '../../lib/import-export/planRestore';
import { useRecordActions } from '../../lib/state/RecordsProvider';
import { useSettings } from '../../lib/state/SettingsProvider';
import { showErrorToast, showToast } from '../../lib/state/toast';
import { useAsyncTask } from '../../lib/state/useAsyncTask';

interface RestoreDialogProps {
  plan: RestorePlan;
  onClose(): void;
}

/** Shows what a restore will change before anything is written. */
export function RestoreDialog({ plan, onClose }: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { importRecords } = useRecordActions();
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));

  async function applyPlan(): Promise<void> {
    await importRecords({
      devices: [...plan.devices.added, ...plan.devices.updated],
      checks: [...plan.checks.added, ...plan.checks.updated],
    });
    await updateSettings(plan.settings).then(
      () => showToast(t('settings.restore.done', { lng: plan.settings.language })),
      () => showErrorToast(t('settings.restore.settingsFailed')),
    );
    onClose();
  }

  const describeMerge = ({ added, updated, keptCount }: MergePlan<unknown>): string =>
    t('settings.restore.mergeCounts', {
      addedCount: added.length,
      updatedCount: updated.length,
      keptCount,
    });

  const rows = [
    { title: t('settings.restore.devices'), detail: describeMerge(plan.devices) },
    { title: t('settings.restore.checks'), detail: describeMerge(plan.checks) },
    {
      title: t('common.tab.Settings'),
      detail: [
        LANGUAGE_NAMES[plan.settings.language],
        t('comparison.margin', { margin: plan.settings.defaultMarginMm }),
        t(`settings.appearanceOption.${plan.settings.appearance}`),
      ].join(' · '),
    },
  ];

  return (
    <Dialog title={t('settings.restore.title')} onClose={onClose}>
      <AppText variant="caption" isMuted>
        {t('settings.restore.body', { date: formatDateTime(plan.createdAt, settings.language) })}
      </AppText>
      <View>
        {rows.map((row, index) => (
          <ListCell key={row.title} index={index} itemCount={rows.length}>
            <SummaryRow {...row} />
          </ListCell>
        ))}
      </View>
      <ErrorText message={errorMessage} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isRunning}
          onPress={onClose}
        />
        <Button
          label={t('settings.restore.confirm')}
          isBusy={isRunning}
          onPress={() => runTask(applyPlan)}
        />
      </ButtonRow>
    </Dialog>
  );
}
