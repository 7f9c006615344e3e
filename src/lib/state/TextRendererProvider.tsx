import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';

import { estimateTextWidth } from '../diagram/estimateTextWidth';
import type { MeasureTextWidth } from '../diagram/scene';
import { createTextRenderer, loadFontProvider, type TextRenderer } from '../diagram/textRenderer';
import { useServices } from '../services/ServicesContext';
import { createRequiredContext } from './createRequiredContext';
import { useSettings } from './SettingsProvider';

const FONT_LOAD_TIMEOUT_MS = 15_000;

interface TextRendererStore {
  /** Null until the fonts have loaded. Scenes are then drawn without their text. */
  textRenderer: TextRenderer | null;
  measureTextWidth: MeasureTextWidth;
  hasFontLoadFailed: boolean;
  loadFonts(): void;
}

const [TextRendererContext, useTextRenderer] =
  createRequiredContext<TextRendererStore>('TextRendererContext');
export { useTextRenderer };

/** Loads the fonts for Skia once, without delaying the first screen. */
export function TextRendererProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { language } = useSettings().settings;
  const [fontProvider, setFontProvider] = useState<SkTypefaceFontProvider | null>(null);
  const [hasFontLoadFailed, setHasFontLoadFailed] = useState(false);

  const loadFonts = useCallback(() => {
    setHasFontLoadFailed(false);
    loadFontProvider(Skia, services.readFontBase64).then(
      loadedProvider => {
        setFontProvider(loadedProvider);
        setHasFontLoadFailed(false);
      },
      () => setHasFontLoadFailed(true),
    );
  }, [services]);

  useEffect(loadFonts, [loadFonts]);

  const isLoading = fontProvider === null && !hasFontLoadFailed;
  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => setHasFontLoadFailed(true), FONT_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  const store = useMemo(() => {
    const textRenderer = fontProvider && createTextRenderer(Skia, fontProvider, language);
    const measureTextWidth = textRenderer?.measureTextWidth ?? estimateTextWidth;
    return { textRenderer, measureTextWidth, hasFontLoadFailed, loadFonts };
  }, [fontProvider, language, hasFontLoadFailed, loadFonts]);

  return <TextRendererContext value={store}>{children}</TextRendererContext>;
}
