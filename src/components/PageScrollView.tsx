import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../lib/theme/tokens';

/** Room for the 42 pt keyboard toolbar and a two-line error below the focused field. */
const KEYBOARD_BOTTOM_OFFSET = 120;

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function PageScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
