import { getOkRailRange, getRailPositionMm } from '../../lib/fit/railConstraints';
import { getRailTravel } from '../../lib/fit/railTravel';
import type { CheckInput, RackSide } from '../../lib/fit/schemas';
import type { LengthRange } from '../../lib/length/lengthRange';

export interface SliderModel {
  isEnabled: boolean;
  positionMm: number;
  /** The ends of the track, in whole millimeters. */
  track: LengthRange;
  /** The part of `track` that the thumb can reach. */
  travel: LengthRange;
  okRange: LengthRange | null;
}

/** The range is fixed, because the slider allocates memory in proportion to its range. */
const DISABLED_MODEL: SliderModel = {
  isEnabled: false,
  positionMm: 0,
  track: { minMm: 0, maxMm: 1 },
  travel: { minMm: 0, maxMm: 1 },
  okRange: null,
};

export function getSliderModel(input: CheckInput | undefined, rail: RackSide): SliderModel {
  if (input === undefined) return DISABLED_MODEL;
  const travel = getRailTravel(input, rail);
  if (travel.minMm >= travel.maxMm) return DISABLED_MODEL;

  return {
    isEnabled: true,
    positionMm: getRailPositionMm(input, rail),
    track: { minMm: travel.minMm, maxMm: Math.floor(input.rackDepthMm) },
    travel,
    okRange: getOkRailRange([input], rail),
  };
}
