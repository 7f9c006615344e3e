import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ActionRowProps {
  icon: IconName;
  label: string;
  description?: string;
  onPress(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ActionRow({
  icon,
  label,
  description,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
}: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const destructiveColor = isDestructive ? colors.verdict.NG : undefined;
  return (
    <Touchable
      label={description === undefined ? label : `${label}, ${description}`}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size="large" color={destructiveColor ?? colors.accent} />
      <View style={styles.texts}>
        <AppText color={destructiveColor}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="chevron-right" color={colors.mutedText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
});
