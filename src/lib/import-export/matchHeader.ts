import { COLUMN_HEADERS, DEVICE_COLUMNS, type DeviceColumn } from './deviceColumns';
import { createKeywordParser, listTranslations, normalizeKeyword } from './keywords';

// These patterns apply to the output of normalizeKeyword.
const OTHER_UNITS =
  'cm|centimet(?:er|re)s?|met(?:er|re)s?|inch(?:es)?|feet|センチ(?:メトル)?|メトル|インチ';
const MILLIMETER_SUFFIX_PATTERN = /(?:in)?(?:mm|millimet(?:er|re)s?|ミリ(?:メトル)?)$/;
const OTHER_UNIT_SUFFIX_PATTERN = new RegExp(`(?:in)?(?:${OTHER_UNITS}|m|in|ft|")$`);
const UNIT_STATEMENT_PATTERN = new RegExp(
  `(?:units?|dimensions|lengths|単位ハ?)(?:are)?(?:in)?(?:${OTHER_UNITS}|(?:m|in|ft)$)`,
);

/** Shorter keywords are one edit away from too many unrelated words. */
const MIN_MISSPELLED_KEYWORD_LENGTH = 5;

const COLUMN_SYMBOLS: Partial<Record<DeviceColumn, string>> = {
  deviceDepthMm: 'L',
  frontProtrusionMm: 'Pf',
  rearProtrusionMm: 'Pr',
};

const COLUMN_ALIASES: Partial<Record<DeviceColumn, string[]>> = {
  deviceDepthMm: ['奥行', '奥行き', '機器奥行き'],
  frontProtrusionMm: listTranslations(({ fields }) => fields.reversedLabel.frontProtrusionMm),
  rearProtrusionMm: listTranslations(({ fields }) => fields.reversedLabel.rearProtrusionMm),
  kitDepthMm: ['キット奥行き'],
  isReversed: listTranslations(({ fit }) => fit.mounting.reversed),
};

function listColumnNames(column: DeviceColumn): string[] {
  if (column === 'id') return [COLUMN_HEADERS.id];
  const labels = listTranslations(({ fields }) => fields.label[column]);
  const symbol = COLUMN_SYMBOLS[column];
  return [
    COLUMN_HEADERS[column].replace(/_mm$/, ''),
    ...labels,
    ...(symbol ? labels.flatMap(label => [`${label} ${symbol}`, `${symbol} ${label}`]) : []),
    ...(COLUMN_ALIASES[column] ?? []),
  ];
}

const parseColumnName = createKeywordParser(DEVICE_COLUMNS, listColumnNames);

/** Returns the column that `header` names, with no unit or in millimeters. */
export function findColumn(header: string): DeviceColumn | undefined {
  return parseColumnName(normalizeKeyword(header).replace(MILLIMETER_SUFFIX_PATTERN, ''));
}

/** Returns the column that `header` names in another unit, such as "Depth (in)". */
export function findColumnInOtherUnit(header: string): DeviceColumn | undefined {
  if (findColumn(header)) return undefined;
  return parseColumnName(normalizeKeyword(header).replace(OTHER_UNIT_SUFFIX_PATTERN, ''));
}

/** Whether `text` is a unit other than millimeters ("cm") or declares one ("Units: inches"). */
export function declaresOtherUnit(text: string): boolean {
  const keyword = normalizeKeyword(text);
  return keyword.search(OTHER_UNIT_SUFFIX_PATTERN) === 0 || UNIT_STATEMENT_PATTERN.test(keyword);
}

/** Returns `keyword`, and `keyword` without each one of its characters. */
function listDeletionVariants(keyword: string): string[] {
  return Array.from(
    { length: keyword.length + 1 },
    (_, index) => keyword.slice(0, index) + keyword.slice(index + 1),
  );
}

/** Whether `header` is a name of `column` with one character added, missing, changed or moved. */
export function isMisspelledHeader(header: string, column: DeviceColumn): boolean {
  const keyword = normalizeKeyword(header).replace(MILLIMETER_SUFFIX_PATTERN, '');
  return listColumnNames(column)
    .map(normalizeKeyword)
    .filter(name => name.length >= MIN_MISSPELLED_KEYWORD_LENGTH)
    .filter(name => Math.abs(name.length - keyword.length) <= 1)
    .flatMap(listDeletionVariants)
    .some(variant => listDeletionVariants(keyword).includes(variant));
}
