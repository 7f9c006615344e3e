import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens';
import type { ActionRowProps } from '../ActionRow';
import { ActionSheet } from '../ActionSheet';
import { Callout } from '../Callout';
import { Header } from '../Header';
import { IconButton } from '../IconButton';

interface MenuHeaderProps {
  title: string;
  actions: ActionRowProps[];
  /** True while one of `actions` is running. */
  isBusy: boolean;
  errorMessage: string | null;
  children?: ReactNode;
}

/** A header with an overflow menu, and the progress or failure of the menu's action. */
export function MenuHeader({
  title,
  actions,
  isBusy,
  errorMessage,
  children,
}: MenuHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Header title={title}>
        {children}
        {isBusy ? (
          <ActivityIndicator
            aria-label={t('common.preparingFile')}
            color={colors.accent}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Header>
      {errorMessage !== null && (
        <View style={styles.callout}>
          <Callout severity="error" message={errorMessage} />
        </View>
      )}
      {isMenuOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
  callout: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
