import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Verdict } from '../lib/fit/verdict';
import { joinLengthUnits } from '../lib/length/formatLength';
import { panelColors } from '../lib/theme/colors';
import { BANNER_HEIGHT, BAR_MAX_FONT_SCALE, spacing } from '../lib/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { VERDICT_ICONS } from './VerdictChip';

/** Breaks after a sentence, or before a number in Japanese, which otherwise wraps mid-word. */
const LINE_BREAK_PATTERN = /(\.(?= )|。|(?:に|より)(?= \d)) ?(?=.)/;
const MAX_DETAIL_WIDTH = 216;

interface VerdictBannerProps {
  verdict: Verdict;
  detail: string;
}

export function VerdictBanner({ verdict, detail }: VerdictBannerProps): ReactNode {
  const { t } = useTranslation();
  const verdictLabel = t(`fit.verdict.${verdict}`);
  useAnnouncement(t('common.verdictLabel', { verdict: verdictLabel }));

  return (
    <View style={[styles.banner, { backgroundColor: panelColors.verdict[verdict] }]}>
      <Icon name={VERDICT_ICONS[verdict]} size="xlarge" color={panelColors.onVerdict} />
      <AppText
        variant="title"
        style={styles.verdict}
        weight="semibold"
        color={panelColors.onVerdict}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {verdictLabel}
      </AppText>
      <AppText
        variant="caption"
        weight="semibold"
        color={panelColors.onVerdict}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.detail}
      >
        {joinLengthUnits(detail).replace(LINE_BREAK_PATTERN, '$1\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: BANNER_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  verdict: { flexShrink: 0 },
  detail: { flexShrink: 1, maxWidth: MAX_DETAIL_WIDTH, marginLeft: 'auto', textAlign: 'right' },
});
