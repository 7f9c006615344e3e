import * as v from 'valibot';

/** Maximum lengths in code points, counted after trimming. */
export const TEXT_LIMITS = { vendor: 60, model: 80, checkName: 80, notes: 2000 };

/** Trims `text` and removes NUL, at which the native SQLite driver truncates a string. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export function createTextSchema(maxCodePoints: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.nonEmpty(),
    v.maxCodePoints(maxCodePoints),
  );
}
