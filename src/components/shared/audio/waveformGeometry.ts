import range from 'lodash/range';

import type { AnnotationKind, Category, Waveform } from '@/src/data/api';

export type TimeWindow = { startSec: number; durationSec: number };
export type Pagination = { pageStartsSec: number[]; windowSec: number };

/** About two beats, two breaths or a few gurgles. */
const TARGET_WINDOWS_SEC: Record<Category, number> = {
  cardiac: 1.8,
  bruit: 1.8,
  pulmonary: 7,
  bowel: 10,
};

/** The annotations that can start a cycle, in order of preference. */
const CYCLE_KINDS: Record<Category, AnnotationKind[]> = {
  cardiac: ['s1'],
  bruit: ['s1', 'bruit'],
  pulmonary: ['inspiration'],
  bowel: [],
};

/** The part of a window that precedes its first cycle. */
const LEAD_FRACTION = 0.06;
/** The peak, out of 255, below which a clip is not scaled up further, so that quiet looks quiet. */
const MIN_FULL_SCALE_PEAK = 24;
/** Peaks above this quantile are clipped, so that one knock does not flatten a recording. */
const FULL_SCALE_QUANTILE = 0.998;

const fullScalePeaks = new WeakMap<number[], number>();

function getFullScalePeak(peaks: number[]): number {
  const fullScalePeak =
    fullScalePeaks.get(peaks) ??
    Math.max(
      MIN_FULL_SCALE_PEAK,
      Uint8Array.from(peaks).sort()[Math.floor(peaks.length * FULL_SCALE_QUANTILE)] ?? 0,
    );
  fullScalePeaks.set(peaks, fullScalePeak);
  return fullScalePeak;
}

/** Splits a clip into pages of equal scale, each starting just before a beat or breath if it can. */
export function paginateWaveform(
  { annotations, durationMs }: Waveform,
  category: Category,
  zoomOut: number = 1,
): Pagination {
  const durationSec = durationMs / 1000;
  const targetSec = Math.min(TARGET_WINDOWS_SEC[category] * zoomOut, durationSec);
  const onsetsSec =
    CYCLE_KINDS[category]
      .map((kind) =>
        annotations.filter((item) => item.kind === kind).map((item) => item.startMs / 1000),
      )
      .find((onsets) => onsets.length > 2) ?? [];
  if (onsetsSec.length === 0)
    return { pageStartsSec: range(0, durationSec, targetSec), windowSec: targetSec };

  const cyclesSec = onsetsSec
    .slice(1)
    .map((onset, index) => onset - onsetsSec[index])
    .sort((a, b) => a - b);
  const medianCycleSec = cyclesSec[Math.floor(cyclesSec.length / 2)];
  const windowSec =
    (Math.max(1, Math.round(targetSec / medianCycleSec)) * medianCycleSec) /
    (1 - LEAD_FRACTION / 2);
  const leadSec = windowSec * LEAD_FRACTION;

  const pageStartsSec: number[] = [];
  let startSec = Math.min(0, onsetsSec[0] - leadSec);
  while (startSec < durationSec - leadSec) {
    pageStartsSec.push(startSec);
    const [earliestSec, endSec] = [startSec + windowSec / 3, startSec + windowSec];
    const alignedStarts = onsetsSec
      .map((onset) => onset - leadSec)
      .filter((start) => start > earliestSec && start <= endSec);
    startSec = alignedStarts.at(-1) ?? endSec;
  }
  return { pageStartsSec, windowSec };
}

/** Returns the loudest peak, from 0 to 1, in each of `barCount` equal parts of `timeWindow`. */
export function computeBarLevels(
  { peaks, peaksPerSec }: Waveform,
  timeWindow: TimeWindow,
  barCount: number,
): number[] {
  const fullScalePeak = getFullScalePeak(peaks);
  const peaksPerBar = (timeWindow.durationSec * peaksPerSec) / barCount;
  return range(barCount).map((barIndex) => {
    const start = timeWindow.startSec * peaksPerSec + barIndex * peaksPerBar;
    const barPeaks = peaks.slice(
      Math.max(0, Math.floor(start)),
      Math.max(0, Math.ceil(start + peaksPerBar)),
    );
    return Math.min(1, Math.max(0, ...barPeaks) / fullScalePeak);
  });
}
