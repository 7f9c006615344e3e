import { computeFit, type CheckResult } from '../fit/computeFit';
import { getRailConstraints } from '../fit/railConstraints';
import type { CheckInput, Rack } from '../fit/schemas';
import {
  getRequiredDepthMm,
  suggestRailPositions,
  type RailSuggestion,
} from '../fit/suggestRailPositions';
import { getWorseVerdict, VERDICT_SEVERITY, type Verdict } from '../fit/verdict';
import { createCheckInput, type Device } from '../records/device';

export const MAX_COMPARISON_DEVICE_COUNT = 50;

export interface ComparisonEntry {
  device: Device;
  input: CheckInput;
  result: CheckResult;
}

export interface Comparison {
  rack: Rack;
  /** Worst verdict first, then least clearance first. The indexes in `suggestion` refer to it. */
  entries: ComparisonEntry[];
  overall: Verdict;
  okCount: number;
  suggestion: RailSuggestion;
}

function getLeastClearanceMm({ result }: ComparisonEntry): number {
  return Math.min(result.frontClearanceMm, result.rearClearanceMm);
}

function compareWorstFirst(first: ComparisonEntry, second: ComparisonEntry): number {
  return (
    VERDICT_SEVERITY[second.result.overall] - VERDICT_SEVERITY[first.result.overall] ||
    getLeastClearanceMm(first) - getLeastClearanceMm(second)
  );
}

/** Checks one or more `devices` on the same rails. */
export function compareDevices(rack: Rack, devices: Device[]): Comparison {
  const entries = devices
    .map(device => {
      const input = createCheckInput(rack, device);
      return { device, input, result: computeFit(input) };
    })
    .sort(compareWorstFirst);
  const inputs = entries.map(entry => entry.input);
  const verdicts = entries.map(entry => entry.result.overall);

  return {
    rack,
    entries,
    overall: verdicts.reduce(getWorseVerdict, 'OK'),
    okCount: verdicts.filter(verdict => verdict === 'OK').length,
    suggestion: suggestRailPositions(rack, inputs),
  };
}

/** Returns a minimal subset of the entries that needs the same usable depth as all of them. */
export function findDepthLimitingEntries({ rack, entries }: Comparison): ComparisonEntry[] {
  const getSubsetDepthMm = (subset: ComparisonEntry[]): number =>
    getRequiredDepthMm(
      rack,
      subset.map(entry => getRailConstraints(entry.input)),
    );
  const requiredDepthMm = getSubsetDepthMm(entries);

  let limitingEntries = entries;
  for (const candidate of [...entries].reverse()) {
    const otherEntries = limitingEntries.filter(entry => entry !== candidate);
    if (otherEntries.length > 0 && getSubsetDepthMm(otherEntries) === requiredDepthMm) {
      limitingEntries = otherEntries;
    }
  }
  return limitingEntries;
}
