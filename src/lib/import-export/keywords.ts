import { en, type Translations } from '../i18n/en';
import { ja } from '../i18n/ja';
import { normalizeText, removeSeparators } from '../search/normalizeText';

/** Gives "Rail kit", "rail_kit" and "ＲａｉｌＫｉｔ" one spelling. */
export function normalizeKeyword(text: string): string {
  return removeSeparators(normalizeText(text));
}

/** Returns one label in each language, since a file need not be in the app's current language. */
export function listTranslations(selectLabel: (translations: Translations) => string): string[] {
  return [en, ja].map(selectLabel);
}

/** Returns a function that maps each spelling to its value, and any other text to undefined. */
export function createKeywordParser<T>(
  values: readonly T[],
  listSpellings: (value: T) => string[],
): (text: string) => T | undefined {
  const valueByKeyword = new Map<string, T>();
  for (const value of values) {
    for (const spelling of listSpellings(value)) {
      valueByKeyword.set(normalizeKeyword(spelling), value);
    }
  }
  return text => valueByKeyword.get(normalizeKeyword(text));
}
