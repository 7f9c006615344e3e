import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { SkiaApi } from '../src/lib/diagram/skiaApi';
import { createTextRenderer, loadFontProvider } from '../src/lib/diagram/textRenderer';
import { createI18n } from '../src/lib/i18n/createI18n';
import type { Language } from '../src/lib/records/settings';

/** Reads synchronously, because fake timers do not wait for file I/O. */
export async function readFontBase64(fileName: string): Promise<string> {
  return readFileSync(path.join(__dirname, '../assets/fonts', fileName), 'base64');
}

/** Loads the bundled fonts and returns, for each language, the text options of a scene builder. */
export async function loadTextContexts(skia: SkiaApi) {
  const fontProvider = await loadFontProvider(skia, readFontBase64);
  const createContext = (language: Language) => {
    const textRenderer = createTextRenderer(skia, fontProvider, language);
    const { measureTextWidth } = textRenderer;
    return { language, t: createI18n(language).t, textRenderer, measureTextWidth };
  };
  return { en: createContext('en'), ja: createContext('ja') };
}

export type TextContexts = Awaited<ReturnType<typeof loadTextContexts>>;
