import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../lib/theme/tokens';
import { useLayoutClass } from '../lib/theme/useLayoutClass';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Option> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel(option: Option): string;
  onChange(option: NoInfer<Option>): void;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Option>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isNarrow } = useLayoutClass();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              isNarrow && styles.narrowSegment,
              options.length === 2 && styles.halfSegment,
            ]}
          >
            {isSelected && <View style={styles.indicator} />}
            <AppText
              variant={isNarrow ? 'caption' : 'body'}
              weight="semibold"
              color={isSelected ? colors.onAccent : colors.mutedText}
              style={styles.label}
            >
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_INSET + spacing.xs,
    borderRadius: radii.button,
  },
  narrowSegment: { paddingHorizontal: SEGMENT_INSET + spacing.xs / 2 },
  // Yoga resolves a percentage against the width including the border, so 50% would wrap.
  halfSegment: { minWidth: '49%' },
  indicator: {
    position: 'absolute',
    inset: SEGMENT_INSET,
    borderRadius: radii.button - SEGMENT_INSET,
    backgroundColor: colors.accent,
  },
  label: { textAlign: 'center' },
}));
