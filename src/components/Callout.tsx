import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../lib/theme/theme';
import { radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface CalloutProps {
  severity: 'warning' | 'error';
  message: string;
  icon?: IconName;
}

/** A message that stays on the page for as long as its cause does. */
export function Callout({ severity, message, icon = 'alert-circle' }: CalloutProps): ReactNode {
  const { colors } = useTheme();
  const colorKey = severity === 'error' ? 'NG' : 'Caution';
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      style={[styles.callout, { backgroundColor: colors.verdictContainer[colorKey] }]}
    >
      <Icon name={icon} color={colors.verdict[colorKey]} />
      <AppText
        variant="caption"
        weight="semibold"
        color={colors.verdict[colorKey]}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1 },
});
