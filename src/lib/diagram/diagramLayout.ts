import { getRackSide } from '../fit/cableSides';
import type { CheckResult } from '../fit/computeFit';
import { getRailPositionMm } from '../fit/railConstraints';
import type { CheckInput, RackSide } from '../fit/schemas';
import { clampValue } from '../length/lengthRange';
import { OBLIQUE_OFFSET } from './oblique';
import type { Bounds } from './scene';
import { createBounds } from './shapes';

export const CANVAS_PADDING = 16;
export const RAIL_WIDTH = 6;
const RACK_TOP = 52;
const RACK_BOTTOM = 159;
const DEVICE_TOP = 78;
const DEVICE_BOTTOM = 110;
/** Leaves 4 pt of a zone visible beside the line of the door plane. */
const MIN_ZONE_WIDTH = 5;

/** The sign of the x direction that leads out of the rack on each side. */
export const OUTWARD_DIRECTIONS: Record<RackSide, number> = { front: -1, rear: 1 };

/** Canvas positions of the near side of each part. Only x is to scale. */
export interface DiagramLayout {
  pointsPerMm: number;
  rack: Bounds;
  rails: Record<RackSide, Bounds>;
  zones: Record<RackSide, Bounds>;
  device: Bounds;
  /** The side of the rack that the device face is on. */
  faceSide: RackSide;
  /** The length of the rail kit, adjusted as near to the rail spacing as its range allows. */
  kitLength: number;
}

export function getEdgeX(bounds: Bounds, side: RackSide): number {
  return side === 'front' ? bounds.left : bounds.right;
}

/** Returns the x that is `distance` from the device face, toward the back of the device. */
export function getXFromFace(
  { device, faceSide }: Pick<DiagramLayout, 'device' | 'faceSide'>,
  distance: number,
): number {
  return getEdgeX(device, faceSide) - OUTWARD_DIRECTIONS[faceSide] * distance;
}

/** `frontX` and `rearX` are the outer faces. Rails closer than RAIL_WIDTH merge and never cross. */
export function getRailBounds(
  frontX: number,
  rearX: number,
  { top, bottom }: Bounds,
): Record<RackSide, Bounds> {
  const outset = Math.max(RAIL_WIDTH - (rearX - frontX), 0) / 2;
  return {
    front: createBounds(frontX - outset, frontX - outset + RAIL_WIDTH, top, bottom),
    rear: createBounds(rearX + outset - RAIL_WIDTH, rearX + outset, top, bottom),
  };
}

/** A zone starts at the door plane, and lies outside the rack when `clearance` is negative. */
function getZoneBounds(rack: Bounds, side: RackSide, clearance: number): Bounds {
  const doorX = getEdgeX(rack, side);
  const direction = OUTWARD_DIRECTIONS[side] * (clearance < 0 ? 1 : -1);
  const width = Math.max(Math.abs(clearance), MIN_ZONE_WIDTH);
  return createBounds(doorX, doorX + direction * width, rack.top, rack.bottom);
}

function getKitLengthMm({ mounting, frontRailMm, rearRailMm }: CheckInput): number {
  if (mounting.type !== 'railKit') return 0;
  return clampValue(rearRailMm - frontRailMm, mounting.minSpacingMm, mounting.maxSpacingMm);
}

/** The scale is a continuous function of `input`, and is constant while nothing overruns. */
export function computeDiagramLayout(
  input: CheckInput,
  result: CheckResult,
  width: number,
): DiagramLayout {
  const faceSide = getRackSide('face', input.isReversed);
  const faceMm = getRailPositionMm(input, faceSide);
  const backMm = faceMm - OUTWARD_DIRECTIONS[faceSide] * input.deviceDepthMm;
  const kitLengthMm = getKitLengthMm(input);
  const kitEndMm = faceMm - OUTWARD_DIRECTIONS[faceSide] * kitLengthMm;

  const minMm = Math.min(0, result.frontClearanceMm, kitEndMm);
  const maxMm = Math.max(input.rackDepthMm, input.rackDepthMm - result.rearClearanceMm, kitEndMm);
  const pointsPerMm = (width - 2 * CANVAS_PADDING - OBLIQUE_OFFSET.x) / (maxMm - minMm);
  const toX = (positionMm: number): number => CANVAS_PADDING + (positionMm - minMm) * pointsPerMm;
  const rack = createBounds(toX(0), toX(input.rackDepthMm), RACK_TOP, RACK_BOTTOM);

  return {
    pointsPerMm,
    rack,
    rails: getRailBounds(toX(input.frontRailMm), toX(input.rearRailMm), rack),
    zones: {
      front: getZoneBounds(rack, 'front', result.frontClearanceMm * pointsPerMm),
      rear: getZoneBounds(rack, 'rear', result.rearClearanceMm * pointsPerMm),
    },
    device: createBounds(toX(faceMm), toX(backMm), DEVICE_TOP, DEVICE_BOTTOM),
    faceSide,
    kitLength: kitLengthMm * pointsPerMm,
  };
}
