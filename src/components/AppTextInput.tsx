import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../lib/theme/theme';
import { fontFamilies, GLYPH_OFFSET_EM, MIN_TOUCH_SIZE, typeScale } from '../lib/theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless themed input, for use inside a FieldBox. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.mutedText}
      underlineColorAndroid="transparent"
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: 2 * GLYPH_OFFSET_EM * typeScale.value.fontSize,
    paddingBottom: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.value.fontSize,
    includeFontPadding: false,
  },
}));
