import { darkColors } from './colors';

export const APP_ICON_VIEW_BOX_SIZE = 48;
const BACKGROUND_COLOR = '#16233B';

/** The shapes of assets/app-icon.svg, in view box units. */
export const APP_ICON_SHAPES = [
  { x: 0, y: 0, width: 48, height: 48, radius: 11, color: BACKGROUND_COLOR },
  { x: 8.5, y: 9.5, width: 3, height: 29, radius: 1.5, color: darkColors.accent },
  { x: 36.5, y: 9.5, width: 3, height: 29, radius: 1.5, color: darkColors.accent },
  { x: 14, y: 15, width: 15, height: 8, radius: 1.8, color: darkColors.text },
  { x: 14, y: 25, width: 15, height: 8, radius: 1.8, color: darkColors.text },
  { x: 16.3, y: 17.8, width: 2.4, height: 2.4, radius: 1.2, color: BACKGROUND_COLOR },
  { x: 16.3, y: 27.8, width: 2.4, height: 2.4, radius: 1.2, color: BACKGROUND_COLOR },
  { x: 31, y: 15, width: 3.6, height: 18, radius: 1.4, color: darkColors.verdict.OK },
];
