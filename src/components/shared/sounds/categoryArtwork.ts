import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { Category } from '@/src/data/api';

/** A bell curve. `center` and `spread` are in bars, and `level` is from 0 to 1. */
type Pulse = [center: number, spread: number, level: number];

const BAR_COUNT = 40;

function drawPulses(...pulses: Pulse[]): number[] {
  return range(BAR_COUNT).map((index) =>
    Math.min(
      1,
      sumBy(
        pulses,
        ([center, spread, level]) => level * Math.exp(-(((index - center) / spread) ** 2)),
      ),
    ),
  );
}

/** The bar levels of each tile's stylized waveform. */
export const categoryArtwork: Record<Category, number[]> = {
  cardiac: drawPulses([2, 1.1, 1], [9, 0.9, 0.65], [22, 1.1, 1], [29, 0.9, 0.65]),
  pulmonary: drawPulses([5, 3.4, 0.95], [11.5, 3, 0.45], [25, 3.4, 0.95], [31.5, 3, 0.45]),
  bowel: drawPulses([4, 1.4, 0.85], [9, 1, 0.5], [23, 3, 0.9], [34, 1, 0.45]),
  bruit: drawPulses(
    [3, 1.6, 0.8],
    [6, 2.4, 0.45],
    [16, 1.6, 0.8],
    [19, 2.4, 0.45],
    [29, 1.6, 0.8],
    [32, 2.4, 0.45],
  ),
};
