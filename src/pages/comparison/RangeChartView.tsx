import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { buildRangeChart } from '../../lib/comparison/buildRangeChart';
import type { Comparison } from '../../lib/comparison/compareDevices';
import { getShortDeviceName } from '../../lib/comparison/describeComparison';
import type { RackSide } from '../../lib/fit/schemas';
import { formatLength } from '../../lib/length/formatLength';
import { darkTheme, ThemeContext } from '../../lib/theme/theme';
import { spacing } from '../../lib/theme/tokens';
import { chartStyles, RangeChartRow } from './RangeChartRow';

const TICK_LABEL_WIDTH = 32;

interface RangeChartViewProps {
  comparison: Comparison;
  rail: RackSide;
  /** The control that selects `rail`. */
  children: ReactNode;
}

/** Each device's OK range for `rail`, over the range common to all and the current position. */
export function RangeChartView({ comparison, rail, children }: RangeChartViewProps): ReactNode {
  const { t } = useTranslation();
  const chart = buildRangeChart(comparison, rail);

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.chart}>
        {children}
        <AppText variant="label" isMuted>
          {t(`comparison.chartTitle.${rail}`)}
        </AppText>
        <View>
          {chart.rows.map(({ entry, range }) => (
            <RangeChartRow
              key={entry.device.id}
              chart={chart}
              name={getShortDeviceName(comparison, entry)}
              range={range}
              verdict={entry.result.overall}
            />
          ))}
          <View aria-hidden style={chartStyles.row}>
            <View style={chartStyles.nameColumn} />
            <View style={styles.ticks}>
              {chart.ticksMm.map(tickMm => (
                <AppText
                  key={tickMm}
                  variant="label"
                  isMuted
                  allowFontScaling={false}
                  style={styles.tickLabel}
                >
                  {tickMm}
                </AppText>
              ))}
            </View>
            <View style={chartStyles.verdictColumn} />
          </View>
        </View>
        <View style={styles.legend}>
          <AppText variant="label" isMuted style={styles.margin}>
            {t('comparison.margin', { margin: comparison.rack.marginMm })}
          </AppText>
          {chart.commonRange && (
            <View style={styles.legendItem}>
              <View style={[chartStyles.commonRange, styles.commonSwatch]} />
              <AppText variant="label" isMuted>
                {t('comparison.legend.common')}
              </AppText>
            </View>
          )}
          <View style={styles.legendItem}>
            <View style={[chartStyles.position, styles.positionSwatch]} />
            <AppText variant="label" isMuted>
              {t('comparison.legend.current', { position: formatLength(chart.positionMm) })}
            </AppText>
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, padding: spacing.md },
  ticks: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -TICK_LABEL_WIDTH / 2,
  },
  tickLabel: { width: TICK_LABEL_WIDTH, textAlign: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  margin: { marginRight: 'auto' },
  commonSwatch: { width: spacing.md, height: spacing.md },
  positionSwatch: { width: 2, height: spacing.md, marginHorizontal: 0 },
});
