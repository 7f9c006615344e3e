import type { BoxColors } from '../theme/diagramPalettes';
import type { Bounds, Point, Shape } from './scene';
import { createPolygon, createRect } from './shapes';

// A box is described by its near side, which is drawn undistorted. Its far side is the same
// rectangle moved by OBLIQUE_OFFSET.
export const OBLIQUE_OFFSET: Point = { x: 22, y: -15 };

/** `fraction` is the position across the rack: 0 at the near side and 1 at the far side. */
export function projectPoint(x: number, y: number, fraction = 1): Point {
  return { x: x + OBLIQUE_OFFSET.x * fraction, y: y + OBLIQUE_OFFSET.y * fraction };
}

export function getFarSide({ left, top, right, bottom }: Bounds): Bounds {
  const { x, y } = OBLIQUE_OFFSET;
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Returns the edge that runs from a point of the near side to the far side. */
export function getRecedingEdge(x: number, y: number): Point[] {
  return [{ x, y }, projectPoint(x, y)];
}

export function getHorizontalFace(left: number, right: number, y: number): Point[] {
  return [{ x: left, y }, projectPoint(left, y), projectPoint(right, y), { x: right, y }];
}

/** Returns the face at `x` that spans the rack from `nearFraction` to `farFraction`. */
export function getEndFace(
  x: number,
  top: number,
  bottom: number,
  nearFraction = 0,
  farFraction = 1,
): Point[] {
  return [
    projectPoint(x, top, nearFraction),
    projectPoint(x, top, farFraction),
    projectPoint(x, bottom, farFraction),
    projectPoint(x, bottom, nearFraction),
  ];
}

export function createBox(nearSide: Bounds, colors: BoxColors): Shape[] {
  const { left, top, right, bottom } = nearSide;
  return [
    createPolygon(getEndFace(right, top, bottom), colors.end),
    createPolygon(getHorizontalFace(left, right, top), colors.top),
    { ...createRect(nearSide, colors.side), bottomColor: colors.sideBottom },
  ];
}
