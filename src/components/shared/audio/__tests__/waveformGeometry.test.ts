import { waveform } from '@/src/testing/soundFixtures';

import { layOutLabels } from '../labelLayout';
import { computeBarLevels, paginateWaveform } from '../waveformGeometry';

const oneSecond = { startSec: 0, durationSec: 1 };
const buildAnnotation = (label, startMs, endMs) => ({ kind: 'extra_sound', label, startMs, endMs });

test('heart pages start just before every second S1', () => {
  const { pageStartsSec } = paginateWaveform(waveform, 'cardiac');
  expect(pageStartsSec.map((startSec) => startSec.toFixed(1))).toEqual([
    '0.0',
    '1.1',
    '3.1',
    '5.1',
    '7.1',
    '9.1',
  ]);
});

test('a clip without annotations has pages of equal length', () => {
  expect(paginateWaveform({ ...waveform, annotations: [] }, 'pulmonary')).toEqual({
    pageStartsSec: [0, 7],
    windowSec: 7,
  });
});

test('a bar shows the loudest peak of its interval', () => {
  expect(computeBarLevels(waveform, oneSecond, 5)).toEqual([0, 1, 0, 0, 0]);
});

test.each([
  ['a clip of ordinary loudness fills the height', 48, 1],
  ['a nearly silent clip stays low', 3, 0.125],
])('%s', (_description, peak, expectedLevel) => {
  expect(computeBarLevels({ ...waveform, peaks: [peak] }, oneSecond, 1)).toEqual([expectedLevel]);
});

test('bars outside the clip are silent', () => {
  expect(computeBarLevels(waveform, { startSec: -1, durationSec: 1 }, 2)).toEqual([0, 0]);
});

test('a label is centered over its annotation', () => {
  const [box] = layOutLabels([buildAnnotation('S1', 400, 600)], oneSecond, 300);
  expect(box.left + box.width / 2).toBeCloseTo(150);
});

test('labels of adjacent annotations do not overlap or leave the panel', () => {
  const [first, second] = layOutLabels(
    [buildAnnotation('S2', 900, 940), buildAnnotation('Opening snap', 960, 980)],
    oneSecond,
    300,
  );
  expect(first.left + first.width).toBeCloseTo(second.left);
  expect(second.left + second.width).toBeCloseTo(300);
});

test('annotations outside the window have no label', () => {
  expect(layOutLabels([buildAnnotation('S1', 1200, 1300)], oneSecond, 300)).toEqual([]);
});

test('repeated labels are dropped when the row is too narrow for all', () => {
  const annotations = [100, 300, 500, 700].map((startMs) =>
    buildAnnotation('Crackles', startMs, startMs + 50),
  );
  expect(layOutLabels(annotations, oneSecond, 150)).toHaveLength(1);
});
