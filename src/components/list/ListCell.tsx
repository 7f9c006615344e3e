import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../lib/theme/theme';
import { radii } from '../../lib/theme/tokens';

interface ListCellProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a list that looks like a single card. */
export function ListCell({ index, itemCount, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === itemCount - 1 && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
