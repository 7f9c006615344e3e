import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '../lib/theme/theme';
import { radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  title: string;
  body: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** The action that resolves the state. */
  children?: ReactNode;
}

/** Fills a page that has nothing to list, or that failed to load. */
export function EmptyState({
  title,
  body,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.figure}>
        {icon && <Icon name={icon} size="illustration" color={colors.accent} />}
        {illustration}
      </View>
      <AppText role="heading" variant="value" weight="semibold" style={styles.title}>
        {title}
      </AppText>
      <AppText isMuted style={styles.body}>
        {body}
      </AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: 3 * spacing.xl,
  },
  figure: {
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.panel + spacing.sm,
    backgroundColor: colors.accentContainer,
  },
  title: { textAlign: 'center' },
  body: { marginBottom: spacing.md, textAlign: 'center' },
}));
