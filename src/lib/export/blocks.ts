import type { Point, Scene, SceneOptions, Shape, TextStyle } from '../diagram/scene';
import { createBounds, createGroup, createRect } from '../diagram/shapes';
import { createText, createTextRun } from '../diagram/textShapes';
import { CARD_PADDING, CARD_RADIUS } from './reportStyles';
import { wrapText } from './wrapText';

const LINE_HEIGHT_EM = 1.4;

/** A rectangular part of a report, with its shapes relative to its top left corner. */
export type Block = Scene;

export type ReportContext = Pick<SceneOptions, 't' | 'measureTextWidth'>;

/** Wraps `text` to `maxWidth`. The block is as wide as its longest line. */
export function createTextBlock(
  { measureTextWidth }: ReportContext,
  text: string,
  style: TextStyle,
  maxWidth = Infinity,
): Block {
  const lineHeight = Math.round(style.fontSize * LINE_HEIGHT_EM);
  const lines = wrapText(text, style, maxWidth, measureTextWidth).map((line, index) =>
    createText(createTextRun(line, style, measureTextWidth), 0, lineHeight * (index + 0.5)),
  );
  const width = Math.max(...lines.map(line => line.width));
  return { width, height: lineHeight * lines.length, shapes: lines };
}

/** Joins `items` with dots if they fit one line, and otherwise starts a line for each. */
export function createListBlock(
  context: ReportContext,
  items: string[],
  style: TextStyle,
  maxWidth = Infinity,
): Block {
  const line = items.join(' · ');
  const text = context.measureTextWidth(line, style) <= maxWidth ? line : items.join('\n');
  return createTextBlock(context, text, style, maxWidth);
}

export function createRectBlock(width: number, height: number, color: string, radius = 0): Block {
  return { width, height, shapes: [createRect(createBounds(0, width, 0, height), color, radius)] };
}

/** Stacks `blocks` from top to bottom, aligned to the left. */
export function createColumn(blocks: Block[], gap = 0): Block {
  const shapes: Shape[] = [];
  let y = 0;
  for (const block of blocks) {
    shapes.push(createGroup(block.shapes, 0, y));
    y += block.height + gap;
  }
  return { width: Math.max(...blocks.map(block => block.width)), height: y - gap, shapes };
}

/** Arranges `blocks` from left to right. */
export function createRow(blocks: Block[], gap = 0, alignment: 'top' | 'center' = 'center'): Block {
  const height = Math.max(...blocks.map(block => block.height));
  const shapes: Shape[] = [];
  let x = 0;
  for (const block of blocks) {
    const y = alignment === 'top' ? 0 : (height - block.height) / 2;
    shapes.push(createGroup(block.shapes, x, y));
    x += block.width + gap;
  }
  return { width: x - gap, height, shapes };
}

/** Arranges `left` and `right` at the two ends of a row that is `width` wide. */
export function createJustifiedRow(left: Block, right: Block, width: number): Block {
  return createRow([left, right], width - left.width - right.width);
}

export function alignLeft(block: Block, width: number): Block {
  return { ...block, width };
}

export function alignRight(block: Block, width: number): Block {
  return { ...block, width, shapes: [createGroup(block.shapes, width - block.width, 0)] };
}

export function addPadding({ width, height, shapes }: Block, { x, y }: Point): Block {
  return { width: width + 2 * x, height: height + 2 * y, shapes: [createGroup(shapes, x, y)] };
}

export function addBackground(block: Block, color: string, radius = 0): Block {
  const background = createRectBlock(block.width, block.height, color, radius);
  return { ...block, shapes: [...background.shapes, ...block.shapes] };
}

export function createCard(content: Block, color: string): Block {
  return addBackground(addPadding(content, CARD_PADDING), color, CARD_RADIUS);
}
