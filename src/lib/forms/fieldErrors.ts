import type { TFunction } from 'i18next';

import { formatLength } from '../length/formatLength';
import type { LengthRange } from '../length/lengthRange';
import type { LengthError } from '../length/parseLength';
import { sanitizeText } from '../records/text';

type LengthLimitCode =
  'belowMinimum' | 'aboveMaximum' | 'notBehindFrontRail' | 'beyondRackDepth' | 'belowMinSpacing';

/** Why the text of a form field or a CSV cell was rejected. */
export type FieldError =
  | { code: LengthError }
  | { code: LengthLimitCode; limitMm: number }
  | { code: 'tooLong'; maxCodePoints: number };

export function findRangeError(valueMm: number, range: LengthRange): FieldError | undefined {
  if (valueMm < range.minMm) return { code: 'belowMinimum', limitMm: range.minMm };
  if (valueMm > range.maxMm) return { code: 'aboveMaximum', limitMm: range.maxMm };
  return undefined;
}

export function findTextError(text: string, maxCodePoints: number): FieldError | undefined {
  const codePointCount = Array.from(sanitizeText(text)).length;
  if (codePointCount === 0) return { code: 'blank' };
  if (codePointCount > maxCodePoints) return { code: 'tooLong', maxCodePoints };
  return undefined;
}

/** Returns a sentence that names the field by its translated `label`. */
export function describeFieldError(error: FieldError, label: string, t: TFunction): string {
  if ('limitMm' in error) {
    return t(`fields.error.${error.code}`, { label, limit: formatLength(error.limitMm) });
  }
  if (error.code === 'tooLong') {
    return t('fields.error.tooLong', { label, limit: error.maxCodePoints });
  }
  return t(`fields.error.${error.code}`, { label });
}
