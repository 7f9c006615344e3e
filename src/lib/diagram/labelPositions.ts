import { clampValue } from '../length/lengthRange';

const CANVAS_INSET = 10;
export const LABEL_GAP = 6;

export interface LabelSpan {
  /** The preferred position. */
  centerX: number;
  width: number;
}

/** Returns the center nearest to `centerX` at which the label is inside the canvas. */
export function clampLabelCenter({ centerX, width }: LabelSpan, canvasWidth: number): number {
  const minCenterX = CANVAS_INSET + width / 2;
  return clampValue(centerX, minCenterX, canvasWidth - minCenterX);
}

/** Returns centers for two labels of one row that keep them in order, apart and in the canvas. */
export function separateLabels(
  left: LabelSpan,
  right: LabelSpan,
  canvasWidth: number,
): [number, number] {
  const minDistance = (left.width + right.width) / 2 + LABEL_GAP;
  const overlap = Math.max(minDistance - (right.centerX - left.centerX), 0);
  const maxRightX = canvasWidth - CANVAS_INSET - right.width / 2;
  const minLeftX = CANVAS_INSET + left.width / 2;

  const leftX = clampValue(left.centerX - overlap / 2, minLeftX, maxRightX - minDistance);
  return [leftX, clampValue(right.centerX, leftX + minDistance, maxRightX)];
}
