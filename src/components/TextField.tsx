import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, typeScale } from '../lib/theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, FieldBox } from './Field';

/** `value` and `maxLength` are excluded because both break Japanese IME composition on iOS. */
interface TextFieldProps extends Omit<
  AppTextInputProps,
  'value' | 'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  isInvalid: boolean;
}

export function TextField({
  label,
  isInvalid,
  defaultValue,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A changed defaultValue would be written to the native input like a controlled value.
  const [initialText] = useState(defaultValue);
  return (
    <Field label={label}>
      <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
        <AppTextInput
          aria-label={label}
          defaultValue={initialText}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  multilineInput: {
    ...typeScale.body,
    minHeight: 2 * MIN_TOUCH_SIZE,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
