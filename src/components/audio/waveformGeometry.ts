import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Annotation, AnnotationKind, Category, Waveform } from '@/src/data/api';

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

export type LabelBox = { annotation: Annotation; left: number; width: number };

const LABEL_CHARACTER_WIDTH = 6.8;
const LABEL_PADDING = 8;

/**
 * Centers a box over each annotation that is mostly inside `timeWindow`, then moves boxes apart where
 * they would overlap. If they exceed `width` in total, repeats of a label are dropped.
 */
export function layOutLabels(
  annotations: Annotation[],
  timeWindow: TimeWindow,
  width: number,
): LabelBox[] {
  const toX = (timeMs: number): number =>
    ((timeMs / 1000 - timeWindow.startSec) / timeWindow.durationSec) * width;
  const centered = annotations
    .flatMap((annotation) => {
      const [startX, endX] = [toX(annotation.startMs), toX(annotation.endMs)];
      const [visibleStartX, visibleEndX] = [Math.max(0, startX), Math.min(width, endX)];
      const boxWidth = annotation.label.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING;
      const isVisible = visibleEndX - visibleStartX >= Math.min(endX - startX, boxWidth) * 0.9;
      return isVisible
        ? [{ annotation, left: (visibleStartX + visibleEndX - boxWidth) / 2, width: boxWidth }]
        : [];
    })
    .sort((a, b) => a.left + a.width / 2 - (b.left + b.width / 2));

  const boxes =
    sumBy(centered, 'width') <= width ? centered : uniqBy(centered, (box) => box.annotation.label);
  const pushedRight = boxes.map((box) => box.left);
  const pushedLeft = [...pushedRight];
  for (let index = 1; index < boxes.length; index++) {
    pushedRight[index] = Math.max(
      pushedRight[index],
      pushedRight[index - 1] + boxes[index - 1].width,
    );
    const reverseIndex = boxes.length - 1 - index;
    pushedLeft[reverseIndex] = Math.min(
      pushedLeft[reverseIndex],
      pushedLeft[reverseIndex + 1] - boxes[reverseIndex].width,
    );
  }
  // Both layouts are free of overlaps, so their mean is too. The clamp leaves room for the others.
  return boxes.map((box, index) => ({
    ...box,
    left: clamp(
      (pushedRight[index] + pushedLeft[index]) / 2,
      sumBy(boxes.slice(0, index), 'width'),
      width - sumBy(boxes.slice(index), 'width'),
    ),
  }));
}
