import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { TabParams } from '../lib/navigation/routeParams';
import { dismissStaleToast } from '../lib/state/toast';
import { createThemedStyles, useTheme } from '../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '../lib/theme/tokens';

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Checker', icon: 'ruler-square' },
  { name: 'Library', icon: 'server' },
  { name: 'Saved', icon: 'bookmark-outline' },
  { name: 'Settings', icon: 'cog-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function openTab(name: keyof TabParams): void {
    dismissStaleToast();
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? colors.accent : colors.mutedText;
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`common.tab.${name}`)}
            aria-selected={isSelected}
            onPress={isSelected ? undefined : () => openTab(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} size="large" color={color} />
            </View>
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t(`common.tab.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentContainer },
}));
