import type { LengthRange } from '../length/lengthRange';
import { getRailPositionMm, MIN_RAIL_SPACING_MM } from './railConstraints';
import type { Rack, RackSide } from './schemas';

/** Returns the whole millimeters that `rail` can move to. The range is empty when min > max. */
export function getRailTravel(rack: Rack, rail: RackSide): LengthRange {
  return rail === 'front'
    ? { minMm: 0, maxMm: Math.floor(rack.rearRailMm) - MIN_RAIL_SPACING_MM }
    : {
        minMm: Math.ceil(rack.frontRailMm) + MIN_RAIL_SPACING_MM,
        maxMm: Math.floor(rack.rackDepthMm),
      };
}

/** Returns the next whole millimeter in `direction`, or null when it is outside the rail's travel. */
export function getSteppedPositionMm(rack: Rack, rail: RackSide, direction: -1 | 1): number | null {
  const positionMm = getRailPositionMm(rack, rail);
  const travel = getRailTravel(rack, rail);
  const steppedMm =
    direction > 0
      ? Math.max(Math.floor(positionMm) + 1, travel.minMm)
      : Math.min(Math.ceil(positionMm) - 1, travel.maxMm);
  return steppedMm >= travel.minMm && steppedMm <= travel.maxMm ? steppedMm : null;
}
