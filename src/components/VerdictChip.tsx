import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Verdict } from '../lib/fit/verdict';
import { useTheme } from '../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const VERDICT_ICONS: Record<Verdict, IconName> = {
  OK: 'check-circle',
  Caution: 'alert',
  NG: 'close-octagon',
};

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.verdictContainer[verdict] }]}>
      <Icon name={VERDICT_ICONS[verdict]} size="small" color={colors.verdict[verdict]} />
      <AppText
        variant="caption"
        weight="semibold"
        color={colors.verdict[verdict]}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {t(`fit.verdict.${verdict}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
