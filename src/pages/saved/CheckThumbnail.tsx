import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeBar } from '../../components/RangeBar';
import type { SavedCheck } from '../../lib/records/savedCheck';
import { panelColors } from '../../lib/theme/colors';
import { radii, spacing } from '../../lib/theme/tokens';

/** A miniature of the diagram. It is made of views, because a canvas per list row is too costly. */
export function CheckThumbnail({ check: { input, result } }: { check: SavedCheck }): ReactNode {
  const { rackDepthMm, frontRailMm, rearRailMm, deviceDepthMm } = input;
  const axis = { minMm: 0, maxMm: rackDepthMm };
  const deviceStartMm = input.isReversed ? rearRailMm - deviceDepthMm : frontRailMm;

  return (
    <View style={styles.thumbnail}>
      <View style={[styles.zone, { backgroundColor: panelColors.verdict[result.frontState] }]} />
      <View style={styles.rack}>
        <RangeBar
          axis={axis}
          range={{ minMm: frontRailMm, maxMm: rearRailMm }}
          style={styles.rails}
        />
        <RangeBar
          axis={axis}
          range={{ minMm: deviceStartMm, maxMm: deviceStartMm + deviceDepthMm }}
          style={styles.device}
        />
      </View>
      <View style={[styles.zone, { backgroundColor: panelColors.verdict[result.rearState] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flexDirection: 'row',
    width: 64,
    height: 56,
    paddingHorizontal: 6,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: panelColors.border,
    borderRadius: radii.field,
    backgroundColor: panelColors.background,
  },
  zone: { width: 7, borderRadius: 2 },
  rack: {
    flex: 1,
    marginHorizontal: 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: panelColors.border,
  },
  rails: { borderLeftWidth: 1.5, borderRightWidth: 1.5, borderColor: panelColors.mutedText },
  device: { top: 10, bottom: 10, borderRadius: 2, backgroundColor: panelColors.text },
});
