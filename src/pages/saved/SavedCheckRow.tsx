import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Emphasis } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { HighlightedText } from '../../components/list/HighlightedText';
import { SwipeableRow } from '../../components/list/SwipeableRow';
import { VerdictChip } from '../../components/VerdictChip';
import { describeClearances } from '../../lib/fit/describeFit';
import { formatDateTime } from '../../lib/i18n/formatDateTime';
import { formatClearance } from '../../lib/length/formatLength';
import type { SavedCheck } from '../../lib/records/savedCheck';
import { useSettings } from '../../lib/state/SettingsProvider';
import { useTheme } from '../../lib/theme/theme';
import { spacing } from '../../lib/theme/tokens';
import { useLayoutClass } from '../../lib/theme/useLayoutClass';
import { CheckThumbnail } from './CheckThumbnail';

interface SavedCheckRowProps {
  check: SavedCheck;
  onPress(check: SavedCheck): void;
  onOpenMenu(check: SavedCheck): void;
  onDelete(check: SavedCheck): void;
}

export function SavedCheckRow({
  check,
  onPress,
  onOpenMenu,
  onDelete,
}: SavedCheckRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayoutClass();
  const { name, input, result } = check;
  const date = formatDateTime(check.createdAt, useSettings().settings.language);
  const deviceSuffix = input.deviceName === undefined ? '' : ` · ${input.deviceName}`;

  return (
    <SwipeableRow
      record={check}
      label={[
        name,
        t(`fit.verdict.${result.overall}`),
        describeClearances(result, t),
        date + deviceSuffix,
      ].join(', ')}
      onPress={onPress}
      onLongPress={onOpenMenu}
      onDelete={onDelete}
      accessory={
        <IconButton
          icon="dots-vertical"
          label={t('saved.rowActions', { name })}
          onPress={() => onOpenMenu(check)}
        />
      }
    >
      {!isNarrow && !hasLargeText && <CheckThumbnail check={check} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText weight="semibold" style={styles.name}>
            <HighlightedText text={name} />
          </AppText>
          <VerdictChip verdict={result.overall} />
        </View>
        <AppText variant="caption" isMuted>
          {t('fit.side.front')}{' '}
          <Emphasis color={colors.verdict[result.frontState]}>
            {formatClearance(result.frontClearanceMm)}
          </Emphasis>
          {` · ${t('fit.side.rear')} `}
          <Emphasis color={colors.verdict[result.rearState]}>
            {formatClearance(result.rearClearanceMm)}
          </Emphasis>{' '}
          {t('common.mm')}
        </AppText>
        <AppText variant="label" isMuted numberOfLines={2}>
          {date}
          <HighlightedText text={deviceSuffix} />
        </AppText>
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs / 2, paddingBottom: spacing.xs / 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
