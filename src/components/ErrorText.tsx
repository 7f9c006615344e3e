import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../lib/theme/theme';
import { spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** An error beside the control that caused it. Renders nothing for null. */
export function ErrorText({ message }: { message: string | null }): ReactNode {
  const color = useTheme().colors.verdict.NG;
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size="small" color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
