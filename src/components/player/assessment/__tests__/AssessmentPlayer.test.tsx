import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { LearnScreen } from '@/src/components/learn/LearnScreen';
import type { AssessmentBlock, Lesson } from '@/src/data/api';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { appForegrounded, wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';
import { startConnectivityMonitor } from '@/src/services/connectivity';
import { createErrorResponse, type FakeRoutes, networkError } from '@/src/testing/fakeApi';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import {
  ATTEMPT_ID,
  buildAssignment,
  buildAttempt,
  buildDetail,
  buildLessonRoutes,
  buildSummary,
  quiz,
} from '@/src/testing/lessonFixtures';
import { renderScreen } from '@/src/testing/renderScreen';

import { PlayerScreen } from '../../PlayerScreen';

const MINUTE_MS = 60_000;
const ATTEMPT_ROUTE = `GET /attempts/${ATTEMPT_ID}`;

const assessment: Lesson = { ...quiz, id: 'exam', type: 'assessment', timeLimitMin: 1, blocks: [] };

const buildBlock = (id: string, index: number): AssessmentBlock => ({
  id,
  kind: 'question',
  heading: '',
  body: '',
  siteIds: [],
  audioUrls: [`/attempts/${ATTEMPT_ID}/blocks/${index}/clips/0/audio.wav`],
  question: { type: 'identify_sound', prompt: `Prompt of ${id}`, choices: ['First', 'Second'] },
});

const assessmentBlocks = ['q1', 'q2'].map(buildBlock);

const buildOpenDetail = (remainingMs: number) =>
  buildDetail(assessment, { assessmentBlocks, remainingMs });

async function advanceTime(milliseconds: number) {
  await act(async () => jest.advanceTimersByTime(milliseconds));
  await flushFrames();
}

async function renderAssessment(routes: FakeRoutes = {}) {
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
  const listSubmissions = () =>
    context.fakeApi.getRequests('POST /attempts').map(({ body }) => body);
  return { ...context, listSubmissions };
}

async function startAssessment(routes: FakeRoutes = {}) {
  const context = await renderAssessment(routes);
  await pressControl('Start assessment');
  await flushFrames();
  return context;
}

test('cannot start offline', async () => {
  const { store } = await renderAssessment();

  act(() => void store.dispatch(wentOffline()));

  expect(screen.getByRole('button', { name: 'Start assessment' })).toBeDisabled();
});

test("the rules show the student's extra time", async () => {
  await renderAssessment({
    'GET /me/assignments': [buildAssignment(assessment, { timeLimitMin: 25 })],
  });

  expect(screen.getByText('25')).toBeVisible();
});

test('submits the answers given so far when the time runs out', async () => {
  const { listSubmissions } = await startAssessment();
  await pressControl('Second', 'radio');

  await advanceTime(49_000);
  expect(listSubmissions()).toEqual([]);
  await advanceTime(1100);

  expect(listSubmissions()).toMatchObject([{ answers: [{ blockId: 'q1', selectedIndexes: [1] }] }]);
  expect(screen).toHavePathname('/learn');
});

test.each([
  ['5 minutes slow', -5 * MINUTE_MS],
  ['an hour fast', 60 * MINUTE_MS],
])('a device clock that is %s, or changes, does not move the deadline', async (_name, offsetMs) => {
  const { listSubmissions } = await renderAssessment();
  jest.setSystemTime(Date.now() + offsetMs);
  await pressControl('Start assessment');
  await advanceTime(20_000);

  jest.setSystemTime(Date.now() + offsetMs);
  await advanceTime(20_300);
  expect(screen.getByLabelText('0:10 left')).toBeVisible();
  await advanceTime(10_000);

  expect(listSubmissions()).toHaveLength(1);
});

test('takes the time left from the server on return to the foreground', async () => {
  const { store, fakeApi } = await startAssessment();
  fakeApi.routes[ATTEMPT_ROUTE] = buildOpenDetail(12_000);
  const stopMonitor = startConnectivityMonitor(store);
  const emitAppState = AppState.addEventListener.mock.lastCall[1];

  act(() => emitAppState('background'));
  act(() => emitAppState('active'));
  stopMonitor();
  await flushFrames();
  await advanceTime(300);

  expect(screen.getByLabelText('0:12 left')).toBeVisible();
});

test('restores the countdown after a return to the foreground during a request', async () => {
  const { store, fakeApi } = await startAssessment({
    'POST /attempts/start': buildOpenDetail(10 * MINUTE_MS),
  });
  fakeApi.routes[ATTEMPT_ROUTE] = () =>
    new Promise((resolve) => setTimeout(resolve, 2000, buildOpenDetail(5 * MINUTE_MS)));
  await advanceTime(MINUTE_MS + 1000);

  act(() => void store.dispatch(appForegrounded()));
  await advanceTime(2000);
  await advanceTime(3000);

  expect(screen.getByLabelText(/^\d:\d\d left/)).toBeVisible();
});

describe('on an offline return to the foreground', () => {
  async function returnOffline() {
    const context = await startAssessment({ [ATTEMPT_ROUTE]: networkError });
    act(() => void context.store.dispatch(wentOffline()));
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    act(() => void context.store.dispatch(appForegrounded()));
    await advanceTime(15_000);
    return context;
  }

  test('shows the end time until the server gives the time left', async () => {
    const { store, fakeApi } = await returnOffline();
    expect(screen.getByText(/^Ends at/)).toBeVisible();
    fakeApi.routes[ATTEMPT_ROUTE] = buildOpenDetail(12_000);

    act(() => void store.dispatch(wentOnline()));
    await flushFrames();

    expect(screen.getByLabelText('0:12 left')).toBeVisible();
  });

  test('Learn shows the end time too', async () => {
    const testStore = await returnOffline();
    screen.unmount();

    await renderScreen(<LearnScreen />, { testStore });

    expect(screen.getByText(/^Ends at/)).toBeVisible();
  });

  test('a device clock past the deadline keeps the questions open', async () => {
    await returnOffline();

    expect(screen.getByText('Prompt of q1')).toBeVisible();
  });
});

test('applies extra time that is granted in the last minute', async () => {
  const { listSubmissions } = await startAssessment({
    [ATTEMPT_ROUTE]: buildOpenDetail(10 * MINUTE_MS),
  });

  await advanceTime(48_000);
  await advanceTime(5000);

  expect(listSubmissions()).toEqual([]);
});

describe('a start that fails', () => {
  async function startWithResponses(getResponse) {
    const { fakeApi } = await startAssessment({ 'POST /attempts/start': getResponse });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    return fakeApi.getRequests('POST /attempts/start').map(({ body }) => body.id);
  }

  test('with a 503 is repeated with the same ID', async () => {
    const ids = await startWithResponses(
      jest
        .fn()
        .mockReturnValueOnce(createErrorResponse(503, 'unavailable'))
        .mockReturnValue(buildOpenDetail(50_000)),
    );

    expect(ids).toEqual([ids[0], ids[0]]);
    expect(screen.getByText('Prompt of q1')).toBeVisible();
  });

  test.each([
    [503, 4],
    [409, 1],
  ])('with every response a %i ends after %i requests', async (status, requestCount) => {
    expect(await startWithResponses(createErrorResponse(status, 'failed'))).toHaveLength(
      requestCount,
    );
  });
});

test('resumes the attempt that is open on another device', async () => {
  await renderAssessment({
    'GET /lessons': [buildSummary(assessment, { openAttemptId: ATTEMPT_ID })],
    [ATTEMPT_ROUTE]: {
      ...buildOpenDetail(30_000),
      answers: [{ blockId: 'q1', selectedIndexes: [0], sequence: 1 }],
    },
  });

  expect(screen.getByText('Prompt of q2')).toBeVisible();
});

test('submits the changed answer after going back', async () => {
  const { listSubmissions } = await startAssessment();
  await pressControl('First', 'radio');
  await pressControl('Next');
  await pressControl('Review');
  expect(screen.getByText('1 question unanswered')).toBeVisible();

  await pressControl('Question 1, answered');
  await pressControl('Second', 'radio');
  await pressControl('All questions');
  await pressControl('Hand in anyway');
  await flushFrames();

  expect(listSubmissions()).toMatchObject([{ answers: [{ blockId: 'q1', selectedIndexes: [1] }] }]);
});

describe('with four questions', () => {
  const blocks = ['q1', 'q2', 'q3', 'q4'].map(buildBlock);
  const urls = blocks.flatMap(({ audioUrls }) => audioUrls);
  const detail = buildDetail(assessment, { assessmentBlocks: blocks, remainingMs: 10 * MINUTE_MS });
  const routes = { 'POST /attempts/start': detail, [ATTEMPT_ROUTE]: detail };
  const listCachedUrls = (store) => Object.keys(selectCachedFiles(store.getState()));

  test('downloads the audio of the current and the next question at once', async () => {
    const { store } = await startAssessment(routes);
    await flushFrames();

    expect(listCachedUrls(store)).toEqual(urls.slice(0, 2));
  });

  test('downloads one more file after 30 s', async () => {
    const { store } = await startAssessment(routes);

    await advanceTime(30_000);

    expect(listCachedUrls(store)).toEqual(urls.slice(0, 3));
  });

  test('a step change does not restart the prefetch interval', async () => {
    const { store } = await startAssessment(routes);
    await advanceTime(20_000);
    await pressControl('Skip');

    await advanceTime(10_000);

    expect(listCachedUrls(store)).toEqual(urls);
  });

  test('a failed prefetch is retried after the later files', async () => {
    const { store } = await startAssessment(routes);
    await flushFrames();
    fakeDownload.mockRejectedValueOnce(new Error('Connection reset'));

    await advanceTime(30_000);
    await advanceTime(30_000);
    await advanceTime(30_000);

    expect(listCachedUrls(store)).toEqual([urls[0], urls[1], urls[3], urls[2]]);
  });
});

test('deletes its audio from the device when it ends', async () => {
  const { store } = await startAssessment();
  await advanceTime(30_000);
  expect(Object.keys(selectCachedFiles(store.getState()))).toHaveLength(2);

  await advanceTime(20_000);

  expect(selectCachedFiles(store.getState())).toEqual({});
});

test('an app closed before the time limit shows the score when it is opened after', async () => {
  await startAssessment();
  await flushFrames();
  screen.unmount();
  const attempt = buildAttempt(assessment, { status: 'submitted', score: 50 });

  await renderScreen(<LearnScreen />, {
    user: null,
    routes: {
      ...buildLessonRoutes(assessment),
      [ATTEMPT_ROUTE]: buildDetail(assessment, { attempt }),
    },
  });
  await flushFrames();

  expect(screen.getByLabelText('Score 50 out of 100')).toBeVisible();
  expect(screen.queryByText('Review answers')).toBeNull();
});

describe('after an offline restart', () => {
  async function restartOffline(elapsedMs: number) {
    const { persistor } = await startAssessment();
    await pressControl('Second', 'radio');
    await persistor.flush();
    const restartTime = Date.now() + elapsedMs;
    screen.unmount();
    const context = await renderScreen(<PlayerScreen />, {
      user: null,
      isOnline: false,
      path: 'lessons/[id]',
      url: '/lessons/exam',
      routes: { ...buildLessonRoutes(assessment), [ATTEMPT_ROUTE]: networkError },
    });
    jest.setSystemTime(restartTime);
    await advanceTime(15_000);
    return context;
  }

  test('shows the question and its answer', async () => {
    await restartOffline(0);

    expect(screen.getByRole('radio', { name: 'Second' })).toBeChecked();
  });

  test('shows the end time until the server gives the time left', async () => {
    const { store, fakeApi } = await restartOffline(0);
    expect(screen.getByText(/^Ends at \d+:\d\d [AP]M$/)).toBeVisible();
    fakeApi.routes[ATTEMPT_ROUTE] = buildOpenDetail(12_000);

    act(() => void store.dispatch(wentOnline()));
    await flushFrames();

    expect(screen.getByLabelText('0:12 left')).toBeVisible();
  });

  test('handing in returns to Learn', async () => {
    await restartOffline(0);

    await pressControl('All questions');
    await pressControl('Hand in anyway');

    expect(screen).toHavePathname('/learn');
  });

  test('a device clock past the deadline hides the questions and submits nothing', async () => {
    const { store } = await restartOffline(60 * MINUTE_MS);

    expect(screen.getByText('Your answers are saved. Go online to continue.')).toBeVisible();
    expect(selectUnsyncedAttempts(store.getState())).toEqual([]);
  });
});

test('shows the best score instead of the rules when no attempts are left', async () => {
  await renderAssessment({
    'GET /me/assignments': [buildAssignment(assessment, { endedCount: 2, bestScore: 60 })],
    'GET /attempts': { items: [], nextCursor: null },
  });

  expect(screen.getByText('Your best score is 60. The pass mark is 70.')).toBeVisible();
});

test('shows no best score while the last attempt is still syncing', async () => {
  const assignment = buildAssignment(assessment, { endedCount: 1, bestScore: 60 });
  const { store } = await renderAssessment({
    'GET /me/assignments': [assignment],
    'GET /attempts': { items: [], nextCursor: null },
    'POST /attempts': networkError,
  });
  const submitAttemptRequest = {
    id: ATTEMPT_ID,
    assignmentId: assignment.id,
    lessonVersionId: assessment.versionId,
    startedAt: assignment.opensAt,
    submittedAt: assignment.opensAt,
    answers: [],
  };

  act(() => {
    const args = { submitAttemptRequest };
    store.dispatch(enqueueSubmission({ endpoint: 'submitAttempt', args, title: 'Exam' }));
  });
  await flushFrames();

  expect(screen.getByText('No attempts left')).toBeVisible();
  expect(screen.getByText('Your last attempt is still syncing.')).toBeVisible();
});
