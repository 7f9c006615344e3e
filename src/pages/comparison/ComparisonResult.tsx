import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { PageScrollView } from '../../components/PageScrollView';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VerdictBanner } from '../../components/VerdictBanner';
import { getDefaultChartRail } from '../../lib/comparison/buildRangeChart';
import type { Comparison } from '../../lib/comparison/compareDevices';
import { describeOkCount } from '../../lib/comparison/describeComparison';
import { formatRack } from '../../lib/fit/describeFit';
import { RACK_SIDES } from '../../lib/fit/schemas';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { getCurrentTimestamp } from '../../lib/records/metadata';
import { ComparisonAdvice } from './ComparisonAdvice';
import { ComparisonList } from './ComparisonList';
import { RangeChartView } from './RangeChartView';

/** A taller chart would push the advice off a small screen. */
const SHORT_CHART_ROW_COUNT = 6;

export function ComparisonResult({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [chartRail, setChartRail] = useState(() => getDefaultChartRail(comparison));
  const { rack, entries, overall } = comparison;
  const isChartTall = entries.length > SHORT_CHART_ROW_COUNT;
  const advice = <ComparisonAdvice comparison={comparison} chartRail={chartRail} />;

  function openExport(): void {
    const devices = entries.map(entry => entry.device);
    navigation.navigate('Export', {
      subject: { type: 'comparison', rack, devices, chartRail },
      timestamp: getCurrentTimestamp(),
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('comparison.title')} />}
      footer={<Button icon="export-variant" label={t('exportImage.title')} onPress={openExport} />}
    >
      <PageScrollView>
        {isChartTall && advice}
        <Panel>
          <VerdictBanner
            verdict={overall}
            detail={`${describeOkCount(comparison, t)}\n${formatRack(rack)}`}
          />
          <RangeChartView comparison={comparison} rail={chartRail}>
            <SegmentedControl
              label={t('comparison.chartRail')}
              options={RACK_SIDES}
              value={chartRail}
              getOptionLabel={rail => t(`fields.label.${rail}RailMm`)}
              onChange={setChartRail}
            />
          </RangeChartView>
        </Panel>
        {!isChartTall && advice}
        <ComparisonList entries={entries} />
      </PageScrollView>
    </Screen>
  );
}
