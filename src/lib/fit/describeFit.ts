import type { TFunction } from 'i18next';

import { formatClearance, formatLength } from '../length/formatLength';
import { getRackSide } from './cableSides';
import { getSideResult, type CheckResult, type ClearanceLimit } from './computeFit';
import type { CheckInput, MountingType, Rack, RackSide } from './schemas';

function getTighterSide(result: CheckResult): RackSide {
  return result.frontClearanceMm <= result.rearClearanceMm ? 'front' : 'rear';
}

/** States in one sentence why the overall verdict is what it is. */
export function describeVerdictReason(
  input: CheckInput,
  result: CheckResult,
  t: TFunction,
): string {
  const side = getTighterSide(result);
  const { clearanceMm, state, limit } = getSideResult(result, side);
  const violation = result.spacingViolation;

  if (state === 'NG') {
    return t(`fit.reason.overrun.${side}`, {
      part: t(`fit.part.${limit.lengthMm === 0 ? 'device' : limit.source}`),
      length: formatClearance(-clearanceMm),
    });
  }
  if (violation && violation.type !== 'deviceTooShort') {
    return t(`fit.reason.${violation.type}`, { length: formatClearance(violation.differenceMm) });
  }
  if (state === 'Caution') {
    return t(`fit.reason.belowMargin.${side}`, {
      length: formatClearance(input.marginMm - clearanceMm),
    });
  }
  if (violation) return t('fit.reason.checkMounting');
  if (input.marginMm === 0) return t('fit.reason.fitsWithoutMargin');
  return t('fit.reason.fits', { margin: input.marginMm });
}

export function describeLimit(limit: ClearanceLimit, t: TFunction): string {
  if (limit.lengthMm === 0) return t('fit.limit.none');
  const length = formatLength(limit.lengthMm);
  if (limit.source === 'railKit') return t('fit.limit.railKit', { length });
  return t('fit.limit.part', { part: t(`fit.part.${limit.source}`), length });
}

export function describeSpacingViolation(
  input: CheckInput,
  { spacingViolation }: CheckResult,
  t: TFunction,
): string | null {
  if (spacingViolation === null) return null;
  if (spacingViolation.type === 'deviceTooShort') {
    return t(`fit.note.deviceTooShort.${getRackSide('back', input.isReversed)}`);
  }
  return t(`fit.note.${spacingViolation.type}`, {
    length: formatClearance(spacingViolation.differenceMm),
  });
}

export function describeUncheckedItems(
  { uncheckedItems }: CheckResult,
  t: TFunction,
): string | null {
  const isPowerUnchecked = uncheckedItems.includes('powerCable');
  const kitItem = uncheckedItems.find(item => item !== 'powerCable');

  if (kitItem && isPowerUnchecked) return t(`fit.unchecked.withPowerCable.${kitItem}`);
  if (kitItem) return t(`fit.unchecked.${kitItem}`);
  return isPowerUnchecked ? t('fit.unchecked.powerCable') : null;
}

/** Returns the spacing violation and the unchecked items, each only if it applies. */
export function listResultNotes(input: CheckInput, result: CheckResult, t: TFunction): string[] {
  const notes = [describeSpacingViolation(input, result, t), describeUncheckedItems(result, t)];
  return notes.filter(note => note !== null);
}

export function describeClearances(result: CheckResult, t: TFunction): string {
  return t('fit.clearanceSummary', {
    front: formatClearance(result.frontClearanceMm),
    rear: formatClearance(result.rearClearanceMm),
  });
}

export function describeMountingType(
  type: MountingType,
  isReversed: boolean,
  t: TFunction,
): string {
  if (type === 'singleRail') return t(`fit.mounting.singleRail.${getRackSide('face', isReversed)}`);
  return t(`fit.mounting.${type}`);
}

/** Formats a rack by its symbols, which are the same in both languages: "D 1100, F 120, R 820". */
export function formatRack({ rackDepthMm, frontRailMm, rearRailMm }: Rack): string {
  return `D ${formatLength(rackDepthMm)}, F ${formatLength(frontRailMm)}, R ${formatLength(rearRailMm)}`;
}
