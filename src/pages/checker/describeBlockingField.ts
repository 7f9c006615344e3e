import type { TFunction } from 'i18next';

import { getFieldLabel } from '../../lib/forms/fieldLabels';
import { findBlockingField } from '../../lib/forms/findBlockingField';
import type { CheckerState } from '../../lib/state/deriveCheckerState';

/** Says which field keeps the Checker from showing a verdict. */
export function describeBlockingField({ errors, values }: CheckerState, t: TFunction): string {
  const field = findBlockingField(errors);
  if (field === null) return '';
  const label = getFieldLabel(field.name, values.isReversed, t).toLowerCase();
  return t(`checker.blockingField.${field.action}`, { label });
}
