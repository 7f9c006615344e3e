export type Verdict = 'OK' | 'Caution' | 'NG';

export const VERDICT_SEVERITY: Record<Verdict, number> = { OK: 0, Caution: 1, NG: 2 };

export function getWorseVerdict(first: Verdict, second: Verdict): Verdict {
  return VERDICT_SEVERITY[second] > VERDICT_SEVERITY[first] ? second : first;
}
