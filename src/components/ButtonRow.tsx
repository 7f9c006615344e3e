import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../lib/theme/tokens';
import { useLayoutClass } from '../lib/theme/useLayoutClass';

/** Lays out two buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { isNarrow } = useLayoutClass();
  const cellStyle = [styles.cell, isNarrow && styles.narrowCell];
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  narrowCell: { minWidth: '40%' },
});
