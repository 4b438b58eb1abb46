import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';

import type { Answer, Question } from '../api';

/** A question is correct only if the selected set equals its answer key. */
export function isCorrect(
  question: Pick<Question, 'correctIndexes'>,
  selectedIndexes: number[],
): boolean {
  return xor(question.correctIndexes, selectedIndexes).length === 0;
}

/** Returns undefined for a block that has no answer. */
export function findSelection(answers: Answer[], blockId: string): number[] | undefined {
  return answers.find((answer) => answer.blockId === blockId)?.selectedIndexes;
}

/** Returns an answer whose `sequence` is greater than that of every one of `answers`. */
export function createAnswer(
  answers: Answer[],
  blockId: string,
  selectedIndexes: number[],
): Answer {
  const sequence = Math.max(0, ...answers.map((answer) => answer.sequence)) + 1;
  return { blockId, selectedIndexes, sequence };
}

/** Keeps the answer with the greatest `sequence` for each block. A tie goes to `stored`, as on the server. */
export function mergeAnswers(stored: Answer[], added: Answer[]): Answer[] {
  const latest = uniqBy(orderBy([...stored, ...added], 'sequence', 'desc'), 'blockId');
  return orderBy(latest, 'sequence');
}
