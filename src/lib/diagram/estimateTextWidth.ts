import type { MeasureTextWidth } from './scene';

const HALF_WIDTH_EM = 0.58;
/** Characters from the general punctuation block upward are treated as full width. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2000';

/** Approximates the bundled font, for laying out a scene before the font has loaded. */
export const estimateTextWidth: MeasureTextWidth = (text, { fontSize, letterSpacing = 0 }) => {
  let width = 0;
  for (const character of text) {
    const widthEm = character < FIRST_FULL_WIDTH_CHARACTER ? HALF_WIDTH_EM : 1;
    width += widthEm * fontSize + letterSpacing;
  }
  return width;
};
