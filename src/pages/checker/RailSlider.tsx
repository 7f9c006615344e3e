import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/RangeBar';
import type { RackSide } from '../../lib/fit/schemas';
import { formatLength } from '../../lib/length/formatLength';
import { clampValue } from '../../lib/length/lengthRange';
import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';
import { useTheme } from '../../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../lib/theme/tokens';
import { getSliderModel } from './getSliderModel';
import { useMoveRail } from './useMoveRail';

const THUMB_SIZE = 24;
/** From the slider's edge to the center of the thumb at either end. Android's SeekBar is padded. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

export function RailSlider({ rail }: { rail: RackSide }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { revision } = useChecker();
  const moveRail = useMoveRail(rail);
  const input = useCheckerSelector(state => state.check?.input);
  const { isEnabled, positionMm, track, travel, okRange } = getSliderModel(input, rail);

  // `value` is frozen during a drag: Android drops updates to it, and on iOS they shake the thumb.
  const [dragStartMm, setDragStartMm] = useState<number | null>(null);
  // iOS can drag past upperLimit. Remounting returns the thumb to the clamped position.
  const [overshootCount, setOvershootCount] = useState(0);

  function moveToSliderValue(value: number): void {
    moveRail(clampValue(Math.round(value), travel.minMm, travel.maxMm));
  }

  function finishDrag(value: number): void {
    setDragStartMm(null);
    if (Math.round(value) > travel.maxMm) setOvershootCount(count => count + 1);
  }

  return (
    <View style={styles.container}>
      <View style={styles.okTrack}>
        {okRange && (
          <RangeBar
            range={okRange}
            axis={track}
            style={[styles.okBar, { backgroundColor: colors.verdict.OK }]}
          />
        )}
      </View>
      <Slider
        // iOS clamps a new value to the previous range, so a change of both needs a new instance.
        key={`${track.maxMm}-${revision}-${overshootCount}`}
        accessibilityLabel={t('checker.railSlider', { rail: t(`fields.label.${rail}RailMm`) })}
        accessibilityValue={{ text: t('common.lengthMm', { length: formatLength(positionMm) }) }}
        aria-valuemin={track.minMm}
        aria-valuemax={track.maxMm}
        aria-valuenow={Math.round(positionMm)}
        aria-disabled={!isEnabled}
        disabled={!isEnabled}
        step={1}
        minimumValue={track.minMm}
        maximumValue={track.maxMm}
        upperLimit={travel.maxMm}
        value={dragStartMm ?? positionMm}
        onSlidingStart={() => setDragStartMm(current => current ?? positionMm)}
        onValueChange={moveToSliderValue}
        onSlidingComplete={finishDrag}
        thumbSize={THUMB_SIZE}
        thumbTintColor={isEnabled ? colors.accent : colors.disabledText}
        minimumTrackTintColor={colors.border}
        maximumTrackTintColor={colors.border}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: spacing.sm },
  slider: { height: MIN_TOUCH_SIZE },
  okTrack: {
    position: 'absolute',
    left: TRACK_INSET,
    right: TRACK_INSET,
    bottom: spacing.xs,
    height: spacing.xs,
  },
  okBar: { borderRadius: radii.pill },
});
