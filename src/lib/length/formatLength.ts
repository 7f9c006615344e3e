import { toMillimeters, toTenths } from './tenths';

const MINUS_SIGN = '−';

/** Formats a dimension without a trailing zero: "760", "705.5". */
export function formatLength(valueMm: number): string {
  return String(toMillimeters(toTenths(valueMm)));
}

/** Formats a clearance with one decimal place and a typographic minus: "30.0", "−20.0". */
export function formatClearance(valueMm: number): string {
  const digits = Math.abs(valueMm).toFixed(1);
  return valueMm < 0 ? MINUS_SIGN + digits : digits;
}

/** Puts a no-break space before each "mm" in `text`, so that a line never starts with the unit. */
export function joinLengthUnits(text: string): string {
  return text.replace(/(\d) mm/g, '$1\u00A0mm');
}
