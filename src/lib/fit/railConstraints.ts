import type { LengthRange } from '../length/lengthRange';
import { toMillimeters, toTenths } from '../length/tenths';
import { getBodyExtent, getFaceExtent } from './computeFit';
import type { CheckInput, RackSide, RailPositions } from './schemas';

/** The least R − F that a slider or a suggestion produces. Typed values may be closer. */
export const MIN_RAIL_SPACING_MM = 1;

/** An inclusive interval in tenths of a millimeter. It is empty when min > max. */
export interface Interval {
  min: number;
  max: number;
}

/** The verdict is OK exactly when F, R and R − F are each inside their interval. */
export interface RailConstraints {
  front: Interval;
  rear: Interval;
  spacing: Interval;
}

export function isEmptyInterval(interval: Interval): boolean {
  return interval.min > interval.max;
}

export function intersectIntervals(intervals: Interval[]): Interval {
  return {
    min: Math.max(...intervals.map(interval => interval.min)),
    max: Math.min(...intervals.map(interval => interval.max)),
  };
}

/** Returns the indexes of the intervals that set the bounds of their intersection. */
export function findLimitingIndexes(intervals: Interval[]): { minIndex: number; maxIndex: number } {
  const { min, max } = intersectIntervals(intervals);
  return {
    minIndex: intervals.findIndex(interval => interval.min === min),
    maxIndex: intervals.findIndex(interval => interval.max === max),
  };
}

export function getRailPositionMm(positions: RailPositions, rail: RackSide): number {
  return rail === 'front' ? positions.frontRailMm : positions.rearRailMm;
}

function getSpacingInterval({ mounting, deviceDepthMm }: CheckInput): Interval {
  switch (mounting.type) {
    case 'bothRails':
      return { min: 0, max: toTenths(deviceDepthMm) };
    case 'railKit':
      return { min: toTenths(mounting.minSpacingMm), max: toTenths(mounting.maxSpacingMm) };
    case 'singleRail':
      return { min: 0, max: Infinity };
  }
}

export function getRailConstraints(input: CheckInput): RailConstraints {
  const depthTenths = toTenths(input.rackDepthMm);
  const marginTenths = toTenths(input.marginMm);
  const faceTenths = getFaceExtent(input).lengthTenths + marginTenths;
  const bodyTenths = getBodyExtent(input).lengthTenths + marginTenths;
  const wholeRack = { min: 0, max: depthTenths };
  const spacing = getSpacingInterval(input);

  return input.isReversed
    ? { front: wholeRack, rear: { min: bodyTenths, max: depthTenths - faceTenths }, spacing }
    : { front: { min: faceTenths, max: depthTenths - bodyTenths }, rear: wholeRack, spacing };
}

const EMPTY_INTERVAL: Interval = { min: Infinity, max: -Infinity };

function getOkInterval(input: CheckInput, rail: RackSide): Interval {
  const { front, rear, spacing } = getRailConstraints(input);
  const frontTenths = toTenths(input.frontRailMm);
  const rearTenths = toTenths(input.rearRailMm);
  // A typed spacing below MIN_RAIL_SPACING_MM is valid, so the interval must still contain it.
  const leastSpacingTenths = Math.min(toTenths(MIN_RAIL_SPACING_MM), rearTenths - frontTenths);
  const minSpacingTenths = Math.max(spacing.min, leastSpacingTenths);

  if (rail === 'front') {
    if (rearTenths < rear.min || rearTenths > rear.max) return EMPTY_INTERVAL;
    const withinSpacing = { min: rearTenths - spacing.max, max: rearTenths - minSpacingTenths };
    return intersectIntervals([front, withinSpacing]);
  }
  if (frontTenths < front.min || frontTenths > front.max) return EMPTY_INTERVAL;
  const withinSpacing = { min: frontTenths + minSpacingTenths, max: frontTenths + spacing.max };
  return intersectIntervals([rear, withinSpacing]);
}

export interface OkRailRange extends LengthRange {
  /** Index of the input that sets minMm. */
  minIndex: number;
  /** Index of the input that sets maxMm. */
  maxIndex: number;
}

/** Returns the positions of `rail` that are OK for every input, with the other rail unchanged. */
export function getOkRailRange(inputs: CheckInput[], rail: RackSide): OkRailRange | null {
  const intervals = inputs.map(input => getOkInterval(input, rail));
  const common = intersectIntervals(intervals);
  if (isEmptyInterval(common)) return null;
  return {
    minMm: toMillimeters(common.min),
    maxMm: toMillimeters(common.max),
    ...findLimitingIndexes(intervals),
  };
}
