import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Icon } from '../../components/Icon';
import { ListCell } from '../../components/list/ListCell';
import { SummaryRow } from '../../components/list/SummaryRow';
import { Touchable } from '../../components/Touchable';
import type { DeviceImportPlan } from '../../lib/import-export/planDeviceImport';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { radii, spacing } from '../../lib/theme/tokens';
import { REVIEW_CATEGORIES, type ReviewCategory, type ReviewGroups } from './reviewItems';

interface ReviewSummaryProps {
  plan: DeviceImportPlan;
  fileName: string;
  groups: ReviewGroups;
  selectedCategory: ReviewCategory;
  onSelectCategory(category: ReviewCategory): void;
}

export function ReviewSummary({
  plan,
  fileName,
  groups,
  selectedCategory,
  onSelectCategory,
}: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const status =
    plan.unchangedCount > 0
      ? t('importDevices.unchanged', { count: plan.unchangedCount })
      : t('importDevices.nothingWritten');

  return (
    <View style={styles.summary}>
      <ListCell index={0} itemCount={1}>
        <SummaryRow
          title={fileName}
          detail={status}
          leading={<Icon name="file-table-outline" size="xlarge" color={colors.mutedText} />}
        />
      </ListCell>
      {plan.ignoredColumns.length > 0 && (
        <Callout
          severity="warning"
          message={t('importDevices.ignoredColumns', { columns: plan.ignoredColumns.join(', ') })}
        />
      )}

      <View role="tablist" style={styles.tabs}>
        {REVIEW_CATEGORIES.map(category => {
          const itemCount = groups[category].length;
          const isSelected = category === selectedCategory;
          const label = t(`importDevices.category.${category}`);
          return (
            <Touchable
              key={category}
              role="tab"
              label={`${itemCount} ${label}`}
              aria-selected={isSelected}
              onPress={() => onSelectCategory(category)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant="title"
                weight="semibold"
                isMuted={itemCount === 0}
                color={category === 'rejected' && itemCount > 0 ? colors.verdict.NG : undefined}
              >
                {itemCount}
              </AppText>
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? colors.accent : colors.mutedText}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" isMuted style={styles.explanation}>
        {groups[selectedCategory].length > 0
          ? t(`importDevices.explanation.${selectedCategory}`)
          : t('importDevices.noRows')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  explanation: { paddingHorizontal: spacing.xs },
}));
