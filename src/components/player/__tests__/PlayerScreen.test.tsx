import { act, screen } from 'expo-router/testing-library';

import type { Block, Lesson } from '@/src/data/api';
import { wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { freeEntitlement } from '@/src/testing/entitlements';
import { createErrorResponse, type FakeRoutes, networkError } from '@/src/testing/fakeApi';
import { listAudibleUrls } from '@/src/testing/fakeAudio';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import {
  buildAssignment,
  buildAttempt,
  buildBlock,
  buildLessonRoutes,
  buildQuestionBlock,
  buildSummary,
  quiz,
  soundQuestionBlock,
} from '@/src/testing/lessonFixtures';
import { renderScreen } from '@/src/testing/renderScreen';
import { mitralRegurgitation, recordedMurmur } from '@/src/testing/soundFixtures';

import { PlayerScreen } from '../PlayerScreen';

const location = { path: 'lessons/[id]', url: `/lessons/${quiz.id}` };

async function renderPlayer(lesson: Lesson = quiz, routes: FakeRoutes = {}) {
  const context = await renderScreen(<PlayerScreen />, {
    ...location,
    routes: { ...buildLessonRoutes(lesson), ...routes },
  });
  await flushFrames();
  return context;
}

const renderBlocks = (blocks: Block[], routes?: FakeRoutes) =>
  renderPlayer({ ...quiz, blocks }, routes);

async function checkChoice(name: string) {
  await pressControl(name, 'radio');
  await pressControl('Check');
}

test('gives feedback on an answer and locks it', async () => {
  await renderPlayer();

  await checkChoice('Wrong');

  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText('Explanation of q1')).toBeVisible();
  expect(screen.getByLabelText('Right, correct answer')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a multiple-choice question needs every correct choice', async () => {
  const choices = ['S3', 'S4', 'Click'];
  await renderBlocks([
    buildQuestionBlock('q1', { type: 'multiple_choice', choices, correctIndexes: [0, 1] }),
  ]);

  await pressControl('S3', 'checkbox');
  await pressControl('Check');

  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText('You missed this one')).toBeVisible();
});

test('plays the chosen sound beside the correct one after a wrong answer', async () => {
  await renderBlocks([soundQuestionBlock]);
  await checkChoice('Wrong');

  await pressControl('Play your answer');

  expect(listAudibleUrls()).toEqual([mitralRegurgitation.audioUrl]);
});

test("the next question's sound plays after the connection is lost", async () => {
  const { store } = await renderBlocks([buildQuestionBlock('q1'), soundQuestionBlock]);
  fakeDownload.mockRejectedValue(new Error('The network is unavailable.'));
  act(() => void store.dispatch(wentOffline()));
  await checkChoice('Right');
  await pressControl('Continue');

  await pressControl('Play sound');

  expect(listAudibleUrls()).toEqual([expect.stringMatching(/aortic-stenosis.*seed=7/)]);
});

test('resumes at the same step after a restart, offline', async () => {
  await renderPlayer();
  await checkChoice('Right');
  await pressControl('Continue');
  screen.unmount();

  await renderScreen(<PlayerScreen />, {
    ...location,
    user: null,
    isOnline: false,
    routes: { 'GET /lessons': networkError },
  });
  await flushFrames();

  expect(screen.getByText('Prompt of q2')).toBeVisible();
});

test.each(['Finish', 'Close'])(
  '%s after the last answer submits and returns to Learn',
  async (name) => {
    const { fakeApi } = await renderBlocks([buildQuestionBlock('q1')]);
    await checkChoice('Right');

    await pressControl(name);

    expect(screen).toHavePathname('/learn');
    expect(fakeApi.getRequests('POST /attempts')).toMatchObject([
      { body: { answers: [{ blockId: 'q1', selectedIndexes: [0] }] } },
    ]);
  },
);

test('a sound block offers the real recordings of its finding', async () => {
  const soundId = mitralRegurgitation.id;
  const recording = { ...recordedMurmur.recording, findingIds: [soundId] };
  await renderBlocks([buildBlock('b1', { kind: 'sound', clips: [{ soundId }] })], {
    'GET /sounds': [mitralRegurgitation, { ...recordedMurmur, recording }],
  });

  await pressControl(/Hear real patients/);

  expect(screen.getByRole('button', { name: 'Play Holosystolic murmur' })).toBeVisible();
});

test('says when an upload was removed', async () => {
  const media = { id: 'media-1', url: '/media/media-1', mime: 'application/pdf' };
  await renderBlocks([buildBlock('b1', { kind: 'file', media })], {
    'HEAD /media/media-1': createErrorResponse(404, 'not_found'),
  });

  expect(screen.getByText('This file was removed')).toBeVisible();
});

test('a locked item leads to the Paywall', async () => {
  await renderPlayer(quiz, {
    'GET /lessons': [buildSummary(quiz, { premium: true })],
    'GET /me/entitlement': freeEntitlement,
  });

  await pressControl('Unlock');

  expect(screen).toHavePathname('/paywall');
});

test('a lesson with no attempts left can be read again without saving', async () => {
  const { fakeApi } = await renderPlayer(
    { ...quiz, type: 'lesson', blocks: [buildQuestionBlock('q1')] },
    { 'POST /attempts/start': createErrorResponse(409, 'attempts_exhausted') },
  );

  await pressControl('Read it again');
  await checkChoice('Right');
  await pressControl('Finish');

  expect(fakeApi.getRequests('POST /attempts')).toEqual([]);
});

test('Retry opens an item whose start failed', async () => {
  const { fakeApi } = await renderPlayer(quiz, { 'POST /attempts/start': networkError });
  Object.assign(fakeApi.routes, buildLessonRoutes(quiz));

  await pressControl('Retry');

  expect(screen.getByText('Prompt of q1')).toBeVisible();
});

test('offline, an item that is not downloaded opens on reconnection', async () => {
  const { store, fakeApi } = await renderScreen(<PlayerScreen />, {
    ...location,
    routes: {
      ...buildLessonRoutes(quiz),
      'POST /attempts/start': networkError,
      [`GET /lessons/${quiz.id}`]: networkError,
    },
    isOnline: false,
  });
  await screen.findByText('This needs a connection');

  Object.assign(fakeApi.routes, buildLessonRoutes(quiz));
  act(() => void store.dispatch(wentOnline()));

  expect(await screen.findByText('Prompt of q1')).toBeVisible();
});

test('a quiz with no attempts left leads to the review of its best attempt', async () => {
  const submitted = { assignmentId: 'assignment-1', status: 'submitted' } as const;
  const items = [
    buildAttempt(quiz, { ...submitted, id: 'latest', score: 33 }),
    buildAttempt(quiz, { ...submitted, id: 'best', score: 67 }),
  ];
  await renderPlayer(quiz, {
    'POST /attempts/start': createErrorResponse(409, 'attempts_exhausted'),
    'GET /me/assignments': [buildAssignment(quiz, { endedCount: 2, bestScore: 67 })],
    'GET /attempts': { items, nextCursor: null },
  });

  await pressControl('Review answers');

  expect(screen).toHavePathname('/attempts/best');
});
