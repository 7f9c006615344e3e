import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

import { MIN_TOUCH_SIZE, spacing } from '../lib/theme/tokens';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  disabled?: boolean;
  onPress(event: GestureResponderEvent): void;
  children?: ReactNode;
}

/** The library's own buttons have fixed English accessibility labels. */
function createToolbarButton(
  labelKey: 'previous' | 'next' | 'done',
): (props: ToolbarButtonProps) => React.JSX.Element {
  return function ToolbarButton({ disabled, onPress, children }) {
    const { t } = useTranslation();
    return (
      <Touchable
        label={t(`common.${labelKey}`)}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}
      >
        {children}
      </Touchable>
    );
  };
}

const PreviousButton = createToolbarButton('previous');
const NextButton = createToolbarButton('next');
const DoneButton = createToolbarButton('done');

/** Previous, Next and Done above the keyboard. The iOS decimal pad has no return key. */
export function AppKeyboardToolbar(): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // The toolbar stays mounted because it tracks focus events that precede the keyboard.
  return (
    <KeyboardToolbar>
      {isKeyboardVisible && <KeyboardToolbar.Prev button={PreviousButton} />}
      {isKeyboardVisible && <KeyboardToolbar.Next button={NextButton} />}
      {isKeyboardVisible && <KeyboardToolbar.Done button={DoneButton} text={t('common.done')} />}
    </KeyboardToolbar>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
