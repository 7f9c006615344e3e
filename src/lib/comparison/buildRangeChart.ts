import { getOkRailRange, getRailPositionMm, type OkRailRange } from '../fit/railConstraints';
import type { RackSide } from '../fit/schemas';
import type { LengthRange } from '../length/lengthRange';
import type { Comparison, ComparisonEntry } from './compareDevices';

const TICK_STEPS_MM = [10, 20, 50, 100, 200];
const LARGEST_TICK_STEP_MM = 500;
const MAX_TICK_INTERVAL_COUNT = 3;
const MIN_AXIS_PADDING_MM = 20;

export interface RangeChart {
  rail: RackSide;
  /** `range` is null when no position of `rail` is OK with the other rail unchanged. */
  rows: { entry: ComparisonEntry; range: LengthRange | null }[];
  commonRange: OkRailRange | null;
  positionMm: number;
  axis: LengthRange;
  ticksMm: number[];
}

/**
 * The axis includes the rail position and part of every range. It does not include every range
 * whole: a shallow device is OK across most of the rack and would compress the others.
 */
function getFocusRange(ranges: LengthRange[], positionMm: number): LengthRange {
  const pointsMm = [positionMm];
  if (ranges.length > 0) {
    pointsMm.push(Math.max(...ranges.map(range => range.minMm)));
    pointsMm.push(Math.min(...ranges.map(range => range.maxMm)));
  }
  const minMm = Math.min(...pointsMm);
  const maxMm = Math.max(...pointsMm);
  const paddingMm = MIN_AXIS_PADDING_MM + (maxMm - minMm) / 2;
  return { minMm: minMm - paddingMm, maxMm: maxMm + paddingMm };
}

/** The rail that most of the devices are mounted on. */
export function getDefaultChartRail({ entries }: Comparison): RackSide {
  const reversedCount = entries.filter(entry => entry.input.isReversed).length;
  return reversedCount > entries.length / 2 ? 'rear' : 'front';
}

export function buildRangeChart({ rack, entries }: Comparison, rail: RackSide): RangeChart {
  const inputs = entries.map(entry => entry.input);
  const rows = entries.map(entry => ({ entry, range: getOkRailRange([entry.input], rail) }));
  const ranges = rows.flatMap(row => row.range ?? []);
  const positionMm = getRailPositionMm(rack, rail);

  const focus = getFocusRange(ranges, positionMm);
  const focusMinMm = Math.max(focus.minMm, 0);
  const focusMaxMm = Math.min(focus.maxMm, rack.rackDepthMm);
  const stepMm =
    TICK_STEPS_MM.find(step => step * MAX_TICK_INTERVAL_COUNT >= focusMaxMm - focusMinMm) ??
    LARGEST_TICK_STEP_MM;
  const axis = {
    minMm: Math.floor(focusMinMm / stepMm) * stepMm,
    maxMm: Math.ceil(focusMaxMm / stepMm) * stepMm,
  };
  const tickCount = (axis.maxMm - axis.minMm) / stepMm + 1;

  return {
    rail,
    rows,
    commonRange: getOkRailRange(inputs, rail),
    positionMm,
    axis,
    ticksMm: Array.from({ length: tickCount }, (_, index) => axis.minMm + index * stepMm),
  };
}
