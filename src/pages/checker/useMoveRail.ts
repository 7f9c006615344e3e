import { useCallback } from 'react';

import type { RackSide } from '../../lib/fit/schemas';
import { formatLength } from '../../lib/length/formatLength';
import { useChecker } from '../../lib/state/CheckerProvider';

/** Returns a function that writes a position into the field of `rail`. */
export function useMoveRail(rail: RackSide): (positionMm: number) => void {
  const { form } = useChecker();
  return useCallback(
    positionMm => form.change(`${rail}RailMm`, formatLength(positionMm)),
    [form, rail],
  );
}
