/** An inclusive range of lengths. */
export interface LengthRange {
  minMm: number;
  maxMm: number;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Maps `valueMm` to its position on `axis`, clamped to the interval from 0 to 1. */
export function getAxisFraction(valueMm: number, axis: LengthRange): number {
  return clampValue((valueMm - axis.minMm) / (axis.maxMm - axis.minMm), 0, 1);
}
