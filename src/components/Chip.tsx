import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** When set, the chip is a toggle. */
  isSelected?: boolean;
  maxFontScale?: number;
}

export function Chip({ label, onPress, icon, isSelected, maxFontScale }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = isSelected ? colors.onAccent : colors.text;
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size="small" color={contentColor} />}
        <AppText
          variant="caption"
          weight="semibold"
          color={contentColor}
          maxFontSizeMultiplier={maxFontScale}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE - spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
