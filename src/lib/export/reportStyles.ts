import type { TextStyle } from '../diagram/scene';
import { lightColors } from '../theme/colors';

/** In scene units, each of which is 2 px in the PNG. */
const REPORT_WIDTH = 800;
export const REPORT_PADDING = { x: 36, y: 30 };
export const CONTENT_WIDTH = REPORT_WIDTH - 2 * REPORT_PADDING.x;
export const COLUMN_GAP = 24;
export const SECTION_GAP = 18;
export const CARD_PADDING = { x: 16, y: 12 };
export const CARD_RADIUS = 12;
export const ICON_GAP = 6;
export const INLINE_ICON_SIZE = 16;

/** A report looks the same in both themes. */
export const reportColors = lightColors;

const { text, mutedText } = reportColors;

export const textStyles = {
  title: { fontSize: 26, weight: 'semibold', color: text },
  readout: { fontSize: 22, weight: 'semibold', color: text },
  large: { fontSize: 19, weight: 'semibold', color: text },
  body: { fontSize: 14, weight: 'regular', color: text },
  strong: { fontSize: 14, weight: 'semibold', color: text },
  muted: { fontSize: 14, weight: 'regular', color: mutedText },
  caption: { fontSize: 13, weight: 'regular', color: mutedText },
  strongCaption: { fontSize: 13, weight: 'semibold', color: mutedText },
  heading: { fontSize: 12, weight: 'semibold', color: mutedText, letterSpacing: 0.6 },
} satisfies Record<string, TextStyle>;

/** Returns the width of each of `columnCount` equal columns. */
export function getColumnWidth(columnCount: number): number {
  return (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
}
