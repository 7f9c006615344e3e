import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens';

/**
 * Covers a slider except around its thumb. The iOS slider seeks on a pan in any direction, so a
 * scroll that starts on the track would otherwise overwrite a measured rail position.
 */
export function TrackTouchGuard({ thumbFraction }: { thumbFraction: number }): ReactNode {
  return (
    <View style={styles.guard}>
      <View collapsable={false} style={{ flexGrow: thumbFraction }} />
      <View collapsable={false} style={{ flexGrow: 1 - thumbFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The native slider has a zIndex of 1.
  guard: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    flexDirection: 'row',
    gap: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.sm,
    pointerEvents: 'box-none',
  },
});
