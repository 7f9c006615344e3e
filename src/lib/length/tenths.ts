// Fit arithmetic uses integer tenths of a millimeter: in floating point, a clearance of exactly
// zero can come out as -1e-13 and change the verdict.

export function toTenths(valueMm: number): number {
  return Math.round(valueMm * 10);
}

export function toMillimeters(valueTenths: number): number {
  return valueTenths / 10;
}
