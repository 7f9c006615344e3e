import type { LengthRange } from '../length/lengthRange';
import { parseLength } from '../length/parseLength';
import { findRangeError, type FieldError } from './fieldErrors';

type FormError = FieldError & {
  /** The field in which more typing could resolve the error. Its focus defers the message. */
  incompleteFieldName?: string;
};

/** Errors by field name, such as "rackDepthMm" or "cables[0].bendRadiusMm", in form order. */
export type FormErrors = Record<string, FormError>;

export interface FieldReader {
  errors: FormErrors;
  /** Returns the length in `text`, or records an error under `name` and returns null. */
  readLength(name: string, text: string, range: LengthRange): number | null;
}

/** Sufficient to complete "1" to "100", "1,07" to "1,070", "." to ".0" and "75 m" to "75 mm". */
const COMPLETION_SUFFIXES = ['0', '00', '000', '9', '99', 'm'];

export function canCompleteLength(text: string, range: LengthRange): boolean {
  return COMPLETION_SUFFIXES.some(suffix => {
    const length = parseLength(text + suffix);
    return 'valueMm' in length && findRangeError(length.valueMm, range) === undefined;
  });
}

export function createFieldReader(): FieldReader {
  const errors: FormErrors = {};

  function readLength(name: string, text: string, range: LengthRange): number | null {
    const rejectLength = (error: FieldError): null => {
      const incompleteFieldName = canCompleteLength(text, range) ? name : undefined;
      errors[name] = { ...error, incompleteFieldName };
      return null;
    };

    const length = parseLength(text);
    if ('error' in length) return rejectLength({ code: length.error });
    const rangeError = findRangeError(length.valueMm, range);
    return rangeError ? rejectLength(rangeError) : length.valueMm;
  }

  return { errors, readLength };
}
