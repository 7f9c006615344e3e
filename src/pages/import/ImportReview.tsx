import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { StackHeader } from '../../components/Header';
import { ListCell } from '../../components/list/ListCell';
import { Screen } from '../../components/Screen';
import type { DeviceImportPlan } from '../../lib/import-export/planDeviceImport';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { useRecordActions } from '../../lib/state/RecordsProvider';
import { showToast } from '../../lib/state/toast';
import { useAsyncTask } from '../../lib/state/useAsyncTask';
import { spacing } from '../../lib/theme/tokens';
import { getInitialCategory, groupReviewItems } from './reviewItems';
import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';

interface ImportReviewProps {
  plan: DeviceImportPlan;
  fileName: string;
  onCancel(): void;
}

/** Lists what an import will do. Nothing is written until the user confirms. */
export function ImportReview({ plan, fileName, onCancel }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { importRecords } = useRecordActions();
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => t('common.saveFailed'));
  const groups = useMemo(() => groupReviewItems(plan), [plan]);
  const [category, setCategory] = useState(() => getInitialCategory(groups));
  const items = groups[category];
  const count = plan.newRows.length + plan.updatedRows.length;

  async function importDevices(): Promise<void> {
    const devices = [...plan.newRows, ...plan.updatedRows].map(row => row.device);
    await importRecords({ devices, checks: [] });
    showToast(t('importDevices.done', { count }));
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isRunning}
          onPress={onCancel}
        />
        <Button
          label={t('importDevices.confirm', { count })}
          isDisabled={count === 0}
          isBusy={isRunning}
          onPress={() => runTask(importDevices)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<StackHeader title={t('importDevices.reviewTitle')} />} footer={footer}>
      <FlashList
        data={items}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={items.length}>
            <ReviewRow item={item} />
          </ListCell>
        )}
        ListHeaderComponent={
          <ReviewSummary
            plan={plan}
            fileName={fileName}
            groups={groups}
            selectedCategory={category}
            onSelectCategory={setCategory}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
