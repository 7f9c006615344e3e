const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Includes the prolonged sound mark, which a Japanese IME produces for the minus key. */
const SEPARATOR_PATTERN = /[\s\-‐–—−ー_./\\,:;()[\]・、。]/g;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

/** Folds case, width, kana, and the typographic quotes that iOS substitutes while typing. */
export function normalizeText(text: string): string {
  // Hermes delegates normalize() to the OS, through JNI on Android. ASCII does not need it.
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(HIRAGANA_PATTERN, convertToKatakana)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Removes whitespace and the punctuation that varies between spellings of one model number. */
export function removeSeparators(normalizedText: string): string {
  return normalizedText.replace(SEPARATOR_PATTERN, '');
}
