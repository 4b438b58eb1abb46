import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Category, Waveform } from '@/src/data/api';

import { type Pagination, paginateWaveform, type TimeWindow } from './waveformGeometry';

const EMPTY_PAGINATION: Pagination = { pageStartsSec: [0], windowSec: 1 };

/** Returns the page of `waveform` that contains `position`. Renders once per page, not per frame. */
export function useWaveformWindow(
  waveform: Waveform | undefined,
  category: Category,
  position: SharedValue<number> | undefined,
  zoomOut?: number,
): TimeWindow {
  const { pageStartsSec, windowSec } = waveform
    ? paginateWaveform(waveform, category, zoomOut)
    : EMPTY_PAGINATION;
  const [pageIndex, setPageIndex] = useState(0);
  useAnimatedReaction(
    () => {
      const positionSec = position?.get() ?? 0;
      return pageStartsSec.filter((startSec) => startSec <= positionSec).length - 1;
    },
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );
  return { startSec: pageStartsSec[pageIndex] ?? 0, durationSec: windowSec };
}
