import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { panelColors } from '../lib/theme/colors';
import { createThemedStyles } from '../lib/theme/theme';
import { radii } from '../lib/theme/tokens';

/** The dark surface that holds a result or a figure. */
export function Panel({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <View style={styles.border} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: panelColors.background },
  // A separate layer, so that a banner covers the border instead of being inset by it.
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    borderRadius: radii.panel,
  },
}));
