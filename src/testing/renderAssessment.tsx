import { act } from 'expo-router/testing-library';

import { PlayerScreen } from '@/src/components/player/PlayerScreen';
import type { AssessmentBlock, AttemptDetail, Lesson } from '@/src/data/api';

import type { FakeRoutes } from './fakeApi';
import { flushFrames, pressControl } from './interactions';
import { ATTEMPT_ID, buildDetail, buildLessonRoutes, quiz } from './lessonFixtures';
import { renderScreen } from './renderScreen';

export const MINUTE_MS = 60_000;
export const ATTEMPT_ROUTE = `GET /attempts/${ATTEMPT_ID}`;

export const assessment: Lesson = {
  ...quiz,
  id: 'exam',
  type: 'assessment',
  timeLimitMin: 1,
  blocks: [],
};

export const buildBlock = (id: string, index: number): AssessmentBlock => ({
  id,
  kind: 'question',
  heading: '',
  body: '',
  siteIds: [],
  audioUrls: [`/attempts/${ATTEMPT_ID}/blocks/${index}/clips/0/audio.wav`],
  question: { type: 'identify_sound', prompt: `Prompt of ${id}`, choices: ['First', 'Second'] },
});

export const assessmentBlocks = ['q1', 'q2'].map(buildBlock);

export const buildOpenDetail = (remainingMs: number): AttemptDetail =>
  buildDetail(assessment, { assessmentBlocks, remainingMs });

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(milliseconds));
  await flushFrames();
}

type AssessmentContext = Awaited<ReturnType<typeof renderScreen>> & {
  listSubmissions: () => unknown[];
};

export async function renderAssessment(routes: FakeRoutes = {}): Promise<AssessmentContext> {
  const context = await renderScreen(<PlayerScreen />, {
    path: 'lessons/[id]',
    url: '/lessons/exam',
    routes: {
      ...buildLessonRoutes(assessment),
      'POST /attempts/start': buildOpenDetail(50_000),
      ...routes,
    },
  });
  await flushFrames();
  const listSubmissions = (): unknown[] =>
    context.fakeApi.getRequests('POST /attempts').map(({ body }) => body);
  return { ...context, listSubmissions };
}

export async function startAssessment(routes: FakeRoutes = {}): Promise<AssessmentContext> {
  const context = await renderAssessment(routes);
  await pressControl('Start assessment');
  await flushFrames();
  return context;
}
