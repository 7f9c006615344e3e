import type { CableKind } from './schemas';

export interface CablePreset {
  name: string;
  /** Includes the transceiver and the boot. */
  connectorLengthMm: number;
  bendRadiusMm: number;
}

/** Rounded up from second-hand datasheet figures, so the form tells users to check their own. */
export const CABLE_PRESETS: Record<CableKind, CablePreset[]> = {
  power: [
    { name: 'C13', connectorLengthMm: 50, bendRadiusMm: 45 },
    { name: 'C19', connectorLengthMm: 60, bendRadiusMm: 50 },
  ],
  fiber: [{ name: 'LC', connectorLengthMm: 60, bendRadiusMm: 30 }],
  dac: [
    { name: 'SFP', connectorLengthMm: 40, bendRadiusMm: 30 },
    { name: 'QSFP', connectorLengthMm: 40, bendRadiusMm: 55 },
  ],
  aoc: [{ name: 'QSFP', connectorLengthMm: 50, bendRadiusMm: 30 }],
  lan: [{ name: 'Cat6A', connectorLengthMm: 50, bendRadiusMm: 30 }],
};
