import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, title !== undefined && styles.titledCard, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" weight="semibold" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  titledCard: { paddingTop: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
  },
  title: { flexShrink: 1 },
}));
