import { findRangeError, findTextError, type FieldError } from '../forms/fieldErrors';
import type { LengthRange } from '../length/lengthRange';
import { parseRoundedLength } from '../length/parseLength';
import { sanitizeText } from '../records/text';
import type { DeviceCells, FieldColumn } from './deviceColumns';
import { RowError, type Field, type Rounding } from './importErrors';

/** A blank, or what people type in place of one. */
const NO_VALUE_PATTERN = /^(?:|[-－–—―ー]|none|n\/a|なし|無し)$/i;

export function hasValue(cell: string | undefined): boolean {
  return cell !== undefined && !NO_VALUE_PATTERN.test(cell);
}

export function getField(cells: DeviceCells, column: FieldColumn): Field {
  return { name: column, value: cells[column] ?? '' };
}

export function createFieldError(field: Field, fieldError: FieldError): RowError {
  return new RowError({ code: 'invalidField', field, fieldError });
}

/** Throws RowError. */
export function parseTextField(field: Field, maxCodePoints: number): string {
  const textError = findTextError(field.value, maxCodePoints);
  if (textError) throw createFieldError(field, textError);
  return sanitizeText(field.value);
}

/** Returns millimeters, and appends to `roundings` when it rounds. Throws RowError. */
export function parseLengthField(field: Field, range: LengthRange, roundings: Rounding[]): number {
  // Each length rounds toward the tighter fit: a larger device and a narrower kit range.
  const length = parseRoundedLength(field.value, field.name === 'maxSpacingMm' ? 'down' : 'up');
  if ('error' in length) throw createFieldError(field, { code: length.error });

  const { valueMm, isRounded } = length;
  const rangeError = findRangeError(valueMm, range);
  if (rangeError) throw createFieldError(field, rangeError);
  if (isRounded) roundings.push({ field, valueMm });
  return valueMm;
}
