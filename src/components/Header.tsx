import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../lib/navigation/useStackNavigation';
import { useTheme } from '../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, HEADER_HEIGHT, spacing } from '../lib/theme/tokens';
import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function Header({ title, leading, children }: HeaderProps): ReactNode {
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View style={styles.header}>
        {leading ?? <View style={styles.indent} />}
        <AppText
          role="heading"
          variant="title"
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </View>
    </MaxFontScaleContext>
  );
}

/** The header of a page above the tabs, with a back button. */
export function StackHeader({ title, children }: Omit<HeaderProps, 'leading'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const backButton = (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color={colors.text}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Header title={title} leading={backButton}>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  indent: { width: spacing.md },
  title: { flex: 1 },
});
