import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MarginSelector } from '../../components/MarginSelector';
import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';
import { spacing } from '../../lib/theme/tokens';
import { useLayoutClass } from '../../lib/theme/useLayoutClass';

export function MarginCard(): ReactNode {
  const { t } = useTranslation();
  const { form } = useChecker();
  const { hasLargeText } = useLayoutClass();
  const marginMm = useCheckerSelector(state => state.values.marginMm);

  return (
    <Card style={!hasLargeText && styles.row}>
      <AppText aria-hidden variant="label" isMuted style={styles.label}>
        {t(hasLargeText ? 'fields.label.marginMm' : 'checker.twoLineMarginLabel')}
      </AppText>
      <View style={!hasLargeText && styles.selector}>
        <MarginSelector
          label={t('fields.label.marginMm')}
          value={marginMm}
          onChange={value => form.change('marginMm', value)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  selector: { flex: 1 },
});
