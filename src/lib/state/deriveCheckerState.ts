import { computeFit, type CheckResult } from '../fit/computeFit';
import type { CheckInput } from '../fit/schemas';
import type { CheckerFormValues } from '../forms/formValues';
import { parseCheckerForm, type ParsedCheckerForm } from '../forms/parseCheckerForm';

export interface Check {
  input: CheckInput;
  result: CheckResult;
}

export interface CheckerState extends Omit<ParsedCheckerForm, 'input'> {
  values: CheckerFormValues;
  /** Null while any field is blank or invalid. */
  check: Check | null;
}

const stateByValues = new WeakMap<CheckerFormValues, CheckerState>();

/** Memoized by the identity of `values`, so that one slider step parses the form once. */
export function deriveCheckerState(values: CheckerFormValues): CheckerState {
  const cachedState = stateByValues.get(values);
  if (cachedState) return cachedState;

  const { input, ...parsedForm } = parseCheckerForm(values);
  const state = { ...parsedForm, values, check: input && { input, result: computeFit(input) } };
  stateByValues.set(values, state);
  return state;
}
