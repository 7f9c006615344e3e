import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../lib/theme/tokens';

/** The width of a card or panel in a PageScrollView. It is known before the first layout. */
export function useCardWidth(): number {
  return useSafeAreaFrame().width - 2 * spacing.md;
}
