import { useMemo } from 'react';

import { getSteppedPositionMm } from '../../lib/fit/railTravel';
import type { RackSide } from '../../lib/fit/schemas';
import { formatLength } from '../../lib/length/formatLength';
import { useChecker } from '../../lib/state/CheckerProvider';
import { deriveCheckerState } from '../../lib/state/deriveCheckerState';

interface RailActions {
  moveRail(positionMm: number): void;
  /** Does nothing at the end of the rail's travel. */
  stepRail(direction: -1 | 1): void;
}

export function useRailActions(rail: RackSide): RailActions {
  const { form } = useChecker();
  return useMemo(() => {
    function moveRail(positionMm: number): void {
      form.change(`${rail}RailMm`, formatLength(positionMm));
    }

    function stepRail(direction: -1 | 1): void {
      const { check } = deriveCheckerState(form.getState().values);
      const positionMm = check && getSteppedPositionMm(check.input, rail, direction);
      if (positionMm !== null) moveRail(positionMm);
    }

    return { moveRail, stepRail };
  }, [form, rail]);
}
