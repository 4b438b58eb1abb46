import fc from 'fast-check';

import { createAnswer, isCorrect, mergeAnswers } from '../answers';

const question = { correctIndexes: [0, 2] };

test('the order of a selection does not matter', () => {
  expect(isCorrect(question, [2, 0])).toBe(true);
});

test.each([[[]], [[0]], [[0, 1, 2]]])('selection %j is incorrect', (selectedIndexes) => {
  expect(isCorrect(question, selectedIndexes)).toBe(false);
});

test('merging any stale copy keeps the last answer given to each block', () => {
  const edits = fc.array(fc.tuple(fc.constantFrom('q1', 'q2', 'q3'), fc.subarray([0, 1, 2])));
  const property = fc.property(edits, fc.nat(), (selections, staleIndex) => {
    const history = selections.reduce(
      (copies, [blockId, indexes]) => [
        mergeAnswers(copies[0], [createAnswer(copies[0], blockId, indexes)]),
        ...copies,
      ],
      [mergeAnswers([], [])],
    );

    const merged = mergeAnswers(history[staleIndex % history.length], history[0]);

    expect(
      Object.fromEntries(merged.map((answer) => [answer.blockId, answer.selectedIndexes])),
    ).toEqual(Object.fromEntries(selections));
  });
  fc.assert(property, { seed: 1 });
});
