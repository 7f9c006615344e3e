import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { VerdictBanner } from '../../components/VerdictBanner';
import {
  describeClearances,
  describeSpacingViolation,
  describeVerdictReason,
} from '../../lib/fit/describeFit';
import { describeBlockingField } from '../../lib/forms/describeBlockingField';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import type { CheckerState } from '../../lib/state/deriveCheckerState';
import { panelColors } from '../../lib/theme/colors';
import { createThemedStyles } from '../../lib/theme/theme';
import { BANNER_HEIGHT, BAR_MAX_FONT_SCALE, radii, spacing } from '../../lib/theme/tokens';

interface StickyBannerProps {
  /** True when the rest of the panel has scrolled out of view. */
  isDetached: boolean;
  onLayout(event: LayoutChangeEvent): void;
  onPress(): void;
}

function getBannerMessage(state: CheckerState, isDetached: boolean, t: TFunction): string {
  if (state.check === null) return describeBlockingField(state.values, state.errors, 'checker', t);
  const { input, result } = state.check;
  if (!isDetached) return describeVerdictReason(input, result, t);

  // With the readouts out of view, the banner shows their values, unless the rails are the cause.
  const areClearancesOk = result.frontState === 'OK' && result.rearState === 'OK';
  const spacingNote = describeSpacingViolation(input, result, t);
  return areClearancesOk && spacingNote !== null ? spacingNote : describeClearances(result, t);
}

/** Lies over the top of the result panel and stays there while the form scrolls. */
export function StickyBanner({ isDetached, onLayout, onPress }: StickyBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const verdict = useCheckerSelector(state => state.check?.result.overall);
  const message = useCheckerSelector(state => getBannerMessage(state, isDetached, t));
  const verdictLabel =
    verdict && t('common.verdictLabel', { verdict: t(`fit.verdict.${verdict}`) });

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={styles.cornerMask} />
      <Pressable
        role="button"
        aria-label={verdictLabel ? `${verdictLabel}. ${message}` : message}
        accessibilityHint={t('checker.showDiagram')}
        onPress={onPress}
        style={[styles.banner, isDetached && styles.detachedBanner]}
      >
        {verdict ? (
          <VerdictBanner verdict={verdict} detail={message} />
        ) : (
          <View style={styles.hint}>
            <Icon name="pencil-outline" color={panelColors.text} />
            <AppText
              variant="caption"
              weight="semibold"
              color={panelColors.text}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.hintText}
            >
              {message}
            </AppText>
          </View>
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', top: 0, left: spacing.md, right: spacing.md },
  // Hides the content that scrolls behind the banner's rounded top corners.
  cornerMask: {
    position: 'absolute',
    width: '100%',
    height: radii.panel,
    backgroundColor: colors.background,
  },
  banner: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  detachedBanner: { borderRadius: radii.panel, boxShadow: `0 6px 10px -4px ${colors.shadow}` },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: BANNER_HEIGHT,
    paddingHorizontal: spacing.lg,
    backgroundColor: panelColors.track,
  },
  hintText: { flex: 1 },
}));
