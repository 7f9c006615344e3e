import { COLUMN_HEADERS, DEVICE_COLUMNS, isLengthColumn, type DeviceColumn } from './deviceColumns';
import { createKeywordParser, listTranslations, normalizeKeyword } from './keywords';
import { removeMillimeterSuffix, removeOtherUnitSuffix } from './units';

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
  return parseColumnName(removeMillimeterSuffix(normalizeKeyword(header)));
}

/** Returns the column that `header` names in another unit, such as "Depth (in)". */
export function findColumnInOtherUnit(header: string): DeviceColumn | undefined {
  if (findColumn(header)) return undefined;
  const column = parseColumnName(removeOtherUnitSuffix(normalizeKeyword(header)));
  return isLengthColumn(column) ? column : undefined;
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
  const keyword = removeMillimeterSuffix(normalizeKeyword(header));
  return listColumnNames(column)
    .map(normalizeKeyword)
    .filter(name => name.length >= MIN_MISSPELLED_KEYWORD_LENGTH)
    .filter(name => Math.abs(name.length - keyword.length) <= 1)
    .flatMap(listDeletionVariants)
    .some(variant => listDeletionVariants(keyword).includes(variant));
}
