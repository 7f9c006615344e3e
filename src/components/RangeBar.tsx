import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getAxisFraction, type LengthRange } from '../lib/length/lengthRange';

/** Keeps a range of a single position visible. */
const OVERHANG = 1.5;

interface RangeBarProps {
  range: LengthRange;
  /** The range that the parent's width stands for. */
  axis: LengthRange;
  style: StyleProp<ViewStyle>;
}

/** Fills the part of its parent that `range` covers. */
export function RangeBar({ range, axis, style }: RangeBarProps): ReactNode {
  const leftPercent = 100 * getAxisFraction(range.minMm, axis);
  const rightPercent = 100 - 100 * getAxisFraction(range.maxMm, axis);
  return (
    <View style={[styles.bar, style, { left: `${leftPercent}%`, right: `${rightPercent}%` }]} />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, bottom: 0, marginHorizontal: -OVERHANG },
});
