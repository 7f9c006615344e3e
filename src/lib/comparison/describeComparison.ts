import type { TFunction } from 'i18next';

import { getOkRailRange } from '../fit/railConstraints';
import type { RackSide, RailPositions } from '../fit/schemas';
import { getMovedRails } from '../fit/suggestRailPositions';
import { formatLength } from '../length/formatLength';
import { getDeviceName } from '../records/device';
import { findDepthLimitingEntries, type Comparison, type ComparisonEntry } from './compareDevices';

/** Returns the model alone, unless another compared device has the same model. */
export function getShortDeviceName({ entries }: Comparison, { device }: ComparisonEntry): string {
  const isModelShared = entries.some(
    other => other.device !== device && other.device.model === device.model,
  );
  return isModelShared ? getDeviceName(device) : device.model;
}

function getNameAtIndex(comparison: Comparison, index: number): string {
  const entry = comparison.entries[index];
  if (!entry) throw new RangeError(`index ${index} is outside comparison.entries`);
  return getShortDeviceName(comparison, entry);
}

/** States the common OK range of each of `rails` at `positions`, and the devices that limit it. */
function describeCommonRanges(
  comparison: Comparison,
  { frontRailMm, rearRailMm }: RailPositions,
  rails: RackSide[],
  t: TFunction,
): string[] {
  const inputs = comparison.entries.map(({ input }) => ({ ...input, frontRailMm, rearRailMm }));
  return rails.flatMap(rail => {
    const range = getOkRailRange(inputs, rail);
    if (!range) return [];
    const minName = getNameAtIndex(comparison, range.minIndex);
    const maxName = getNameAtIndex(comparison, range.maxIndex);
    const min = formatLength(range.minMm);
    const max = formatLength(range.maxMm);
    if (min !== max)
      return t(`comparison.advice.commonRange.${rail}`, { min, minName, max, maxName });

    const names = [...new Set([minName, maxName])].join(t('comparison.nameSeparator'));
    return t(`comparison.advice.commonPosition.${rail}`, { position: min, names });
  });
}

function describeRailMove(comparison: Comparison, positions: RailPositions, t: TFunction): string {
  const movedRails = getMovedRails(comparison.rack, positions);
  const sentences = describeCommonRanges(comparison, positions, movedRails, t);
  if (movedRails.length > 1) {
    sentences.unshift(
      t('comparison.advice.moveBothRails', {
        front: formatLength(positions.frontRailMm),
        rear: formatLength(positions.rearRailMm),
      }),
    );
  }
  return sentences.join('\n');
}

/** States where the rails suit every device, or why no position does. */
export function describeComparisonAdvice(
  comparison: Comparison,
  chartRail: RackSide,
  t: TFunction,
): string {
  const { suggestion } = comparison;
  switch (suggestion.type) {
    case 'ok':
      return describeCommonRanges(comparison, comparison.rack, [chartRail], t).join('\n');
    case 'moveRails':
      return describeRailMove(comparison, suggestion, t);
    case 'checkMounting':
      return t('comparison.advice.checkMounting', {
        name: getNameAtIndex(comparison, suggestion.index),
      });
    case 'spacingConflict':
      return t('comparison.advice.spacingConflict', {
        minName: getNameAtIndex(comparison, suggestion.minIndex),
        min: formatLength(suggestion.minMm),
        maxName: getNameAtIndex(comparison, suggestion.maxIndex),
        max: formatLength(suggestion.maxMm),
      });
    case 'needsDepth': {
      const names = findDepthLimitingEntries(comparison).map(entry =>
        getShortDeviceName(comparison, entry),
      );
      return t('comparison.advice.needsDepth', {
        count: names.length,
        names: names.join(t('comparison.nameSeparator')),
        depth: formatLength(suggestion.rackDepthMm),
      });
    }
  }
}

export function describeOkCount({ okCount, entries }: Comparison, t: TFunction): string {
  return t('comparison.okCount', { okCount, count: entries.length });
}
