import { normalizeLineBreaks, parseCsvRows, type CsvRow } from './csv';
import {
  isLengthColumn,
  REQUIRED_COLUMNS,
  type DeviceCells,
  type DeviceColumn,
} from './deviceColumns';
import { FileError } from './fileErrors';
import { getFileContent, REPLACEMENT_CHARACTER } from './fileText';
import type { ImportError } from './importErrors';
import { findColumn } from './matchHeader';
import { countRequiredColumns, locateHeader, parseHeader } from './parseHeader';
import { declaresOtherUnit, isMillimeterUnit, isUnitHeader } from './units';

export interface DeviceRow {
  lineNumber: number;
  cells: DeviceCells;
}

export interface DeviceTable {
  rows: DeviceRow[];
  /** Rows whose cells do not line up with the header. */
  errors: ImportError[];
  /** Headers that name no column. A column that has values but no header is "#" and its number. */
  ignoredColumns: string[];
}

function assertCompleteText(text: string, rows: CsvRow[], headerCount: number): void {
  // An unbalanced quote merges the rows that follow it, so no later row can be trusted.
  const malformedRow = rows.find(row => row.hasUnbalancedQuote);
  if (malformedRow) {
    throw new FileError({ code: 'unbalancedQuote', lineNumber: malformedRow.lineNumber });
  }
  const lastRow = rows.at(-1);
  if (lastRow && lastRow.cells.length < headerCount && !text.endsWith('\n')) {
    throw new FileError({ code: 'truncatedCsv', lineNumber: lastRow.lineNumber });
  }
}

/** Rejects another unit stated in a title row, a row of units below the header or a unit column. */
function assertMillimeters(titleRows: CsvRow[], headers: string[], dataRows: CsvRow[]): void {
  const titles = titleRows.map(row => row.cells.join(' ').trim());
  const unitCells = headers.flatMap((header, index) => {
    if (isUnitHeader(header)) return dataRows.map(row => row.cells[index] ?? '');
    return isLengthColumn(findColumn(header)) ? [dataRows[0]?.cells[index] ?? ''] : [];
  });
  const text = [...titles, ...unitCells].find(declaresOtherUnit);
  if (text !== undefined) throw new FileError({ code: 'unsupportedUnit', text });
}

function isUnitRow({ cells }: CsvRow): boolean {
  return cells.some(isMillimeterUnit) && !cells.some(cell => /[\d０-９]/.test(cell));
}

function isHeaderRow(cells: string[]): boolean {
  // A device row has three or more numbers. Counting them is cheaper than matching each cell.
  const numberCount = cells.filter(cell => /^[\d.,]+$/.test(cell)).length;
  return numberCount < 3 && countRequiredColumns(cells) === REQUIRED_COLUMNS.length;
}

function mapCellsToColumns(cells: string[], columns: (DeviceColumn | undefined)[]): DeviceCells {
  const deviceCells: DeviceCells = {};
  columns.forEach((column, index) => {
    if (column) deviceCells[column] = cells[index];
  });
  return deviceCells;
}

function listIgnoredColumns(headers: string[], dataRows: CsvRow[]): string[] {
  return headers.flatMap((header, index) => {
    if (header !== '') return findColumn(header) ? [] : [header];
    return dataRows.some(row => row.cells[index]) ? [`#${index + 1}`] : [];
  });
}

/** Splits a device CSV into rows of named cells, without validating them. Throws FileError. */
export function parseDeviceCsv(text: string): DeviceTable {
  const content = normalizeLineBreaks(getFileContent(text));
  if (content.includes(REPLACEMENT_CHARACTER)) throw new FileError({ code: 'notUtf8' });

  const { delimiter, headers, lineNumber: headerLineNumber } = locateHeader(content);
  const columns = parseHeader(headers);
  const csvRows = parseCsvRows(content, delimiter);
  assertCompleteText(content, csvRows, headers.length);

  const titleRows = csvRows.filter(row => row.lineNumber < headerLineNumber);
  const dataRows = csvRows.filter(row => row.lineNumber > headerLineNumber);
  assertMillimeters(titleRows, headers, dataRows);
  if (dataRows[0] && isUnitRow(dataRows[0])) dataRows.shift();

  const rows: DeviceRow[] = [];
  const errors: ImportError[] = [];
  for (const { lineNumber, cells } of dataRows) {
    if (isHeaderRow(cells)) {
      if (cells.join('\0') === headers.join('\0')) continue;
      throw new FileError({ code: 'secondHeader', lineNumber });
    }
    if (cells.length === headers.length) {
      rows.push({ lineNumber, cells: mapCellsToColumns(cells, columns) });
    } else {
      // Even a blank extra cell is an error: an unquoted "750,5" shifts a blank last cell out.
      const code = cells.length > headers.length ? 'tooManyCells' : 'tooFewCells';
      errors.push({
        lineNumber,
        reason: { code, cellCount: cells.length, headerCount: headers.length },
      });
    }
  }

  if (rows.length + errors.length === 0) throw new FileError({ code: 'noDataRows' });
  return { rows, errors, ignoredColumns: listIgnoredColumns(headers, dataRows) };
}
