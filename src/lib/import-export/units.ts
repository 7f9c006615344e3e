import { normalizeKeyword } from './keywords';

// These patterns apply to the output of normalizeKeyword, in which メートル is メトル.
const OTHER_UNITS =
  'cm|centimet(?:er|re)s?|met(?:er|re)s?|inch(?:es)?|feet|センチ(?:メトル)?|メトル|インチ';
const MILLIMETER_SUFFIX_PATTERN = /(?:in)?(?:mm|millimet(?:er|re)s?|ミリ(?:メトル)?)$/;
const OTHER_UNIT_SUFFIX_PATTERN = new RegExp(`(?:in)?(?:${OTHER_UNITS}|m|in|ft|")$`);
const UNIT_STATEMENT_PATTERN = new RegExp(
  `(?:units?|dimensions|lengths|単位ハ?)(?:are)?(?:in)?(?:${OTHER_UNITS}|(?:m|in|ft)$)`,
);
const UNIT_HEADER_PATTERN = /^(?:depth|length|dimension)?(?:units?|単位)$/;

export function removeMillimeterSuffix(keyword: string): string {
  return keyword.replace(MILLIMETER_SUFFIX_PATTERN, '');
}

export function removeOtherUnitSuffix(keyword: string): string {
  return keyword.replace(OTHER_UNIT_SUFFIX_PATTERN, '');
}

/** Whether `text` is only the unit, such as "(mm)". */
export function isMillimeterUnit(text: string): boolean {
  return normalizeKeyword(text).search(MILLIMETER_SUFFIX_PATTERN) === 0;
}

/** Whether `text` is a unit other than millimeters ("cm") or declares one ("Units: inches"). */
export function declaresOtherUnit(text: string): boolean {
  const keyword = normalizeKeyword(text);
  return keyword.search(OTHER_UNIT_SUFFIX_PATTERN) === 0 || UNIT_STATEMENT_PATTERN.test(keyword);
}

/** Whether `header` names a column that gives the unit of each row. */
export function isUnitHeader(header: string): boolean {
  return UNIT_HEADER_PATTERN.test(normalizeKeyword(header));
}
