import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { lightColors } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';

interface OrientationSwitchProps {
  isReversed: boolean;
  onChange(isReversed: boolean): void;
}

export function OrientationSwitch({ isReversed, onChange }: OrientationSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isReversed)}
        style={styles.label}
      >
        <AppText aria-hidden>{t('fields.label.isReversed')}</AppText>
        <AppText variant="caption" isMuted>
          {t('geometry.reversedHint')}
        </AppText>
      </Pressable>
      <Switch
        accessibilityLabel={t('fields.label.isReversed')}
        value={isReversed}
        thumbColor={lightColors.surface}
        trackColor={{ false: colors.disabledText, true: colors.accent }}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  switch: { alignSelf: 'center' },
  label: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingRight: spacing.sm },
});
