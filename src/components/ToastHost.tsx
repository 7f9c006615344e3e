import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastMessage } from '../lib/state/toast';
import { darkColors } from '../lib/theme/colors';
import { darkTheme, ThemeContext } from '../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '../lib/theme/tokens';
import { AppText, MaxFontScaleContext } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

function Toast({ message: toast }: { message: ToastMessage }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isError = toast.type === 'danger';

  function runAction(): void {
    hideMessage();
    toast.action?.onPress();
  }

  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <ThemeContext value={darkTheme}>
        <View role="status" style={[styles.toast, { marginTop: insets.top + spacing.xs }]}>
          <Icon
            name={isError ? 'alert-circle' : 'check'}
            color={isError ? darkColors.verdict.NG : darkColors.text}
          />
          <AppText variant="caption" numberOfLines={isError ? undefined : 2} style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Button
              variant="link"
              label={toast.action.label}
              onPress={runAction}
              style={styles.action}
            />
          )}
          <IconButton icon="close" label={t('common.dismiss')} onPress={() => hideMessage()} />
        </View>
      </ThemeContext>
    </MaxFontScaleContext>
  );
}

/** Renders the messages of showToast. Toasts are dark in both themes. */
export function ToastHost(): ReactNode {
  // The library's exit animation also removes a toast that is shown while it runs.
  return <FlashMessage position="top" animated={false} MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: darkColors.border,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  action: { maxWidth: '40%' },
});
