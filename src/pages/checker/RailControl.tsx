import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getRailPositionMm } from '../../lib/fit/railConstraints';
import type { RackSide } from '../../lib/fit/schemas';
import { formatLength } from '../../lib/length/formatLength';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { spacing } from '../../lib/theme/tokens';
import { useLayoutClass } from '../../lib/theme/useLayoutClass';
import { RailSlider } from './RailSlider';
import { RailStepButton } from './RailStepButton';

const CAPTION_WIDTH = 72;

function RailPosition({ rail }: { rail: RackSide }): ReactNode {
  const { t } = useTranslation();
  const positionMm = useCheckerSelector(
    ({ check }) => check && getRailPositionMm(check.input, rail),
  );
  return (
    <AppText variant="value" weight="semibold" isMuted={positionMm === null}>
      {positionMm === null ? t('common.noValue') : formatLength(positionMm)}
    </AppText>
  );
}

export function RailControl({ rail }: { rail: RackSide }): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayoutClass();
  return (
    <View style={styles.row}>
      <View aria-hidden style={hasLargeText ? styles.fullWidthCaption : styles.caption}>
        <AppText variant="label" isMuted>
          {t(`fields.label.${rail}RailMm`)}
        </AppText>
        <RailPosition rail={rail} />
      </View>
      <RailStepButton rail={rail} direction={-1} />
      <RailSlider rail={rail} />
      <RailStepButton rail={rail} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  caption: { width: CAPTION_WIDTH, paddingLeft: spacing.xs },
  fullWidthCaption: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
