import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdviceBox } from '../../components/AdviceBox';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PageScrollView } from '../../components/PageScrollView';
import { spacing } from '../../lib/theme/tokens';

const EXAMPLE_CELLS = [
  { column: 'vendor', value: 'Acme' },
  { column: 'model', value: 'SX-2200' },
  { column: 'deviceDepthMm', value: '705.5' },
  { column: 'frontProtrusionMm', value: '22' },
  { column: 'rearProtrusionMm', value: '30' },
] as const;

export function ImportInstructions(): ReactNode {
  const { t } = useTranslation();

  const exampleLabel = (
    <AppText variant="caption" isMuted>
      {t('importDevices.example')}
    </AppText>
  );

  return (
    <PageScrollView tabIndex={0}>
      <AdviceBox text={t('importDevices.introduction')} />
      <Card title={t('importDevices.requiredColumns')} accessory={exampleLabel}>
        {EXAMPLE_CELLS.map(({ column, value }) => (
          <Fragment key={column}>
            <Divider />
            <View accessible style={styles.columnRow}>
              <AppText>{t(`fields.label.${column}`)}</AppText>
              <AppText isMuted>{value}</AppText>
            </View>
          </Fragment>
        ))}
      </Card>
      <Card title={t('importDevices.optionalColumns')}>
        <AppText variant="caption" isMuted>
          {t('importDevices.optionalColumnsBody')}
        </AppText>
      </Card>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  columnRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
