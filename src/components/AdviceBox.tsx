import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLengthUnits } from '../lib/length/formatLength';
import { createThemedStyles, useTheme } from '../lib/theme/theme';
import { radii, spacing, typeScale } from '../lib/theme/tokens';
import { useLayoutClass } from '../lib/theme/useLayoutClass';
import { AppText, Emphasis } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** The capture group makes String.split return each length at an odd index. */
const LENGTH_PATTERN = /([\d.]+\smm)/;

/** The longest advice in the Checker, so that a drag does not change the height of the box. */
const RESERVED_LINE_COUNT = 3;

export interface Advice {
  text: string;
  action?: { label: string; onPress(): void };
}

interface AdviceBoxProps extends Advice {
  isMuted?: boolean;
}

export function AdviceBox({ text, action, isMuted = false }: AdviceBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const hasRoomForIcon = !hasLargeText && !(isNarrow && action);
  const parts = joinLengthUnits(text).split(LENGTH_PATTERN);

  return (
    <View style={[styles.box, hasLargeText && styles.stackedBox, isMuted && styles.mutedBox]}>
      {hasRoomForIcon && (
        <Icon name="lightbulb-on-outline" color={isMuted ? colors.mutedText : colors.accent} />
      )}
      <AppText variant="caption" isMuted={isMuted} style={styles.text}>
        {parts.map((part, index) =>
          index % 2 === 1 ? <Emphasis key={index}>{part}</Emphasis> : part,
        )}
      </AppText>
      {action && <Button isCompact label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: RESERVED_LINE_COUNT * typeScale.caption.lineHeight + 2 * spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.accentContainer,
  },
  stackedBox: { flexDirection: 'column', alignItems: 'stretch' },
  mutedBox: { backgroundColor: colors.field },
  text: { flexGrow: 1, flexShrink: 1 },
}));
