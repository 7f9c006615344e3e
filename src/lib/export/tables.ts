import {
  addPadding,
  alignLeft,
  createColumn,
  createRectBlock,
  createTextBlock,
  type Block,
  type ReportContext,
} from './blocks';
import { reportColors, textStyles } from './reportStyles';

export const ROW_NUMBER_WIDTH = 26;
const RULE_HEIGHT = 1;
const HEADER_PADDING = { x: 0, y: 4 };

export function createHeading(context: ReportContext, text: string): Block {
  return createTextBlock(context, text.toUpperCase(), textStyles.heading);
}

/** Numbers a row from 1, which identifies a device whose name is truncated in the chart. */
export function createRowNumber(context: ReportContext, index: number): Block {
  return alignLeft(createTextBlock(context, String(index + 1), textStyles.muted), ROW_NUMBER_WIDTH);
}

/** Stacks `header` and `rows` with a rule below each. The rules are as wide as `header`. */
export function createTable(header: Block, rows: Block[], rowPaddingY: number): Block {
  return createColumn([
    addPadding(header, HEADER_PADDING),
    createRectBlock(header.width, RULE_HEIGHT, reportColors.text),
    ...rows.flatMap(row => [
      addPadding(row, { x: 0, y: rowPaddingY }),
      createRectBlock(header.width, RULE_HEIGHT, reportColors.border),
    ]),
  ]);
}
