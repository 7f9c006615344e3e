import type { CableKind } from '../fit/schemas';
import type { Verdict } from '../fit/verdict';

export interface ThemeColors {
  background: string;
  surface: string;
  field: string;
  border: string;
  panelBorder: string;
  text: string;
  mutedText: string;
  disabledText: string;
  accent: string;
  accentContainer: string;
  onAccent: string;
  scrim: string;
  shadow: string;
  verdict: Record<Verdict, string>;
  verdictContainer: Record<Verdict, string>;
  cable: Record<CableKind, string>;
}

export const lightColors: ThemeColors = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  field: '#F3F5F9',
  border: '#DCE2EC',
  panelBorder: '#0E1726',
  text: '#0E1726',
  mutedText: '#55637D',
  disabledText: '#8C98AE',
  accent: '#1F5EEB',
  accentContainer: '#E6EEFF',
  onAccent: '#FFFFFF',
  scrim: '#070C1699',
  shadow: '#0E172640',
  verdict: { OK: '#0B7A50', Caution: '#8A5300', NG: '#C62828' },
  verdictContainer: { OK: '#DDF5EA', Caution: '#FFF0CC', NG: '#FDE5E5' },
  cable: { power: '#1F2E4B', fiber: '#0891B2', dac: '#7C4DDB', aoc: '#C040B8', lan: '#1F5EEB' },
};

export const darkColors: ThemeColors = {
  background: '#070C16',
  surface: '#121B2C',
  field: '#1B263B',
  border: '#27344D',
  panelBorder: '#27344D',
  text: '#EDF2FA',
  mutedText: '#9AA9C4',
  disabledText: '#5E6E8C',
  accent: '#7BA7FF',
  accentContainer: '#182A50',
  onAccent: '#070C16',
  scrim: '#000000B3',
  shadow: '#00000080',
  verdict: { OK: '#34D399', Caution: '#FBBF24', NG: '#F87171' },
  verdictContainer: { OK: '#0F3329', Caution: '#3A2D0B', NG: '#401A1E' },
  cable: { power: '#E8EEF8', fiber: '#38D5F5', dac: '#B79CFF', aoc: '#F5A8F0', lan: '#7BA7FF' },
};

/** The result panel is dark in both themes. */
export const panelColors = {
  background: '#0E1726',
  track: '#1A2A47',
  border: darkColors.border,
  text: '#C9D5EA',
  mutedText: darkColors.mutedText,
  accent: darkColors.accent,
  verdict: darkColors.verdict,
  onVerdict: '#0E1726',
};
