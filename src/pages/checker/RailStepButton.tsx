import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { getSteppedPositionMm } from '../../lib/fit/railTravel';
import type { RackSide } from '../../lib/fit/schemas';
import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';
import { deriveCheckerState, type CheckerState } from '../../lib/state/deriveCheckerState';
import { useTheme } from '../../lib/theme/theme';
import { useMoveRail } from './useMoveRail';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

interface RailStepButtonProps {
  rail: RackSide;
  direction: -1 | 1;
}

/** Moves `rail` by 1 mm, and repeats while held. */
export function RailStepButton({ rail, direction }: RailStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { form } = useChecker();
  const moveRail = useMoveRail(rail);
  const [isHeld, setIsHeld] = useState(false);

  const getTargetMm = useCallback(
    ({ check }: CheckerState) => check && getSteppedPositionMm(check.input, rail, direction),
    [rail, direction],
  );
  const canStep = useCheckerSelector(state => getTargetMm(state) !== null);
  // A button that becomes disabled under the finger may never report onPressOut.
  if (isHeld && !canStep) setIsHeld(false);

  const stepRail = useCallback(() => {
    const targetMm = getTargetMm(deriveCheckerState(form.getState().values));
    if (targetMm !== null) moveRail(targetMm);
  }, [form, getTargetMm, moveRail]);

  useEffect(() => {
    if (!isHeld) return undefined;
    stepRail();
    const timer = setInterval(stepRail, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, stepRail]);

  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={t(direction > 0 ? 'checker.increaseRail' : 'checker.decreaseRail', {
        rail: t(`fields.label.${rail}RailMm`),
      })}
      color={colors.text}
      disabled={!canStep}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={stepRail}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={{ backgroundColor: colors.field }}
    />
  );
}
