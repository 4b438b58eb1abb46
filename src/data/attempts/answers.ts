import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';

import type { Answer, Question } from '../api';

/** Half the range of the server's 32-bit `sequence`, which leaves the other half for increments. */
const MAX_ELAPSED_SEC = 2 ** 30;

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

/**
 * Returns an answer whose `sequence` is greater than that of every one of `answers`, and at least
 * `elapsedSec`, the time since the attempt's start, which orders the answers of different devices.
 */
export function createAnswer(
  answers: Answer[],
  blockId: string,
  selectedIndexes: number[],
  elapsedSec: number = 0,
): Answer {
  const lastSequence = Math.max(0, ...answers.map((answer) => answer.sequence));
  const sequence = Math.max(lastSequence + 1, Math.min(elapsedSec, MAX_ELAPSED_SEC));
  return { blockId, selectedIndexes, sequence };
}

/** Keeps the answer with the greatest `sequence` for each block. A tie goes to `stored`, as on the server. */
export function mergeAnswers(stored: Answer[], added: Answer[]): Answer[] {
  const latest = uniqBy(orderBy([...stored, ...added], 'sequence', 'desc'), 'blockId');
  return orderBy(latest, 'sequence');
}
