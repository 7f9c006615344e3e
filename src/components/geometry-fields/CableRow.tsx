import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCableRackSide } from '../../lib/fit/cableSides';
import { CABLE_KINDS } from '../../lib/fit/schemas';
import type { CableFormValues } from '../../lib/forms/formValues';
import { getCableFieldName } from '../../lib/forms/readGeometry';
import { useTheme } from '../../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';
import { Field, FieldBox } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';
import { Touchable } from '../Touchable';
import { CablePresetChips } from './CablePresetChips';
import { LengthFieldRow } from './LengthFieldRow';

interface CableRowProps {
  cable: CableFormValues;
  index: number;
  isReversed: boolean;
  onChange(changes: Partial<CableFormValues>): void;
  onRemove(): void;
}

export function CableRow({
  cable,
  index,
  isReversed,
  onChange,
  onRemove,
}: CableRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const number = index + 1;
  const sideLabel = t(`fit.side.${getCableRackSide(cable, isReversed)}`);
  const isBlank = cable.connectorLengthMm === '' && cable.bendRadiusMm === '';

  return (
    <View role="group" aria-label={t('geometry.cable', { number })} style={styles.row}>
      <View style={styles.kindRow}>
        <View style={styles.kindSelector}>
          <SegmentedControl
            label={t('geometry.cableKind')}
            options={CABLE_KINDS}
            value={cable.kind}
            getOptionLabel={kind => t(`fit.cableKind.${kind}`)}
            onChange={kind => onChange({ kind })}
          />
        </View>
        <IconButton
          icon="trash-can-outline"
          label={t('geometry.removeCable', { number })}
          onPress={onRemove}
        />
      </View>

      <LengthFieldRow
        fields={[
          { name: getCableFieldName(index, 'connectorLengthMm') },
          { name: getCableFieldName(index, 'bendRadiusMm') },
        ]}
      >
        <Field label={t('geometry.rackSide')}>
          <Touchable
            label={`${t('geometry.rackSide')}: ${sideLabel}`}
            accessibilityHint={t('geometry.swapSide')}
            onPress={() => onChange({ isSideSwapped: !cable.isSideSwapped })}
          >
            <FieldBox style={styles.sideBox}>
              <View style={[styles.swatch, { backgroundColor: colors.cable[cable.kind] }]} />
              <AppText weight="semibold" style={styles.sideLabel}>
                {sideLabel}
              </AppText>
              <Icon name="swap-horizontal" size="small" color={colors.accent} />
            </FieldBox>
          </Touchable>
        </Field>
      </LengthFieldRow>

      {isBlank && <CablePresetChips kind={cable.kind} onSelect={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
  kindRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  kindSelector: { flex: 1 },
  sideBox: { boxSizing: 'content-box', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  swatch: {
    width: spacing.xs,
    height: spacing.lg,
    marginRight: spacing.xs,
    borderRadius: radii.pill,
  },
  sideLabel: { flex: 1 },
});
