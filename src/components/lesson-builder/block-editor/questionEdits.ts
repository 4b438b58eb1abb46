import random from 'lodash/random';
import shuffle from 'lodash/shuffle';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';

import type { Question, QuestionType, Sound } from '@/src/data/api';

const IDENTIFY_PROMPT = 'What do you hear?';
const SUGGESTED_DISTRACTOR_COUNT = 3;
/** Seed 0 is the Library's patient, and higher seeds are reserved for assessments. */
const SEED_RANGE = [1, 999_999] as const;

/** Whether each choice is a library sound, which a student can compare with the answer. */
export function hasSoundChoices(question: Question): boolean {
  return question.choiceSoundIds.length > 0;
}

export function setQuestionType(question: Question, type: QuestionType): Question {
  const isIdentify = type === 'identify_sound';
  const { prompt, correctIndexes, choiceSoundIds } = question;
  return {
    ...question,
    type,
    prompt: isIdentify && prompt === '' ? IDENTIFY_PROMPT : prompt,
    correctIndexes: type === 'multiple_choice' ? correctIndexes : correctIndexes.slice(0, 1),
    choiceSoundIds: isIdentify ? choiceSoundIds : [],
  };
}

/**
 * Plays `sound` on a patient other than the Library's. To identify it, the choices become the sound
 * and its `similarSounds`, unless the educator has typed any.
 */
export function setQuestionSound(
  question: Question,
  sound: Sound,
  similarSounds: Sound[],
): Question {
  const clip = { soundId: sound.id, seed: random(...SEED_RANGE) };
  const hasTypedChoices = !hasSoundChoices(question) && question.choices.some(Boolean);
  if (question.type !== 'identify_sound' || hasTypedChoices) return { ...question, clip };

  const sounds = shuffle([sound, ...similarSounds.slice(0, SUGGESTED_DISTRACTOR_COUNT)]);
  return {
    ...question,
    clip,
    choices: sounds.map(({ title }) => title),
    choiceSoundIds: sounds.map(({ id }) => id),
    correctIndexes: [sounds.indexOf(sound)],
  };
}

/** Also removes the Library choices and the answer key that depend on the removed `sound`. */
export function removeQuestionSound(question: Question, sound: Sound | undefined): Question {
  const { type, choices, correctIndexes } = question;
  const isSoundTheAnswer =
    type === 'identify_sound' || correctIndexes.some((index) => choices[index] === sound?.title);
  return {
    ...question,
    clip: undefined,
    choices: hasSoundChoices(question) ? ['', ''] : choices,
    choiceSoundIds: [],
    correctIndexes: isSoundTheAnswer ? [] : correctIndexes,
  };
}

export function toggleCorrectChoice(question: Question, index: number): Question {
  const correctIndexes =
    question.type === 'multiple_choice' ? sortBy(xor(question.correctIndexes, [index])) : [index];
  return { ...question, correctIndexes };
}

export function setChoiceText(question: Question, index: number, text: string): Question {
  const choices = question.choices.map((choice, other) => (other === index ? text : choice));
  return { ...question, choices };
}

/** Without `sound`, adds an empty choice to type in. */
export function addChoice(question: Question, sound?: Sound): Question {
  return {
    ...question,
    choices: [...question.choices, sound?.title ?? ''],
    choiceSoundIds: sound ? [...question.choiceSoundIds, sound.id] : [],
  };
}

export function removeChoice(question: Question, index: number): Question {
  return {
    ...question,
    choices: question.choices.filter((_, other) => other !== index),
    choiceSoundIds: question.choiceSoundIds.filter((_, other) => other !== index),
    correctIndexes: question.correctIndexes
      .filter((correctIndex) => correctIndex !== index)
      .map((correctIndex) => (correctIndex > index ? correctIndex - 1 : correctIndex)),
  };
}
