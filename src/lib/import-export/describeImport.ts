import type { TFunction } from 'i18next';

import { describeFieldError } from '../forms/fieldErrors';
import { formatLength } from '../length/formatLength';
import type { Field, ImportError, ImportRounding } from './importErrors';

const MAX_VALUE_CODE_POINTS = 40;

/** Returns the translated label of `field` and its value, shortened to fit in a sentence. */
function describeField({ name, value }: Field, t: TFunction): { label: string; value: string } {
  const codePoints = Array.from(value.replace(/\s+/g, ' '));
  const ellipsis = codePoints.length > MAX_VALUE_CODE_POINTS ? '…' : '';
  return {
    label: t(`fields.label.${name}`),
    value: codePoints.slice(0, MAX_VALUE_CODE_POINTS).join('') + ellipsis,
  };
}

/** States why a row was rejected, without its line number. */
export function describeImportError({ reason }: ImportError, t: TFunction): string {
  if (!('field' in reason)) return t(`transfer.row.${reason.code}`, reason);

  const { label, value } = describeField(reason.field, t);
  if (reason.code !== 'invalidField') return t(`transfer.row.${reason.code}`, { label, value });

  const message = describeFieldError(reason.fieldError, label, t);
  return value === '' ? message : t('transfer.row.invalidField', { message, value });
}

export function describeImportRounding({ field, valueMm }: ImportRounding, t: TFunction): string {
  return t('transfer.rounding', { ...describeField(field, t), length: formatLength(valueMm) });
}
