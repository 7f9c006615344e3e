import * as v from 'valibot';

import { idSchema } from '../fit/schemas';

/** UTC with milliseconds only, so that string order is chronological order. */
const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
);

export const metadataSchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type RecordMetadata = v.InferOutput<typeof metadataSchema>;

function generateHexDigits(digitCount: number): string {
  return Math.floor(Math.random() * 16 ** digitCount)
    .toString(16)
    .padStart(digitCount, '0');
}

/** Returns a version 4 UUID. Hermes has no Web Crypto; Math.random is sufficient for row ids. */
export function generateUuid(): string {
  const variantDigit = (8 + Math.floor(Math.random() * 4)).toString(16);
  return [
    generateHexDigits(8),
    generateHexDigits(4),
    `4${generateHexDigits(3)}`,
    `${variantDigit}${generateHexDigits(3)}`,
    generateHexDigits(12),
  ].join('-');
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** Returns the metadata of a record written now: an update of `previous`, or a new record. */
export function createMetadata(previous?: RecordMetadata): RecordMetadata {
  const timestamp = getCurrentTimestamp();
  return {
    id: previous?.id ?? generateUuid(),
    createdAt: previous?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
}
