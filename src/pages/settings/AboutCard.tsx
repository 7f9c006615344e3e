import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppLogo } from '../../components/AppLogo';
import { AppText, Emphasis } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../lib/theme/theme';
import { spacing } from '../../lib/theme/tokens';

const LOGO_SIZE = 48;

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <AppLogo size={LOGO_SIZE} />
      <View style={styles.texts}>
        <AppText isMuted>
          <Emphasis color={colors.text}>{t('common.appName')}</Emphasis> {version}
        </AppText>
        <AppText variant="caption" isMuted>
          {t('settings.offlineStatement')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
