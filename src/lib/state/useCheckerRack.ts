import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { Rack } from '../fit/schemas';
import { useChecker } from './CheckerProvider';
import { deriveCheckerState } from './deriveCheckerState';

/**
 * Returns the rack in the Checker. The calling screen is subscribed only while it has focus, so a
 * slider step never renders a list on another tab.
 */
export function useCheckerRack(): Rack | null {
  const { form } = useChecker();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => form.subscribe(onChange, { values: isFocused }),
    [form, isFocused],
  );
  return useSyncExternalStore(subscribe, () => deriveCheckerState(form.getState().values).rack);
}
