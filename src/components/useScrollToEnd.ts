import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a function that scrolls to the end once the pending render has been laid out. */
export function useScrollToEnd(scrollViewRef: RefObject<ScrollView | null>): () => void {
  const animated = !useReducedMotion();
  return () => requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd({ animated }));
}
