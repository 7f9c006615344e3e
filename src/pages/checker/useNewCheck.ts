import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';

import type { LengthFieldHandle } from '../../components/geometry-fields/LengthField';
import type { NewCheckMode } from '../../lib/forms/createFormValues';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { useCheckerActions } from '../../lib/state/useCheckerActions';

/** Android opens no keyboard until the sheet's window has closed and the tab is attached. */
const FOCUS_DELAY_MS = 150;

interface NewCheck {
  rackDepthRef: RefObject<LengthFieldHandle | null>;
  deviceDepthRef: RefObject<LengthFieldHandle | null>;
  beginNewCheck(mode: NewCheckMode): void;
}

/** Starts a new check from any page, and focuses its first blank field once the Checker is shown. */
export function useNewCheck(): NewCheck {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { startNewCheck } = useCheckerActions();
  const rackDepthRef = useRef<LengthFieldHandle>(null);
  const deviceDepthRef = useRef<LengthFieldHandle>(null);
  const [pendingMode, setPendingMode] = useState<NewCheckMode | null>(null);

  useEffect(() => {
    if (pendingMode === null || !isFocused) return undefined;
    const fieldRef = pendingMode === 'sameRack' ? deviceDepthRef : rackDepthRef;
    const timer = setTimeout(() => {
      fieldRef.current?.focus();
      setPendingMode(null);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingMode, isFocused]);

  function beginNewCheck(mode: NewCheckMode): void {
    startNewCheck(mode);
    setPendingMode(mode);
    navigation.popTo('Tabs', { screen: 'Checker' });
  }

  return { rackDepthRef, deviceDepthRef, beginNewCheck };
}
