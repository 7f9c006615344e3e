import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { darkColors, lightColors } from '../../lib/theme/colors';

const LOGO_SIZE = 72;

/** Matches the native launch screens, which also follow the system appearance. */
export function LaunchPage(): ReactNode {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <AppLogo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
