import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRackSide } from '../../lib/fit/cableSides';
import { describeMountingType } from '../../lib/fit/describeFit';
import { MOUNTING_TYPES } from '../../lib/fit/schemas';
import type { GeometryFormValues } from '../../lib/forms/formValues';
import { useFormSelector } from '../../lib/forms/useFormSelector';
import { useTheme } from '../../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../lib/theme/tokens';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { SegmentedControl } from '../SegmentedControl';
import { Touchable } from '../Touchable';
import { LengthFieldRow } from './LengthFieldRow';
import { OrientationSwitch } from './OrientationSwitch';

const RAIL_KIT_FIELDS = [
  { name: 'minSpacingMm' },
  { name: 'maxSpacingMm' },
  { name: 'kitDepthMm' },
];

interface MountingFieldsProps {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

export function MountingFields({ isExpanded, onExpandedChange }: MountingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const form = useForm<GeometryFormValues>();
  const mountingType = useFormSelector(form, values => values.mountingType);
  const isReversed = useFormSelector(form, values => values.isReversed);
  const hasError = useFormSelector(form, (_, errors) =>
    RAIL_KIT_FIELDS.some(({ name }) => name in errors),
  );

  // A field that blocks the verdict must not be hidden.
  useEffect(() => {
    if (hasError) onExpandedChange(true);
  }, [hasError, onExpandedChange]);

  const label = t('fields.label.mounting');
  const typeLabel = describeMountingType(mountingType, isReversed, t);
  const summary = isReversed ? `${typeLabel} · ${t('fit.mounting.reversed')}` : typeLabel;

  return (
    <View style={styles.section}>
      <Divider />
      <Touchable
        label={`${label}: ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded || hasError)}
        style={styles.row}
      >
        <AppText>{label}</AppText>
        <AppText variant="caption" isMuted style={styles.summary}>
          {isExpanded ? '' : summary}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.mutedText} />
      </Touchable>

      {isExpanded && (
        <View style={styles.fields}>
          <SegmentedControl
            label={label}
            options={MOUNTING_TYPES}
            value={mountingType}
            getOptionLabel={type => describeMountingType(type, isReversed, t)}
            onChange={type => form.change('mountingType', type)}
          />
          {mountingType === 'railKit' && <LengthFieldRow fields={RAIL_KIT_FIELDS} />}
          <AppText variant="caption" isMuted>
            {t(`geometry.mountingHint.${mountingType}`, {
              rail: t(`geometry.rail.${getRackSide('face', isReversed)}`),
            })}
          </AppText>
          <OrientationSwitch
            isReversed={isReversed}
            onChange={value => form.change('isReversed', value)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.chip,
  },
  summary: { flex: 1, textAlign: 'right' },
  fields: { gap: spacing.sm, paddingBottom: spacing.sm },
});
