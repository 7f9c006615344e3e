import { Skia } from '@shopify/react-native-skia';

import { loadTextContexts } from '../../../test/fonts';
import type { MeasureTextWidth } from './scene';
import { loadFontProvider } from './textRenderer';

describe('measureTextWidth', () => {
  const STYLE = { fontSize: 10, weight: 'regular' } as const;
  let measureTextWidth: MeasureTextWidth;
  beforeAll(async () => {
    ({ measureTextWidth } = (await loadTextContexts(Skia)).ja);
  });

  test('measures each kanji as one em', () => {
    expect(measureTextWidth('有効奥行', STYLE)).toBeCloseTo(40);
  });

  test('measures the same text separately for each font size', () => {
    expect(measureTextWidth('機器', STYLE)).toBeCloseTo(20);
    expect(measureTextWidth('機器', { ...STYLE, fontSize: 20 })).toBeCloseTo(40);
  });

  test.each(['regular', 'semibold'] as const)('measures %s digits as tabular', async weight => {
    // Two renderers, because one would answer the second call from its cache.
    const { en, ja } = await loadTextContexts(Skia);
    const style = { ...STYLE, weight };

    expect(en.measureTextWidth('F 1234567.89 mm', style)).toBeCloseTo(
      ja.measureTextWidth('F 0000000.00 mm', style),
      1,
    );
  });

  test('includes a trailing space', () => {
    expect(measureTextWidth('機器 ', STYLE)).toBeGreaterThan(22);
  });

  test('measures empty text as zero', () => {
    expect(measureTextWidth('', STYLE)).toBe(0);
  });
});

test('loadFontProvider rejects a file that is not a font', async () => {
  const readInvalidFont = () => Promise.resolve('bm90IGEgZm9udA==');

  await expect(loadFontProvider(Skia, readInvalidFont)).rejects.toThrow(
    'Skia could not decode the font file IBMPlexSansJP-Regular.ttf',
  );
});
