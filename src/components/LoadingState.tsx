import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../lib/theme/theme';
import { spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText isMuted>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
