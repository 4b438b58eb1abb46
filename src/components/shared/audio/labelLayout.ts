import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { Annotation } from '@/src/data/api';

import type { TimeWindow } from './waveformGeometry';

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
