import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdviceBox } from '../../components/AdviceBox';
import { getRackSide } from '../../lib/fit/cableSides';
import { getOkRailRange, getRailPositionMm } from '../../lib/fit/railConstraints';
import type { CheckInput } from '../../lib/fit/schemas';
import { getMovedRails, suggestRailPositions } from '../../lib/fit/suggestRailPositions';
import { formatLength } from '../../lib/length/formatLength';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { useCheckerActions } from '../../lib/state/useCheckerActions';

function describeOkRange(input: CheckInput, t: TFunction): string {
  const rail = getRackSide('face', input.isReversed);
  const range = getOkRailRange([input], rail);
  const railName = t(`geometry.rail.${rail}`);
  if (range === null || range.minMm === range.maxMm) {
    return t('checker.advice.okPosition', {
      rail: railName,
      position: formatLength(getRailPositionMm(input, rail)),
    });
  }
  return t('checker.advice.okRange', {
    rail: railName,
    min: formatLength(range.minMm),
    max: formatLength(range.maxMm),
  });
}

export function RailAdvice({ onOpenMounting }: { onOpenMounting(): void }): ReactNode {
  const { t } = useTranslation();
  const { moveRails } = useCheckerActions();
  const input = useCheckerSelector(state => state.check?.input);
  if (input === undefined) return <AdviceBox isMuted text={t('checker.advice.unavailable')} />;

  const suggestion = suggestRailPositions(input, [input]);
  switch (suggestion.type) {
    case 'ok':
      return <AdviceBox text={describeOkRange(input, t)} />;
    case 'checkMounting':
      return (
        <AdviceBox
          text={t('checker.advice.checkMounting')}
          action={{ label: t('fields.label.mounting'), onPress: onOpenMounting }}
        />
      );
    case 'moveRails': {
      const [firstRail = 'front', secondRail] = getMovedRails(input, suggestion);
      const positions = {
        front: formatLength(suggestion.frontRailMm),
        rear: formatLength(suggestion.rearRailMm),
      };
      return (
        <AdviceBox
          text={t(`checker.advice.move.${secondRail ? 'both' : firstRail}`, positions)}
          action={{
            label: t(secondRail ? 'checker.moveRails' : 'checker.moveRail'),
            onPress: () => moveRails(suggestion),
          }}
        />
      );
    }
    case 'needsDepth':
      return (
        <AdviceBox
          text={t('checker.advice.needsDepth', { depth: formatLength(suggestion.rackDepthMm) })}
        />
      );
    case 'spacingConflict':
      throw new Error('suggestRailPositions returned spacingConflict for a single input');
  }
}
