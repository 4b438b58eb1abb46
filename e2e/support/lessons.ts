import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import range from 'lodash/range';

import type { Block, LessonContent, OwnLesson, Session } from '@/src/data/api';

import { callApi, createLearner } from './api';
import { assignLesson, createClass, joinClass } from './classes';

function buildQuestionBlock(questionNumber: number): Block {
  return {
    id: `question-${questionNumber}`,
    kind: 'question',
    heading: '',
    body: '',
    clips: [],
    siteIds: [],
    question: {
      type: 'identify_sound',
      prompt: `What do you hear in patient ${questionNumber}?`,
      clip: { soundId: 'aortic-stenosis', seed: questionNumber },
      choices: ['Ejection murmur', 'Holosystolic murmur'],
      choiceSoundIds: ['aortic-stenosis', 'mitral-regurgitation'],
      correctIndexes: [0],
      explanation: 'It swells and fades before S2.',
    },
  };
}

type LessonSettings = Pick<LessonContent, 'type' | 'title' | 'timeLimitMin'>;

/** Saves a draft with a pass mark of 70, in whose questions the first choice is always correct. */
export function createDraft(
  educator: Session,
  settings: LessonSettings,
  questionCount = 5,
): Promise<OwnLesson> {
  const content: LessonContent = {
    summary: '',
    category: 'cardiac',
    durationMin: 5,
    nursingTrack: false,
    passMark: 70,
    blocks: range(1, questionCount + 1).map(buildQuestionBlock),
    ...settings,
  };
  return callApi(educator, 'PUT', `/me/lessons/${randomUUID()}`, { baseRevision: 0, content });
}

/** Publishes a draft of five questions, and returns a new student to whom it is assigned. */
export async function createAssignedStudent(settings: LessonSettings): Promise<Session> {
  const [testClass, student] = await Promise.all([createClass(), createLearner()]);
  const { educator } = testClass;
  const { id: lessonId, revision } = await createDraft(educator, settings);
  await callApi(educator, 'POST', `/me/lessons/${lessonId}/publish`, { revision });
  await joinClass(testClass, student);
  await assignLesson(testClass, lessonId);
  return student;
}

export function chooseAnswer(page: Page, choiceIndex: number): Promise<void> {
  return page.getByLabel('Choices').getByRole('radio').nth(choiceIndex).click();
}

/** Answers one question of a quiz or case per index, and moves past its feedback. */
export async function answerQuestions(page: Page, choiceIndexes: number[]): Promise<void> {
  for (const choiceIndex of choiceIndexes) {
    await chooseAnswer(page, choiceIndex);
    await page.getByRole('button', { name: 'Check' }).click();
    await page.getByRole('button', { name: /^(Continue|Finish)$/ }).click();
  }
}
