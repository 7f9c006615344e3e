import { clampValue } from '../length/lengthRange';
import { toMillimeters, toTenths } from '../length/tenths';
import { computeFit } from './computeFit';
import {
  findLimitingIndexes,
  getRailConstraints,
  getRailPositionMm,
  intersectIntervals,
  isEmptyInterval,
  MIN_RAIL_SPACING_MM,
  type RailConstraints,
} from './railConstraints';
import {
  RACK_SIDES,
  type CheckInput,
  type Rack,
  type RackSide,
  type RailPositions,
} from './schemas';

/** Each index refers to the `inputs` parameter of suggestRailPositions. */
export type RailSuggestion =
  | { type: 'ok' }
  | { type: 'checkMounting'; index: number }
  | { type: 'spacingConflict'; minIndex: number; minMm: number; maxIndex: number; maxMm: number }
  | ({ type: 'moveRails' } & RailPositions)
  | { type: 'needsDepth'; rackDepthMm: number };

function intersectConstraints(constraints: RailConstraints[]): RailConstraints {
  const leastSpacing = { min: toTenths(MIN_RAIL_SPACING_MM), max: Infinity };
  return {
    front: intersectIntervals(constraints.map(({ front }) => front)),
    rear: intersectIntervals(constraints.map(({ rear }) => rear)),
    spacing: intersectIntervals([leastSpacing, ...constraints.map(({ spacing }) => spacing)]),
  };
}

function findNearestPositions(rack: Rack, constraints: RailConstraints): RailPositions | null {
  const { front, rear, spacing } = constraints;
  const feasibleFront = intersectIntervals([
    front,
    { min: rear.min - spacing.max, max: rear.max - spacing.min },
  ]);
  if (isEmptyInterval(feasibleFront) || isEmptyInterval(rear)) return null;

  // Moving F 1 mm further saves R at most 1 mm, so clamping F first minimizes the total distance.
  const frontTenths = clampValue(toTenths(rack.frontRailMm), feasibleFront.min, feasibleFront.max);
  const feasibleRear = intersectIntervals([
    rear,
    { min: frontTenths + spacing.min, max: frontTenths + spacing.max },
  ]);
  const rearTenths = clampValue(toTenths(rack.rearRailMm), feasibleRear.min, feasibleRear.max);
  return { frontRailMm: toMillimeters(frontTenths), rearRailMm: toMillimeters(rearTenths) };
}

/** Returns the least usable depth in which some rail position satisfies all `constraints`. */
export function getRequiredDepthMm(rack: Rack, constraints: RailConstraints[]): number {
  const { front, rear, spacing } = intersectConstraints(constraints);
  const frontTenths = Math.max(front.min, rear.min - spacing.max);
  const rearTenths = Math.max(rear.min, frontTenths + spacing.min);
  // front.max and rear.max both grow one for one with rackDepthMm.
  const deficitTenths = Math.max(frontTenths - front.max, rearTenths - rear.max);
  return toMillimeters(toTenths(rack.rackDepthMm) + deficitTenths);
}

/** Suggests how to make every input OK. Each input is one device in `rack`. */
export function suggestRailPositions(rack: Rack, inputs: CheckInput[]): RailSuggestion {
  const results = inputs.map(computeFit);
  if (results.every(result => result.overall === 'OK')) return { type: 'ok' };
  if (
    results.every(
      result => result.frontState === 'OK' && result.rearState === 'OK' && result.overall !== 'NG',
    )
  ) {
    return { type: 'checkMounting', index: results.findIndex(result => result.overall !== 'OK') };
  }

  const constraints = inputs.map(getRailConstraints);
  const common = intersectConstraints(constraints);
  if (isEmptyInterval(common.spacing)) {
    return {
      type: 'spacingConflict',
      minMm: toMillimeters(common.spacing.min),
      maxMm: toMillimeters(common.spacing.max),
      ...findLimitingIndexes(constraints.map(({ spacing }) => spacing)),
    };
  }

  const positions = findNearestPositions(rack, common);
  if (positions) return { type: 'moveRails', ...positions };
  return { type: 'needsDepth', rackDepthMm: getRequiredDepthMm(rack, constraints) };
}

export function getMovedRails(from: RailPositions, to: RailPositions): RackSide[] {
  return RACK_SIDES.filter(rail => getRailPositionMm(from, rail) !== getRailPositionMm(to, rail));
}
