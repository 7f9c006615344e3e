import type { MeasureTextWidth, Shape, TextRun, TextShape, TextStyle } from './scene';
import { createCenteredBounds, createRect, inflateBounds } from './shapes';

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const PILL = { paddingX: 6, paddingY: 3.5, radius: 6, borderWidth: 0.75 };

export type TextAlignment = keyof typeof ALIGNMENT_FRACTIONS;

export function createTextRun(
  text: string,
  style: TextStyle,
  measureTextWidth: MeasureTextWidth,
): TextRun {
  return { text, style, width: measureTextWidth(text, style) };
}

/** Positions `run` so that its left edge, center or right edge is at `x`. */
export function createText(
  { text, style, width }: TextRun,
  x: number,
  centerY: number,
  alignment: TextAlignment = 'left',
): TextShape {
  const left = x - width * ALIGNMENT_FRACTIONS[alignment];
  return { type: 'text', text, style, width, left, centerY };
}

export function getPillWidth(run: TextRun): number {
  return run.width + 2 * PILL.paddingX;
}

/** Centers `run` on an opaque background, which keeps it legible over any part of a drawing. */
export function createPill(
  run: TextRun,
  centerX: number,
  centerY: number,
  colors: { fill: string; border?: string },
): Shape[] {
  const height = run.style.fontSize + 2 * PILL.paddingY;
  const bounds = createCenteredBounds(centerX, centerY, getPillWidth(run), height);
  const text = createText(run, centerX, centerY, 'center');
  if (!colors.border) return [createRect(bounds, colors.fill, PILL.radius), text];

  const innerBounds = inflateBounds(bounds, -PILL.borderWidth);
  return [
    createRect(bounds, colors.border, PILL.radius),
    createRect(innerBounds, colors.fill, PILL.radius - PILL.borderWidth),
    text,
  ];
}
