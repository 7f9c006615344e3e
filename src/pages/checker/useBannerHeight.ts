import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { BANNER_HEIGHT } from '../../lib/theme/tokens';

/** Tracks the height of the sticky banner, which exceeds BANNER_HEIGHT at large font sizes. */
export function useBannerHeight(): {
  bannerHeight: number;
  measureBanner(event: LayoutChangeEvent): void;
} {
  const [bannerHeight, setBannerHeight] = useState(BANNER_HEIGHT);
  return {
    bannerHeight,
    measureBanner: event =>
      setBannerHeight(Math.max(event.nativeEvent.layout.height, BANNER_HEIGHT)),
  };
}
