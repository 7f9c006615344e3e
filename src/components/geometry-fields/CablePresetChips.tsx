import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CABLE_PRESETS } from '../../lib/fit/cablePresets';
import type { CableKind } from '../../lib/fit/schemas';
import type { CableFormValues } from '../../lib/forms/formValues';
import { formatLength } from '../../lib/length/formatLength';
import { spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface CablePresetChipsProps {
  kind: CableKind;
  onSelect(lengths: Pick<CableFormValues, 'connectorLengthMm' | 'bendRadiusMm'>): void;
}

export function CablePresetChips({ kind, onSelect }: CablePresetChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="label" isMuted>
        {t('geometry.presetHint')}
      </AppText>
      <View style={styles.chips}>
        {CABLE_PRESETS[kind].map(preset => {
          const connectorLengthMm = formatLength(preset.connectorLengthMm);
          const bendRadiusMm = formatLength(preset.bendRadiusMm);
          return (
            <Chip
              key={preset.name}
              label={`${preset.name} ${connectorLengthMm} + ${bendRadiusMm}`}
              onPress={() => onSelect({ connectorLengthMm, bendRadiusMm })}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
