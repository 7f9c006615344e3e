import type { SkCanvas, SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Language } from '../records/settings';
import { fontFamilies } from '../theme/tokens';
import { createLruCache } from './createLruCache';
import type { FontStyle, MeasureTextWidth, TextShape } from './scene';
import { runAndDispose, type SkiaApi } from './skiaApi';

// Both capacities hold the largest scene, a comparison of 50 devices with the longest names.
const WIDTH_CACHE_CAPACITY = 4000;
const PARAGRAPH_CACHE_CAPACITY = 800;
/** Wider than any line, so that Paragraph never wraps. wrapText does the line breaking. */
const LAYOUT_WIDTH = 100_000;
/** Distance from the baseline up to the visual center of digits, capitals and kanji. */
const CENTER_HEIGHT_EM = 0.36;

export interface TextRenderer {
  measureTextWidth: MeasureTextWidth;
  drawText(canvas: SkCanvas, shape: TextShape): void;
}

interface CachedParagraph {
  paragraph: SkParagraph;
  baseline: number;
}

/** Reads and registers the bundled fonts. Rejects when a file is unreadable or is not a font. */
export async function loadFontProvider(
  skia: SkiaApi,
  readFontBase64: (fileName: string) => Promise<string>,
): Promise<SkTypefaceFontProvider> {
  const fontProvider = skia.TypefaceFontProvider.Make();
  await Promise.all(
    Object.values(fontFamilies).map(async family => {
      const fileName = `${family}.ttf`;
      const data = skia.Data.fromBase64(await readFontBase64(fileName));
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`Skia could not decode the font file ${fileName}`);
      fontProvider.registerFont(typeface, family);
    }),
  );
  return fontProvider;
}

function getCacheKey(text: string, { fontSize, weight, letterSpacing = 0 }: FontStyle): string {
  return `${fontSize}|${weight}|${letterSpacing}|${text}`;
}

/** A renderer owns its caches, so create one per language and keep it. */
export function createTextRenderer(
  skia: SkiaApi,
  fontProvider: SkTypefaceFontProvider,
  language: Language,
): TextRenderer {
  // One builder is reset for each paragraph. The native builder has no dispose method, and on
  // CanvasKit every ParagraphBuilder.Make call leaks a font collection.
  const builder = skia.ParagraphBuilder.Make({}, fontProvider);
  const widthCache = createLruCache<number>(WIDTH_CACHE_CAPACITY);
  const paragraphCache = createLruCache<CachedParagraph>(PARAGRAPH_CACHE_CAPACITY, entry =>
    entry.paragraph.dispose(),
  );

  function buildParagraph(text: string, style: FontStyle, color = 'black'): SkParagraph {
    builder.reset();
    builder.pushStyle({
      color: skia.Color(color),
      fontFamilies: [fontFamilies[style.weight]],
      fontSize: style.fontSize,
      letterSpacing: style.letterSpacing ?? 0,
      locale: language,
    });
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(LAYOUT_WIDTH);
    return paragraph;
  }

  return {
    // The font's digits are tabular, so the labels of consecutive slider frames share one width.
    measureTextWidth: (text, style) =>
      widthCache.getOrCreate(getCacheKey(text.replace(/\d/g, '0'), style), () =>
        runAndDispose(buildParagraph(text, style), paragraph => paragraph.getMaxIntrinsicWidth()),
      ),

    drawText(canvas, { text, style, left, centerY }) {
      const cacheKey = `${style.color}|${getCacheKey(text, style)}`;
      const entry = paragraphCache.getOrCreate(cacheKey, () => {
        const paragraph = buildParagraph(text, style, style.color);
        // A fallback font can move the baseline, which Paragraph rounds when it paints.
        return { paragraph, baseline: Math.round(paragraph.getLineMetrics()[0]?.baseline ?? 0) };
      });
      const baselineY = centerY + style.fontSize * CENTER_HEIGHT_EM;
      entry.paragraph.paint(canvas, left, baselineY - entry.baseline);
    },
  };
}
