import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 380;
const LARGE_FONT_SCALE = 1.25;

interface LayoutClass {
  isNarrow: boolean;
  /** True when the system font size is too large for controls to share a row. */
  hasLargeText: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width < NARROW_WINDOW_WIDTH, hasLargeText: fontScale > LARGE_FONT_SCALE };
}
