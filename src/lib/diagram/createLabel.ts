import type { FontStyle, SceneOptions, TextRun } from './scene';
import { createTextRun } from './textShapes';

const LABEL_FONTS = {
  value: { fontSize: 12, weight: 'semibold' },
  heading: { fontSize: 11, weight: 'semibold', letterSpacing: 0.8 },
  strong: { fontSize: 11, weight: 'semibold' },
  plain: { fontSize: 11, weight: 'regular' },
} satisfies Record<string, FontStyle>;

export function createLabel(
  { measureTextWidth }: SceneOptions,
  text: string,
  font: keyof typeof LABEL_FONTS,
  color: string,
): TextRun {
  return createTextRun(text, { ...LABEL_FONTS[font], color }, measureTextWidth);
}
