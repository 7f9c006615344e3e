import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RangeBar } from '../../components/RangeBar';
import { VERDICT_ICONS } from '../../components/VerdictChip';
import type { RangeChart } from '../../lib/comparison/buildRangeChart';
import type { Verdict } from '../../lib/fit/verdict';
import { formatLength } from '../../lib/length/formatLength';
import type { LengthRange } from '../../lib/length/lengthRange';
import { panelColors } from '../../lib/theme/colors';
import { radii, spacing } from '../../lib/theme/tokens';

interface RangeChartRowProps {
  chart: RangeChart;
  name: string;
  range: LengthRange | null;
  verdict: Verdict;
}

export function RangeChartRow({ chart, name, range, verdict }: RangeChartRowProps): ReactNode {
  const { t } = useTranslation();
  const { axis, commonRange, positionMm } = chart;
  const label = range
    ? t('comparison.rowRange', {
        name,
        min: formatLength(range.minMm),
        max: formatLength(range.maxMm),
      })
    : `${name}: ${t('comparison.noRange')}`;

  return (
    <View accessible role="img" aria-label={label} style={chartStyles.row}>
      <AppText
        variant="caption"
        color={panelColors.text}

        style={chartStyles.nameColumn}
      >
        {name}
      </AppText>
      <View style={styles.plot}>
        {commonRange && (
          <RangeBar axis={axis} range={commonRange} style={chartStyles.commonRange} />
        )}
        {range ? (
          <>
            <View style={styles.track}>
              <RangeBar axis={axis} range={range} style={styles.okRange} />
            </View>
            <RangeBar
              axis={axis}
              range={{ minMm: positionMm, maxMm: positionMm }}
              style={chartStyles.position}
            />
          </>
        ) : (
          <AppText variant="label" isMuted>
            {t('comparison.noRange')}
          </AppText>
        )}
      </View>
      <View style={chartStyles.verdictColumn}>
        <Icon name={VERDICT_ICONS[verdict]} size="small" color={panelColors.verdict[verdict]} />
      </View>
    </View>
  );
}

/** Shared with the axis and the legend. */
export const chartStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 28 },
  nameColumn: { width: '31%', paddingVertical: spacing.xs },
  verdictColumn: { width: spacing.lg },
  commonRange: { backgroundColor: panelColors.verdict.OK, opacity: 0.28 },
  position: { marginHorizontal: -1, backgroundColor: panelColors.text },
});

const styles = StyleSheet.create({
  plot: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: panelColors.track },
  okRange: { borderRadius: radii.pill, backgroundColor: panelColors.verdict.OK },
});
