import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { formatRack } from '../../lib/fit/describeFit';
import type { Rack } from '../../lib/fit/schemas';
import { BAR_MAX_FONT_SCALE, spacing } from '../../lib/theme/tokens';

interface RackFilterBarProps {
  rack: Rack | null;
  isOkOnly: boolean;
  onOkOnlyChange(isOkOnly: boolean): void;
}

/** Names the rack that the verdicts in the list refer to. */
export function RackFilterBar({ rack, isOkOnly, onOkOnlyChange }: RackFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View style={styles.bar}>
        {rack && (
          <>
            <View accessible style={styles.rack}>
              <AppText variant="label" isMuted>
                {t('library.currentRack', { margin: rack.marginMm })}
              </AppText>
              <AppText variant="caption" weight="semibold" isMuted>
                {formatRack(rack)}
              </AppText>
            </View>
            <Chip
              icon="filter-variant"
              label={t('library.okOnly')}
              isSelected={isOkOnly}
              onPress={() => onOkOnlyChange(!isOkOnly)}
            />
          </>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  rack: { flex: 1 },
});
