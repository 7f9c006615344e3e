import type { Shape, TextRun } from './scene';
import { createSegment, createStroke } from './shapes';
import { createText } from './textShapes';

const TICK_HALF_HEIGHT = 4;
const TEXT_GAP = 4;
const MIN_LINE_LENGTH = 3;

/** A horizontal distance at the height `y`. */
export interface Dimension {
  left: number;
  right: number;
  y: number;
  color: string;
}

/** Draws a line with a tick at each end and an opening of `gapWidth` in its middle. */
export function createDimensionLine({ left, right, y, color }: Dimension, gapWidth = 0): Shape {
  const centerX = (left + right) / 2;
  return createStroke(
    [
      ...[left, right].map(x => createSegment(x, y - TICK_HALF_HEIGHT, x, y + TICK_HALF_HEIGHT)),
      createSegment(left, y, centerX - gapWidth / 2, y),
      createSegment(centerX + gapWidth / 2, y, right, y),
    ],
    { color, width: 1 },
  );
}

/** Draws `label` in the middle of the line or, if the line is too short, on its roomier side. */
export function createDimension(
  dimension: Dimension,
  label: TextRun,
  canvasWidth: number,
): Shape[] {
  const { left, right, y } = dimension;
  const gapWidth = label.width + 2 * TEXT_GAP;
  if (gapWidth + 2 * MIN_LINE_LENGTH <= right - left) {
    const text = createText(label, (left + right) / 2, y, 'center');
    return [createDimensionLine(dimension, gapWidth), text];
  }
  const text =
    left > canvasWidth - right
      ? createText(label, left - TEXT_GAP, y, 'right')
      : createText(label, right + TEXT_GAP, y);
  return [createDimensionLine(dimension), text];
}
