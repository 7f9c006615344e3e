import { computeFit, type CheckResult } from '../fit/computeFit';
import type { CheckInput, Rack } from '../fit/schemas';
import type { FormErrors } from '../forms/createFieldReader';
import type { CheckerFormValues } from '../forms/formValues';
import { parseCheckerForm } from '../forms/parseCheckerForm';

export interface Check {
  input: CheckInput;
  result: CheckResult;
}

export interface CheckerState {
  values: CheckerFormValues;
  errors: FormErrors;
  rack: Rack | null;
  /** Null while any field is blank or invalid. */
  check: Check | null;
}

const stateByValues = new WeakMap<CheckerFormValues, CheckerState>();

/** Memoized by the identity of `values`, so that one slider step parses the form once. */
export function deriveCheckerState(values: CheckerFormValues): CheckerState {
  const cachedState = stateByValues.get(values);
  if (cachedState) return cachedState;

  const { rack, input, errors } = parseCheckerForm(values);
  const state = { values, errors, rack, check: input && { input, result: computeFit(input) } };
  stateByValues.set(values, state);
  return state;
}
