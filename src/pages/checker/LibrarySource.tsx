import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { isSameGeometry } from '../../lib/fit/isSameGeometry';
import { useCheckerSelector } from '../../lib/state/CheckerProvider';
import { useDevices } from '../../lib/state/RecordsProvider';
import { useCheckerActions } from '../../lib/state/useCheckerActions';
import { useTheme } from '../../lib/theme/theme';
import { spacing } from '../../lib/theme/tokens';

/** Names the library device that the form holds a copy of, and says when the two differ. */
export function LibrarySource(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { applyDevice } = useCheckerActions();
  const deviceId = useCheckerSelector(state => state.values.deviceId);
  const name = useCheckerSelector(state => state.values.deviceName);
  const device = useDevices().records.find(({ id }) => id === deviceId);
  const isDifferent = useCheckerSelector(
    ({ geometry }) =>
      device !== undefined && geometry !== null && !isSameGeometry(device, geometry),
  );
  if (name === undefined) return null;

  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={isDifferent ? colors.verdict.Caution : colors.mutedText}
        style={styles.text}
      >
        {t(isDifferent ? 'checker.differsFromLibrary' : 'checker.fromLibrary', { name })}
      </AppText>
      {device && isDifferent && (
        <Button
          isCompact
          variant="link"
          label={t('checker.reloadDevice')}
          onPress={() => applyDevice(device)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  // The button overflows the row, so that its appearance does not move the controls below.
  button: { marginVertical: -spacing.md },
});
