import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, spacing } from '../lib/theme/tokens';
import { MaxFontScaleContext } from './AppText';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every page. It owns the safe-area insets, except the one under the tab bar. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: spacing.sm + bottomInset }]}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
