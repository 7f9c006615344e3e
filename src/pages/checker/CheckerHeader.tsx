import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { AppLogo } from '../../components/AppLogo';
import { Chip } from '../../components/Chip';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { NewCheckMode } from '../../lib/forms/createFormValues';
import { LANGUAGE_NAMES } from '../../lib/i18n/createI18n';
import { useSettings } from '../../lib/state/SettingsProvider';
import { useChangeSettings } from '../../lib/state/useChangeSettings';
import { spacing } from '../../lib/theme/tokens';

const LOGO_SIZE = 30;

const NEW_CHECK_OPTIONS: { mode: NewCheckMode; icon: IconName }[] = [
  { mode: 'sameDevice', icon: 'server' },
  { mode: 'sameRack', icon: 'arrow-expand-horizontal' },
  { mode: 'empty', icon: 'file-plus-outline' },
];

export function CheckerHeader({ onNewCheck }: { onNewCheck(mode: NewCheckMode): void }): ReactNode {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const otherLanguage = useSettings().settings.language === 'ja' ? 'en' : 'ja';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const logo = (
    <View style={styles.logo}>
      <AppLogo size={LOGO_SIZE} />
    </View>
  );

  return (
    <Header title={t('common.appName')} leading={logo}>
      <Chip
        icon="translate"
        label={LANGUAGE_NAMES[otherLanguage]}
        maxFontScale={1}
        onPress={() => changeSettings({ language: otherLanguage })}
      />
      <IconButton
        icon="file-plus-outline"
        label={t('checker.newCheck.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('checker.newCheck.title')}
          actions={NEW_CHECK_OPTIONS.map(({ mode, icon }) => ({
            icon,
            label: t(`checker.newCheck.${mode}.label`),
            description: t(`checker.newCheck.${mode}.description`),
            onPress: () => onNewCheck(mode),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  logo: { marginLeft: spacing.md, marginRight: spacing.sm },
});
