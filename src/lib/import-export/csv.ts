import Papa from 'papaparse';

import { BYTE_ORDER_MARK } from './fileText';

/**
 * A spreadsheet evaluates a cell that starts with one of these characters. The apostrophe that
 * escapes them is escaped too, so that unescapeFormula is an exact inverse.
 */
const FORMULA_PATTERN = /^[=+\-@\t\r']/;

/** A number is never escaped, so a negative one stays numeric in a spreadsheet. */
export type CsvValue = string | number | null | undefined;

export interface CsvRow {
  /** The 1-based line on which the row starts. A quoted cell can span several lines. */
  lineNumber: number;
  cells: string[];
  hasUnbalancedQuote: boolean;
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Returns the nonblank rows of `text`, with trimmed cells. `text` must have LF line breaks. */
export function parseCsvRows(text: string, delimiter: string): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const malformedRowIndexes = new Set(errors.map(error => error.row));
  const rows: CsvRow[] = [];
  let lineNumber = 1;

  data.forEach((rawCells, rowIndex) => {
    const cells = rawCells.map(cell => unescapeFormula(cell.trim()));
    const hasUnbalancedQuote = malformedRowIndexes.has(rowIndex);
    if (hasUnbalancedQuote || cells.some(cell => cell !== '')) {
      rows.push({ lineNumber, cells, hasUnbalancedQuote });
    }
    lineNumber += rawCells.join('').split('\n').length;
  });
  return rows;
}

/** Formats `rows` with CRLF line breaks and the byte order mark by which Excel detects UTF-8. */
export function formatCsv(rows: CsvValue[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
