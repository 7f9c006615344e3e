import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { spacing } from '../../lib/theme/tokens';

const STROKE_WIDTH = 1.5;
const VENT_COUNT = 4;

function DeviceFigure(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slot, styles.device]}>
      <View style={styles.statusLight} />
      {Array.from({ length: VENT_COUNT }, (_, index) => (
        <View key={index} style={styles.vent} />
      ))}
    </View>
  );
}

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useStackNavigation();

  const illustration = (
    <View style={styles.rack}>
      <DeviceFigure />
      <DeviceFigure />
      <View style={[styles.slot, styles.emptySlot]}>
        <Icon name="plus" size="small" color={colors.accent} />
      </View>
    </View>
  );

  return (
    <EmptyState
      illustration={illustration}
      title={t('library.empty.title')}
      body={t('library.empty.body')}
    >
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('importDevices.open')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  rack: { gap: spacing.xs, marginHorizontal: spacing.sm },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 104,
    minHeight: 22,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.accent,
    borderRadius: 6,
  },
  device: { gap: spacing.xs, paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
  emptySlot: { justifyContent: 'center', borderStyle: 'dashed' },
  statusLight: {
    width: 6,
    height: 6,
    marginRight: 'auto',
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  vent: { width: STROKE_WIDTH, height: 10, backgroundColor: colors.accent },
}));
