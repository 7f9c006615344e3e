import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Emphasis } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { HighlightedText } from '../../components/list/HighlightedText';
import { SwipeableRow } from '../../components/list/SwipeableRow';
import { VerdictChip } from '../../components/VerdictChip';
import { computeFit } from '../../lib/fit/computeFit';
import { describeInstallation } from '../../lib/fit/describeInstallation';
import type { Rack } from '../../lib/fit/schemas';
import { formatLength, joinLengthUnits } from '../../lib/length/formatLength';
import { createCheckInput, getDeviceName, type Device } from '../../lib/records/device';
import { useTheme } from '../../lib/theme/theme';

interface DeviceRowProps {
  device: Device;
  rack: Rack | null;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(device: Device): void;
  onLongPress?(device: Device): void;
  onDelete?(device: Device): void;
}

export function DeviceRow({ device, rack, isSelected, ...handlers }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const verdict = rack && computeFit(createCheckInput(rack, device)).overall;
  const depth = t('common.lengthMm', { length: formatLength(device.depthMm) });
  const installation = describeInstallation(device, t);
  const description = `${getDeviceName(device)} – ${depth}, ${installation}`;

  return (
    <SwipeableRow
      record={device}
      label={verdict ? `${description}, ${t(`fit.verdict.${verdict}`)}` : description}
      isChecked={isSelected}
      {...handlers}
    >
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size="large"
          color={isSelected ? colors.accent : colors.mutedText}
        />
      )}
      <View style={styles.texts}>
        <AppText>
          <HighlightedText text={device.vendor} />{' '}
          <Emphasis>
            <HighlightedText text={device.model} />
          </Emphasis>
          {` – ${joinLengthUnits(depth)}`}
        </AppText>
        <AppText variant="caption" isMuted numberOfLines={2}>
          {installation}
        </AppText>
      </View>
      {verdict && <VerdictChip verdict={verdict} />}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
