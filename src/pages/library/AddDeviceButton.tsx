import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../lib/navigation/useStackNavigation';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { radii, spacing } from '../../lib/theme/tokens';

export function AddDeviceButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <Touchable
      label={t('editor.addTitle')}
      onPress={() => navigation.navigate('DeviceEditor', {})}
      style={styles.button}
    >
      <Icon name="plus" size="xlarge" color={colors.onAccent} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 14px ${colors.shadow}`,
  },
}));
