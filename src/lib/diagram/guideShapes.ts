import type { DiagramPalette } from '../theme/diagramPalettes';
import type { Bounds, Point, Shape } from './scene';
import { createRect, createStroke } from './shapes';

export const GUIDE_PADDING = 16;
export const GUIDE_DOOR_WIDTH = 4;
export const GUIDE_CORNER_RADIUS = 2;

export function createGuideDevice(bounds: Bounds, { device }: DiagramPalette): Shape {
  return {
    ...createRect(bounds, device.side, GUIDE_CORNER_RADIUS),
    bottomColor: device.sideBottom,
  };
}

/** Draws the dashed lines that connect a dimension to the edges that it measures. */
export function createExtensionLines(lines: Point[][], palette: DiagramPalette): Shape {
  return createStroke(lines, { color: palette.door, width: 1, dash: [2, 3] });
}
