import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../records/settings';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // Translations are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
