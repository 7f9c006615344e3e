import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ThemeColors } from '../lib/theme/colors';
import { useTheme } from '../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: ThemeColors,
  variant: ButtonVariant,
  isDisabled: boolean,
): { background?: string; content: string } {
  if (variant === 'link') return { content: isDisabled ? colors.disabledText : colors.accent };
  if (isDisabled) return { background: colors.field, content: colors.disabledText };
  return {
    primary: { background: colors.accent, content: colors.onAccent },
    secondary: { background: colors.accentContainer, content: colors.accent },
    destructive: { background: colors.verdict.NG, content: colors.onAccent },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { background, content } = getButtonColors(useTheme().colors, variant, isDisabled);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        { backgroundColor: background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        weight="semibold"
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  link: { gap: spacing.xs, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
