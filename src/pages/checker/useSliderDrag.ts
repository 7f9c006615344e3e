import { useState } from 'react';

import { clampValue } from '../../lib/length/lengthRange';
import type { SliderModel } from './getSliderModel';

interface SliderDrag {
  /** Frozen during a drag: Android drops updates to `value`, and on iOS they shake the thumb. */
  sliderValue: number;
  /** Counts drags that ended past upperLimit, which iOS allows. The slider must then remount. */
  overshootCount: number;
  startDrag(): void;
  updateDrag(value: number): void;
  finishDrag(value: number): void;
}

export function useSliderDrag(
  { positionMm, travel }: SliderModel,
  moveRail: (positionMm: number) => void,
): SliderDrag {
  const [frozenValue, setFrozenValue] = useState<number | null>(null);
  const [overshootCount, setOvershootCount] = useState(0);
  const freezeValue = (): void => setFrozenValue(current => current ?? positionMm);

  return {
    sliderValue: frozenValue ?? positionMm,
    overshootCount,
    startDrag: freezeValue,
    updateDrag(value) {
      // iOS can send a complete event in the middle of a drag.
      freezeValue();
      moveRail(clampValue(Math.round(value), travel.minMm, travel.maxMm));
    },
    finishDrag(value) {
      setFrozenValue(null);
      if (Math.round(value) > travel.maxMm) setOvershootCount(count => count + 1);
    },
  };
}
