import { clampValue } from '../length/lengthRange';

/** The least distance from a label to the edge of the canvas. */
export const LABEL_INSET = 10;
export const LABEL_GAP = 6;
const PREFERRED_SEPARATION = 14;

export interface LabelSpan {
  /** The preferred position. */
  centerX: number;
  width: number;
}

/** Returns the center nearest to `centerX` at which the label is inside the canvas. */
export function clampLabelCenter({ centerX, width }: LabelSpan, canvasWidth: number): number {
  const minCenterX = LABEL_INSET + width / 2;
  return clampValue(centerX, minCenterX, canvasWidth - minCenterX);
}

/** Returns centers for two labels of one row that keep them in order, apart and in the canvas. */
export function separateLabels(
  left: LabelSpan,
  right: LabelSpan,
  canvasWidth: number,
): [number, number] {
  const freeWidth = canvasWidth - 2 * LABEL_INSET - left.width - right.width;
  const minDistance = (left.width + right.width) / 2 + Math.min(PREFERRED_SEPARATION, freeWidth);
  const overlap = Math.max(minDistance - (right.centerX - left.centerX), 0);
  const maxRightX = canvasWidth - LABEL_INSET - right.width / 2;
  const minLeftX = LABEL_INSET + left.width / 2;

  const leftX = clampValue(left.centerX - overlap / 2, minLeftX, maxRightX - minDistance);
  return [leftX, clampValue(right.centerX, leftX + minDistance, maxRightX)];
}
