import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../lib/theme/theme';
import { radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  onClose(): void;
  onShow?(): void;
  children: ReactNode;
}

/** Open while mounted. A tap on the scrim only hides the keyboard, so typed text is not lost. */
export function Dialog({ title, onClose, onShow, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      label={title}
      onShow={onShow}
      onRequestClose={onClose}
      onScrimPress={Keyboard.dismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="value" weight="semibold">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewport: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
}));
