import { toMillimeters, toTenths } from './tenths';

export type LengthError =
  | 'blank'
  | 'negative'
  | 'excessPrecision'
  | 'ambiguousSeparator'
  | 'unsupportedUnit'
  | 'invalidFormat';

interface TruncatedLength {
  valueTenths: number;
  /** True when a nonzero digit follows the first decimal place. */
  hasRemainder: boolean;
}

/** What formatLength produces. */
const CANONICAL_PATTERN = /^\d+(\.\d)?$/;

/** Each pattern captures the integer part and the fraction. The first match applies. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 750.5
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d*)$/, // 1,070.5
  /^([1-9],\d{3})$/, // 1,070
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 070,5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.070,5
  /^(\d*),(\d*)$/, // 750,5
];

/** "1.200" is 1.2 in English and 1200 in German. */
const AMBIGUOUS_PATTERN = /^[1-9]\.\d{3}$/;
const MILLIMETER_SUFFIX_PATTERN = /(mm|ミリ|ミリメートル)$/i;
const OTHER_UNIT_PATTERN = /^[\d., ]+(cm|m|in\.?|inch|inches|ft|u|センチ|インチ|["”'′]+)$/i;
/** Includes the prolonged sound mark, which a Japanese IME produces for the minus key. */
const NEGATIVE_PATTERN = /^[-−–—ー]\s*[\d.,]/;

function parseTruncatedLength(text: string): TruncatedLength | { error: LengthError } {
  // Every field is parsed on each slider step, and most need no normalization.
  if (CANONICAL_PATTERN.test(text))
    return { valueTenths: toTenths(Number(text)), hasRemainder: false };

  const normalizedText = text.normalize('NFKC').replaceAll('。', '.').replaceAll('、', ',').trim();
  if (normalizedText === '') return { error: 'blank' };

  const numberText = normalizedText.replace(MILLIMETER_SUFFIX_PATTERN, '').trimEnd();
  if (!/\d/.test(numberText)) return { error: 'invalidFormat' };
  if (AMBIGUOUS_PATTERN.test(numberText)) return { error: 'ambiguousSeparator' };

  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(numberText);
    if (match) {
      const [, integerPart = '', fraction = ''] = match;
      return {
        valueTenths: Number(integerPart.replace(/\D/g, '') + (fraction[0] ?? '0')),
        hasRemainder: /[1-9]/.test(fraction.slice(1)),
      };
    }
  }

  if (NEGATIVE_PATTERN.test(numberText)) return { error: 'negative' };
  if (OTHER_UNIT_PATTERN.test(numberText)) return { error: 'unsupportedUnit' };
  return { error: 'invalidFormat' };
}

/** Parses a typed or pasted length in millimeters. It never rounds or clamps. */
export function parseLength(text: string): { valueMm: number } | { error: LengthError } {
  const length = parseTruncatedLength(text);
  if ('error' in length) return length;
  if (length.hasRemainder) return { error: 'excessPrecision' };
  return { valueMm: toMillimeters(length.valueTenths) };
}

/** Like parseLength, but rounds excess precision to 0.1 mm in `direction`. */
export function parseRoundedLength(
  text: string,
  direction: 'up' | 'down',
): { valueMm: number; isRounded: boolean } | { error: LengthError } {
  const length = parseTruncatedLength(text);
  if ('error' in length) return length;
  const incrementTenths = length.hasRemainder && direction === 'up' ? 1 : 0;
  return {
    valueMm: toMillimeters(length.valueTenths + incrementTenths),
    isRounded: length.hasRemainder,
  };
}
