import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../lib/theme/theme';
import { radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';

/** Three fields share a row on a 320 pt screen at the default font size. */
const MIN_FIELD_WIDTH = 80;

/** Lays out fields side by side. The row wraps at large font sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

interface FieldProps {
  label: string;
  /** The control, which repeats `label` as its accessibility label. */
  children: ReactNode;
}

/** One labeled column of a FieldRow. */
export function Field({ label, children }: FieldProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <AppText aria-hidden variant="label" isMuted>
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outline around an input. */
export function FieldBox({
  isFocused = false,
  isInvalid = false,
  style,
  children,
}: FieldBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.box, style, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focusedBox: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    backgroundColor: colors.surface,
  },
  invalidBox: {
    borderColor: colors.verdict.NG,
    outlineColor: colors.verdict.NG,
    outlineStyle: 'solid',
    outlineWidth: 1,
    backgroundColor: colors.verdictContainer.NG,
  },
}));
