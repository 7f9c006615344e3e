import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdviceBox, type Advice } from '../../components/AdviceBox';
import type { Comparison } from '../../lib/comparison/compareDevices';
import { describeComparisonAdvice } from '../../lib/comparison/describeComparison';
import { getRailPositionMm } from '../../lib/fit/railConstraints';
import type { RackSide } from '../../lib/fit/schemas';
import { getMovedRails } from '../../lib/fit/suggestRailPositions';
import { formatLength } from '../../lib/length/formatLength';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { useCheckerActions } from '../../lib/state/useCheckerActions';

interface ComparisonAdviceProps {
  comparison: Comparison;
  chartRail: RackSide;
}

export function ComparisonAdvice({ comparison, chartRail }: ComparisonAdviceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { moveRails } = useCheckerActions();
  const { rack, entries, suggestion } = comparison;

  function getAction(): Advice['action'] {
    if (suggestion.type === 'checkMounting') {
      const device = entries[suggestion.index]?.device;
      return {
        label: t('fields.label.mounting'),
        onPress: () => navigation.navigate('DeviceEditor', { device, isMountingExpanded: true }),
      };
    }
    if (suggestion.type === 'moveRails') {
      const [firstRail = 'front', secondRail] = getMovedRails(rack, suggestion);
      const position = formatLength(getRailPositionMm(suggestion, firstRail));
      return {
        label: secondRail ? t('checker.moveRails') : t('comparison.moveTo', { position }),
        onPress: () => moveRails(suggestion),
      };
    }
    return undefined;
  }

  return (
    <AdviceBox text={describeComparisonAdvice(comparison, chartRail, t)} action={getAction()} />
  );
}
