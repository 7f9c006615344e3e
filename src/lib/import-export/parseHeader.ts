import { parseCsvRows } from './csv';
import {
  COLUMN_HEADERS,
  DEVICE_COLUMNS,
  OPTIONAL_FIT_COLUMNS,
  REQUIRED_COLUMNS,
  type DeviceColumn,
} from './deviceColumns';
import { FileError } from './fileErrors';
import { findColumn, findColumnInOtherUnit, isMisspelledHeader } from './matchHeader';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_CHARACTER_COUNT = 65_536;
const HEADER_SEARCH_ROW_COUNT = 50;

interface HeaderLocation {
  delimiter: string;
  lineNumber: number;
  headers: string[];
}

/** Counts the required columns that `cells` name, in any unit. */
export function countRequiredColumns(cells: string[]): number {
  const columns = cells.map(cell => findColumn(cell) ?? findColumnInOtherUnit(cell));
  return REQUIRED_COLUMNS.filter(column => columns.includes(column)).length;
}

/**
 * Returns the delimiter and row that yield the most required columns. papaparse can guess a
 * delimiter itself, but title rows above the header mislead it.
 */
export function locateHeader(text: string): HeaderLocation {
  const leadingText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  let bestLocation: HeaderLocation | undefined;
  let bestColumnCount = 0;

  for (const delimiter of DELIMITERS) {
    const rows = parseCsvRows(leadingText, delimiter).slice(0, HEADER_SEARCH_ROW_COUNT);
    for (const { lineNumber, cells } of rows) {
      const columnCount = countRequiredColumns(cells);
      if (columnCount <= bestColumnCount) continue;
      bestLocation = { delimiter, lineNumber, headers: cells };
      bestColumnCount = columnCount;
      if (columnCount === REQUIRED_COLUMNS.length) return bestLocation;
    }
  }
  if (!bestLocation) throw new FileError({ code: 'noHeader' });
  return bestLocation;
}

/** Rejects an unknown `header` that stands for a column which `presentColumns` lacks. */
function assertIgnorableHeader(header: string, presentColumns: (DeviceColumn | undefined)[]): void {
  const otherUnitColumn = findColumnInOtherUnit(header);
  if (otherUnitColumn && !presentColumns.includes(otherUnitColumn)) {
    throw new FileError({ code: 'unsupportedUnit', text: header });
  }
  const intendedColumn = OPTIONAL_FIT_COLUMNS.find(
    column => !presentColumns.includes(column) && isMisspelledHeader(header, column),
  );
  if (intendedColumn) {
    const expectedHeader = COLUMN_HEADERS[intendedColumn];
    throw new FileError({ code: 'misspelledColumn', header, expectedHeader });
  }
}

/** Returns the column of each header, or undefined for one to ignore. Throws FileError. */
export function parseHeader(headers: string[]): (DeviceColumn | undefined)[] {
  const columns = headers.map(findColumn);

  for (const header of headers.filter((_, index) => columns[index] === undefined)) {
    assertIgnorableHeader(header, columns);
  }
  const missingHeaders = REQUIRED_COLUMNS.filter(column => !columns.includes(column)).map(
    column => COLUMN_HEADERS[column],
  );
  if (missingHeaders.length > 0) {
    throw new FileError({ code: 'missingColumns', columns: missingHeaders });
  }
  for (const column of DEVICE_COLUMNS) {
    const columnHeaders = headers.filter((_, index) => columns[index] === column);
    if (columnHeaders.length > 1) {
      throw new FileError({ code: 'duplicateColumns', columns: columnHeaders });
    }
  }
  return columns;
}
