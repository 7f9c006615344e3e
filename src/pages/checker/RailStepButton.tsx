import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { getSteppedPositionMm } from '../../lib/fit/railTravel';
import type { RackSide } from '../../lib/fit/schemas';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { useTheme } from '../../lib/theme/theme';
import { useRailActions } from './useRailActions';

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
  const { stepRail } = useRailActions(rail);
  const [isHeld, setIsHeld] = useState(false);
  const canStep = useCheckerSelector(
    ({ check }) => check !== null && getSteppedPositionMm(check.input, rail, direction) !== null,
  );
  // A button that becomes disabled under the finger may never report onPressOut.
  if (isHeld && !canStep) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    stepRail(direction);
    const timer = setInterval(() => stepRail(direction), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, stepRail, direction]);

  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={t(direction > 0 ? 'checker.increaseRail' : 'checker.decreaseRail', {
        rail: t(`fields.label.${rail}RailMm`),
      })}
      color={colors.text}
      disabled={!canStep}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => stepRail(direction)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={{ backgroundColor: colors.field }}
    />
  );
}
