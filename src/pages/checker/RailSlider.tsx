import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/RangeBar';
import type { RackSide } from '../../lib/fit/schemas';
import { formatLength } from '../../lib/length/formatLength';
import { getAxisFraction } from '../../lib/length/lengthRange';
import { useChecker, useCheckerSelector } from '../../lib/state/CheckerProvider';
import { useTheme } from '../../lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../lib/theme/tokens';
import { getSliderModel } from './getSliderModel';
import { TrackTouchGuard } from './TrackTouchGuard';
import { useRailActions } from './useRailActions';
import { useSliderDrag } from './useSliderDrag';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 24;
/** From the slider's edge to the center of the thumb at either end. Android's SeekBar is padded. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

export function RailSlider({ rail }: { rail: RackSide }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { revision } = useChecker();
  const { moveRail, stepRail } = useRailActions(rail);
  const input = useCheckerSelector(state => state.check?.input);
  const model = getSliderModel(input, rail);
  const { isEnabled, positionMm, track, travel, okRange } = model;
  const drag = useSliderDrag(model, moveRail);

  // The wrapper is the accessibility element, because VoiceOver reads the native slider as an
  // unnamed percentage.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('checker.railSlider', { rail: t(`fields.label.${rail}RailMm`) })}
      aria-valuemin={track.minMm}
      aria-valuemax={track.maxMm}
      aria-valuenow={Math.round(positionMm)}
      aria-valuetext={t('common.lengthMm', { length: formatLength(positionMm) })}
      aria-disabled={!isEnabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        stepRail(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.container}
    >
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
        key={`${track.maxMm}-${revision}-${drag.overshootCount}`}
        aria-hidden
        importantForAccessibility="no"
        disabled={!isEnabled}
        step={1}
        minimumValue={track.minMm}
        maximumValue={track.maxMm}
        upperLimit={travel.maxMm}
        value={drag.sliderValue}
        onSlidingStart={drag.startDrag}
        onValueChange={drag.updateDrag}
        onSlidingComplete={drag.finishDrag}
        thumbSize={THUMB_SIZE}
        thumbTintColor={isEnabled ? colors.accent : colors.disabledText}
        minimumTrackTintColor={colors.border}
        maximumTrackTintColor={colors.border}
        style={styles.slider}
      />
      {Platform.OS === 'ios' && (
        <TrackTouchGuard thumbFraction={getAxisFraction(positionMm, track)} />
      )}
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
