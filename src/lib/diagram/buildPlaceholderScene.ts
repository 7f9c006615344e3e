import type { DiagramPalette } from '../theme/diagramPalettes';
import { CANVAS_PADDING, getRailBounds } from './diagramLayout';
import { createBox, getRecedingEdge, OBLIQUE_OFFSET, projectPoint } from './oblique';
import { buildRailShapes } from './rackShapes';
import type { Bounds, Point, Scene } from './scene';
import { createBounds, createStroke, getRectOutline } from './shapes';

const VERTICAL_PADDING = { top: 20, bottom: 6 };
/** Positions as fractions of the rack's depth. */
const X_FRACTIONS = { frontRail: 0.1, rearRail: 0.77, deviceBack: 0.83 };
const DEVICE_HEIGHT = { fractionOfRack: 0.3, max: 44 };

export interface PlaceholderOptions {
  width: number;
  height: number;
  palette: DiagramPalette;
}

/** Returns each visible edge of a box once, so that dashes never overlap. */
function getBoxOutline(nearSide: Bounds): Point[][] {
  const { left, top, right, bottom } = nearSide;
  const silhouette = [
    ...getRecedingEdge(left, top),
    projectPoint(right, top),
    ...getRecedingEdge(right, bottom).reverse(),
  ];
  return [getRectOutline(nearSide), silhouette, getRecedingEdge(right, top)];
}

/** Builds the gray outline of a rack and a device, shown while there is no verdict. */
export function buildPlaceholderScene({ width, height, palette }: PlaceholderOptions): Scene {
  const rack = createBounds(
    CANVAS_PADDING,
    width - CANVAS_PADDING - OBLIQUE_OFFSET.x,
    VERTICAL_PADDING.top - OBLIQUE_OFFSET.y,
    height - VERTICAL_PADDING.bottom,
  );
  const toX = (fraction: number): number => rack.left + (rack.right - rack.left) * fraction;
  const rackHeight = rack.bottom - rack.top;
  const deviceHeight = Math.min(rackHeight * DEVICE_HEIGHT.fractionOfRack, DEVICE_HEIGHT.max);
  const deviceTop = rack.top + (rackHeight - deviceHeight - OBLIQUE_OFFSET.y) / 2;
  const rails = getRailBounds(toX(X_FRACTIONS.frontRail), toX(X_FRACTIONS.rearRail), rack);
  const device = createBounds(
    rails.front.left,
    toX(X_FRACTIONS.deviceBack),
    deviceTop,
    deviceTop + deviceHeight,
  );

  return {
    width,
    height,
    shapes: [
      ...buildRailShapes([rails.front, rails.rear], palette.frame, palette.background),
      createStroke(getBoxOutline(rack), { color: palette.farRail, width: 1.25 }),
      ...createBox(device, { side: palette.wall, top: palette.floor, end: palette.background }),
      createStroke(getBoxOutline(device), { color: palette.dimension, width: 1, dash: [4, 3] }),
    ],
  };
}
