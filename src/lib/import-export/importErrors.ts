import type { FieldError } from '../forms/fieldErrors';
import type { FieldColumn } from './deviceColumns';

/** The text of a cell or of a part of the cables cell. `name` is its key in fields.label. */
export interface Field {
  name: FieldColumn | 'connectorLengthMm' | 'bendRadiusMm';
  value: string;
}

type CellErrorCode =
  | 'unknownMounting'
  | 'unknownBoolean'
  | 'unusedKitValue'
  | 'railContradictsReversed'
  | 'invalidCable'
  | 'ambiguousCableSide';

export type ImportErrorReason =
  | { code: 'invalidField'; field: Field; fieldError: FieldError }
  | { code: CellErrorCode; field: Field }
  | { code: 'tooManyCells' | 'tooFewCells'; cellCount: number; headerCount: number }
  | { code: 'tooManyCables'; cableCount: number; limit: number }
  | { code: 'duplicateRow' | 'repeatedName'; otherLineNumber: number }
  | { code: 'ambiguousName'; deviceCount: number };

/** Why one row is not imported. */
export interface ImportError {
  lineNumber: number;
  reason: ImportErrorReason;
}

export interface Rounding {
  field: Field;
  valueMm: number;
}

export interface ImportRounding extends Rounding {
  lineNumber: number;
}

/** Ends the parsing of one row. planDeviceImport converts it to an ImportError. */
export class RowError extends Error {
  readonly reason: ImportErrorReason;

  constructor(reason: ImportErrorReason) {
    super(`Row rejected: ${reason.code}`);
    this.reason = reason;
  }
}
