import { PlayedCoverage } from '../PlayedCoverage';

function playInterval(coverage, startSec, endSec) {
  coverage.recordSeek(startSec);
  for (let positionSec = startSec + 0.5; positionSec <= endSec; positionSec += 0.5)
    coverage.recordPosition(positionSec);
}

test.each([
  [7.5, false],
  [8, true],
])('playing %d s of 10 s gives isComplete = %s', (endSec, expected) => {
  const coverage = new PlayedCoverage();
  playInterval(coverage, 0, endSec);
  expect(coverage.isComplete(10)).toBe(expected);
});

test('a seek adds nothing', () => {
  const coverage = new PlayedCoverage();
  playInterval(coverage, 0, 1);
  playInterval(coverage, 2, 3);
  expect(coverage.getPlayedSec()).toBe(2);
});

test('an unreported jump adds nothing', () => {
  const coverage = new PlayedCoverage();
  coverage.recordPosition(9);
  expect(coverage.getPlayedSec()).toBe(0);
});

test('a repeated second counts once', () => {
  const coverage = new PlayedCoverage();
  for (let repeatIndex = 0; repeatIndex < 20; repeatIndex++) playInterval(coverage, 3, 4);
  expect(coverage.getPlayedSec()).toBe(1);
});

test('overlapping intervals merge in any order', () => {
  const coverage = new PlayedCoverage();
  playInterval(coverage, 6, 9);
  playInterval(coverage, 0, 2);
  playInterval(coverage, 1, 7);
  expect(coverage.getPlayedSec()).toBe(9);
});

test('an unknown duration is never complete', () => {
  expect(new PlayedCoverage().isComplete(0)).toBe(false);
});
