import { useEffect, useRef, useState, type RefObject } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

type SwipeableRef = RefObject<SwipeableMethods | null>;

let lastOpenedRef: SwipeableRef | undefined;

function closeOtherRow(openedRef: SwipeableRef): void {
  if (lastOpenedRef !== openedRef) lastOpenedRef?.current?.close();
  lastOpenedRef = openedRef;
}

interface SwipeState {
  swipeableRef: SwipeableRef;
  isSwiped: boolean;
  startSwipe(): void;
  endSwipe(): void;
}

/** Tracks whether a row is swiped open, and keeps at most one row open. */
export function useSwipeState(recordId: string, isEnabled: boolean): SwipeState {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedRecordId, setSwipedRecordId] = useState<string | null>(null);
  const isSwiped = swipedRecordId !== null;

  // FlashList recycles a row for another record together with its swiped state.
  const isStale = isSwiped && (swipedRecordId !== recordId || !isEnabled);
  useEffect(() => {
    if (!isStale) return;
    swipeableRef.current?.reset();
    setSwipedRecordId(null);
  }, [isStale]);

  function startSwipe(): void {
    closeOtherRow(swipeableRef);
    setSwipedRecordId(recordId);
  }

  return { swipeableRef, isSwiped, startSwipe, endSwipe: () => setSwipedRecordId(null) };
}
