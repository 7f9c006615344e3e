import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type View,
} from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { DIAGRAM_HEIGHT } from '../../lib/diagram/buildDiagramScene';
import { useChecker } from '../../lib/state/CheckerProvider';
import { BANNER_HEIGHT, spacing } from '../../lib/theme/tokens';

/** The scroll offset at which the banner covers the clearance values. */
const READOUTS_HIDDEN_OFFSET = DIAGRAM_HEIGHT + 60;
const PLACEHOLDER_HIDDEN_OFFSET = DIAGRAM_HEIGHT - BANNER_HEIGHT;

interface CheckerScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  deviceCardRef: RefObject<View | null>;
  isPanelHidden: boolean;
  trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToTop(): void;
  scrollToDeviceCard(): void;
}

export function useCheckerScroll(hasShownVerdict: boolean): CheckerScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const deviceCardRef = useRef<View>(null);
  const [isPanelHidden, setIsPanelHidden] = useState(false);
  const animated = !useReducedMotion();

  // Shows the result of a new check, a library device, a saved check or a rail move.
  const { revision } = useChecker();
  const isFocused = useIsFocused();
  const shownRevision = useRef(revision);
  useEffect(() => {
    if (!isFocused || shownRevision.current === revision) return;
    shownRevision.current = revision;
    // Android runs a scroll command before it mounts the new layout and applies the scroll anchor.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }));
  }, [isFocused, revision]);

  return {
    scrollViewRef,
    deviceCardRef,
    isPanelHidden,
    trackScroll(event) {
      const hiddenOffset = hasShownVerdict ? READOUTS_HIDDEN_OFFSET : PLACEHOLDER_HIDDEN_OFFSET;
      setIsPanelHidden(event.nativeEvent.contentOffset.y > hiddenOffset);
    },
    scrollToTop() {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: 0, animated });
    },
    scrollToDeviceCard() {
      deviceCardRef.current?.measure((_, cardOffset) => {
        scrollViewRef.current?.scrollTo({ y: cardOffset - BANNER_HEIGHT - spacing.sm, animated });
      });
    },
  };
}
