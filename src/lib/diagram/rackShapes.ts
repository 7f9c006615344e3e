import type { DiagramPalette } from '../theme/diagramPalettes';
import type { DiagramLayout } from './diagramLayout';
import { getFarSide, getHorizontalFace, getRecedingEdge } from './oblique';
import type { Bounds, Shape } from './scene';
import {
  createPolygon,
  createRect,
  createSegment,
  createStroke,
  getCenter,
  getRectOutline,
} from './shapes';

const RAIL_RADIUS = 1;
const RAIL_HOLE = { size: 2.4, gap: 3.8, inset: 2.7 };
const FRAME_WIDTH = { far: 1, near: 1.5, door: 1.75 };

export function buildRailShapes(rails: Bounds[], color: string, holeColor: string): Shape[] {
  const { size, gap, inset } = RAIL_HOLE;
  const holeLines = rails.map(rail => {
    const { x } = getCenter(rail);
    return createSegment(x, rail.top + inset, x, rail.bottom - inset);
  });
  return [
    ...rails.map(rail => createRect(rail, color, RAIL_RADIUS)),
    createStroke(holeLines, { color: holeColor, width: size, dash: [size, gap] }),
  ];
}

/** Builds the parts of the rack behind the device: wall, floor, far frame and far rails. */
export function buildFarRackShapes(
  { rack, rails }: DiagramLayout,
  palette: DiagramPalette,
): Shape[] {
  const wall = getFarSide(rack);
  const floorEdges = [rack.left, rack.right].map(x => getRecedingEdge(x, rack.bottom));
  return [
    createRect(wall, palette.wall),
    createPolygon(getHorizontalFace(rack.left, rack.right, rack.bottom), palette.floor),
    createStroke([getRectOutline(wall), ...floorEdges], {
      color: palette.frame,
      width: FRAME_WIDTH.far,
    }),
    ...buildRailShapes([rails.front, rails.rear].map(getFarSide), palette.farRail, palette.wall),
  ];
}

/** Builds the parts of the rack in front of the device: near frame, door planes and near rails. */
export function buildNearRackShapes(
  { rack, rails, zones }: DiagramLayout,
  palette: DiagramPalette,
): Shape[] {
  const { left, top, right, bottom } = rack;
  const roofEdges = [left, right].map(x => getRecedingEdge(x, top));
  const beams = [top, bottom].map(y => createSegment(left, y, right, y));
  // The door color has too little contrast with an overrun.
  const createDoor = (x: number, isOverrun: boolean): Shape =>
    createStroke([createSegment(x, top, x, bottom)], {
      color: isOverrun ? palette.label : palette.door,
      width: FRAME_WIDTH.door,
      hasRoundCaps: true,
    });
  return [
    createStroke(roofEdges, { color: palette.frame, width: FRAME_WIDTH.far }),
    createStroke(beams, { color: palette.frame, width: FRAME_WIDTH.near }),
    createDoor(left, zones.front.left < left),
    createDoor(right, zones.rear.right > right),
    ...buildRailShapes([rails.front, rails.rear], palette.nearRail, palette.background),
  ];
}
