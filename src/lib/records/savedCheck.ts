import * as v from 'valibot';

import { computeFit, type CheckResult } from '../fit/computeFit';
import { checkInputSchema } from '../fit/schemas';
import { metadataSchema } from './metadata';
import { createTextSchema, TEXT_LIMITS } from './text';

export const storedCheckSchema = v.object({
  ...metadataSchema.entries,
  name: createTextSchema(TEXT_LIMITS.checkName),
  input: checkInputSchema,
});

/** A check as the database and the backup file hold it. */
export type StoredCheck = v.InferOutput<typeof storedCheckSchema>;

export interface SavedCheck extends StoredCheck {
  result: CheckResult;
}

/** The result is computed on read and never stored, so it cannot disagree with the input. */
export function attachResult(check: StoredCheck): SavedCheck {
  return { ...check, result: computeFit(check.input) };
}
