import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { VERDICT_ICONS } from '../../components/VerdictChip';
import { getSideResult } from '../../lib/fit/computeFit';
import { describeLimit } from '../../lib/fit/describeFit';
import type { RackSide } from '../../lib/fit/schemas';
import type { Verdict } from '../../lib/fit/verdict';
import { formatClearance, joinLengthUnits } from '../../lib/length/formatLength';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { panelColors } from '../../lib/theme/colors';
import { spacing, typeScale } from '../../lib/theme/tokens';
import { useLayoutClass } from '../../lib/theme/useLayoutClass';

/** The number of characters that fit a narrow screen at the full readout size. */
const NARROW_VALUE_LENGTH = 5;

function ReadoutTitle({ title, verdict }: { title: string; verdict?: Verdict }): ReactNode {
  return (
    <View style={styles.titleRow}>
      <AppText variant="caption" color={panelColors.mutedText} style={styles.title}>
        {title}
      </AppText>
      {verdict && (
        <Icon name={VERDICT_ICONS[verdict]} size="small" color={panelColors.verdict[verdict]} />
      )}
    </View>
  );
}

export function ClearanceReadout({ side }: { side: RackSide }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const check = useCheckerSelector(state => state.check);
  const sideResult = check && getSideResult(check.result, side);

  const title = t(`fit.clearance.${side}`);
  const value = sideResult ? formatClearance(sideResult.clearanceMm) : t('common.noValue');
  const limit = sideResult ? describeLimit(sideResult.limit, t) : '';
  const color = sideResult ? panelColors.verdict[sideResult.state] : panelColors.mutedText;
  const label = sideResult
    ? t('checker.readoutLabel', {
        title,
        value,
        verdict: t(`fit.verdict.${sideResult.state}`),
        limit,
      })
    : title;

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.readout, !hasLargeText && styles.halfReadout]}
    >
      <ReadoutTitle title={title} verdict={sideResult?.state} />
      <View style={styles.valueRow}>
        <AppText
          variant="readout"
          weight="semibold"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.value, isNarrow && value.length > NARROW_VALUE_LENGTH && styles.longValue]}
        >
          {value}
        </AppText>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.unit}>
          {t('common.mm')}
        </AppText>
      </View>
      <AppText variant="label" color={panelColors.mutedText}>
        {joinLengthUnits(limit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  halfReadout: { flex: 1 },
  readout: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  value: { maxWidth: '100%' },
  longValue: { fontSize: typeScale.title.fontSize },
  unit: { flexShrink: 1 },
});
