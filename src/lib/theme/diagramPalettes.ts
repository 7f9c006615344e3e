import type { CableKind } from '../fit/schemas';
import type { Verdict } from '../fit/verdict';
import { darkColors, lightColors, panelColors } from './colors';

/** The three faces of a box that the oblique projection shows. */
export interface BoxColors {
  side: string;
  /** Makes the side a vertical gradient from `side` to this color. */
  sideBottom?: string;
  top: string;
  end: string;
}

/** Every color is "#RRGGBB". */
export interface DiagramPalette {
  background: string;
  wall: string;
  floor: string;
  frame: string;
  door: string;
  nearRail: string;
  farRail: string;
  device: BoxColors;
  deviceDetail: string;
  onDevice: string;
  protrusion: BoxColors;
  mounting: string;
  dimension: string;
  label: string;
  mutedLabel: string;
  accent: string;
  zone: Record<Verdict, string>;
  onZone: Record<Verdict, string>;
  cable: Record<CableKind, string>;
}

export const panelPalette: DiagramPalette = {
  background: panelColors.background,
  wall: '#14213A',
  floor: '#1A2A47',
  frame: '#3B4F73',
  door: '#5B719B',
  nearRail: '#9DB0D0',
  farRail: '#475C84',
  device: { side: '#DCE4F1', sideBottom: '#B4C1D8', top: '#F1F5FB', end: '#8797B5' },
  deviceDetail: '#B4C1D8',
  onDevice: '#1F2E4B',
  protrusion: { side: '#6C7FA3', top: '#93A4C4', end: '#5E7196' },
  mounting: '#7589B0',
  dimension: '#7F93B8',
  label: panelColors.text,
  mutedLabel: panelColors.mutedText,
  accent: panelColors.accent,
  zone: panelColors.verdict,
  onZone: { OK: panelColors.onVerdict, Caution: panelColors.onVerdict, NG: panelColors.onVerdict },
  cable: darkColors.cable,
};

export const reportPalette: DiagramPalette = {
  background: lightColors.surface,
  wall: '#F3F6FB',
  floor: '#E6ECF5',
  frame: '#B3BFD4',
  door: '#6A7B9A',
  nearRail: '#46587A',
  farRail: '#B3BFD4',
  device: { side: '#33456A', sideBottom: '#1F2E4B', top: '#566A92', end: '#16223A' },
  deviceDetail: '#33456A',
  onDevice: '#F1F5FB',
  protrusion: { side: '#7C8DAD', top: '#A5B3CC', end: '#6A7B9A' },
  mounting: '#8C9CBA',
  dimension: '#6A7B9A',
  label: '#33415C',
  mutedLabel: lightColors.mutedText,
  accent: lightColors.accent,
  zone: { ...lightColors.verdict, Caution: '#D98A00' },
  onZone: { OK: lightColors.surface, Caution: lightColors.text, NG: lightColors.surface },
  cable: lightColors.cable,
};
