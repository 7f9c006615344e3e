import { clampValue } from '../length/lengthRange';
import type { MeasureTextWidth, Point, Shape, TextRun, TextShape, TextStyle } from './scene';
import {
  createCenteredBounds,
  createCircle,
  createRect,
  createStroke,
  inflateBounds,
} from './shapes';

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const PILL = { paddingX: 6, paddingY: 3.5, radius: 6, borderWidth: 0.75 };
const LEADER = { width: 1, dotRadius: 2, stemLength: 2 };

export type TextAlignment = keyof typeof ALIGNMENT_FRACTIONS;

export interface PillColors {
  fill: string;
  border?: string;
}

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

function getPillHeight(run: TextRun): number {
  return run.style.fontSize + 2 * PILL.paddingY;
}

/** Centers `run` on an opaque background, which keeps it legible over any part of a drawing. */
export function createPill(
  run: TextRun,
  centerX: number,
  centerY: number,
  colors: PillColors,
): Shape[] {
  const bounds = createCenteredBounds(centerX, centerY, getPillWidth(run), getPillHeight(run));
  const text = createText(run, centerX, centerY, 'center');
  if (!colors.border) return [createRect(bounds, colors.fill, PILL.radius), text];

  const innerBounds = inflateBounds(bounds, -PILL.borderWidth);
  return [
    createRect(bounds, colors.border, PILL.radius),
    createRect(innerBounds, colors.fill, PILL.radius - PILL.borderWidth),
    text,
  ];
}

/** Draws a pill at `center` with a line from its lower edge to a dot at `target`. */
export function createPillWithLeader(
  run: TextRun,
  center: Point,
  target: Point,
  colors: PillColors,
): Shape[] {
  const color = colors.border ?? colors.fill;
  const maxOffset = getPillWidth(run) / 2 - PILL.radius;
  const x = clampValue(target.x, center.x - maxOffset, center.x + maxOffset);
  const elbow = { x, y: center.y + getPillHeight(run) / 2 + LEADER.stemLength };
  return [
    createStroke([[{ x, y: center.y }, elbow, target]], { color, width: LEADER.width }),
    createCircle(target.x, target.y, LEADER.dotRadius, color),
    ...createPill(run, center.x, center.y, colors),
  ];
}
