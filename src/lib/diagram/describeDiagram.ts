import type { TFunction } from 'i18next';

import { getRackSide } from '../fit/cableSides';
import { getSideResult, type CheckResult } from '../fit/computeFit';
import { listResultNotes } from '../fit/describeFit';
import { RACK_SIDES, type CheckInput } from '../fit/schemas';
import { formatClearance, formatLength } from '../length/formatLength';

/** States what the diagram shows in one sentence, for a screen reader. */
export function describeDiagram(input: CheckInput, result: CheckResult, t: TFunction): string {
  const clearances = RACK_SIDES.map(side => {
    const { clearanceMm, state } = getSideResult(result, side);
    return t('diagram.description.clearance', {
      label: t(`fit.clearance.${side}`),
      length: formatClearance(clearanceMm),
      verdict: t(`fit.verdict.${state}`),
    });
  });
  const details = [...clearances, ...listResultNotes(input, result, t)];

  return t('diagram.description.summary', {
    rackDepth: formatLength(input.rackDepthMm),
    frontRail: formatLength(input.frontRailMm),
    rearRail: formatLength(input.rearRailMm),
    deviceDepth: formatLength(input.deviceDepthMm),
    orientation: t(`diagram.description.orientation.${getRackSide('face', input.isReversed)}`),
    details: details.join(t('diagram.description.separator')),
  });
}
