import type { Question } from '@/src/data/api';
import { aorticStenosis, mitralRegurgitation } from '@/src/testing/soundFixtures';

import {
  removeChoice,
  setQuestionSound,
  setQuestionType,
  toggleCorrectChoice,
} from '../questionEdits';

const question: Question = {
  type: 'multiple_choice',
  prompt: 'Which are systolic?',
  choices: ['A', 'B', 'C'],
  choiceSoundIds: [],
  correctIndexes: [0, 2],
  explanation: '',
};

test('removing a choice keeps the answer key on the same choices', () => {
  expect(removeChoice(question, 0)).toMatchObject({ choices: ['B', 'C'], correctIndexes: [1] });
});

test('a question with several answers adds a marked choice to its key', () => {
  expect(toggleCorrectChoice(question, 1).correctIndexes).toEqual([0, 1, 2]);
});

test('a question with one answer replaces its key', () => {
  const singleChoice = setQuestionType(question, 'single_choice');

  expect(singleChoice.correctIndexes).toEqual([0]);
  expect(toggleCorrectChoice(singleChoice, 1).correctIndexes).toEqual([1]);
});

test('a sound to identify becomes the correct choice among its look-alikes', () => {
  const blank: Question = { ...question, type: 'identify_sound', choices: ['', ''] };

  const result = setQuestionSound(blank, aorticStenosis, [mitralRegurgitation]);

  expect(result.choices).toHaveLength(2);
  expect(result.correctIndexes.map((index) => result.choices[index])).toEqual(['Aortic stenosis']);
  expect(result.choiceSoundIds[result.correctIndexes[0]]).toBe('aortic-stenosis');
});

test('choosing a sound keeps the choices that were typed', () => {
  const typed: Question = { ...question, type: 'identify_sound' };

  expect(setQuestionSound(typed, aorticStenosis, []).choices).toEqual(['A', 'B', 'C']);
});
