import { api } from '@/src/data/api';
import { wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { loadLesson } from '@/src/data/lessons/loadLesson';
import { serverTimeReceived } from '@/src/data/serverClockSlice';
import { startSubmissionSender } from '@/src/services/submissionSender';
import { createErrorResponse, type FakeRoutes, networkError } from '@/src/testing/fakeApi';
import {
  ATTEMPT_ID,
  buildAssignment,
  buildAttempt,
  buildDetail,
  buildLessonRoutes,
  quiz,
} from '@/src/testing/lessonFixtures';
import {
  createTestStore,
  educator,
  learner,
  signInAs,
  type TestStore,
} from '@/src/testing/testStore';

import { finishAttempt, recordAnswer } from '../attemptActions';
import { selectLatestResult, selectOpenAttempt, stepChanged } from '../attemptsSlice';
import { beginAttempt } from '../beginAttempt';
import { selectUnsyncedAttempts } from '../unsyncedAttempts';

const ANSWER_ROUTE = `PUT /attempts/${ATTEMPT_ID}/answers`;
const SUBMIT_ROUTE = 'POST /attempts';

let stopSender = () => {};

beforeEach(() => jest.useFakeTimers({ now: new Date(buildAttempt(quiz).startedAt) }));
afterEach(() => stopSender());

async function advanceTime<Result>(milliseconds: number, promise?: Promise<Result>) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  return promise;
}

async function launchApp(routes: FakeRoutes = {}, user: typeof learner | null = learner) {
  stopSender();
  const context = await createTestStore({
    user,
    routes: { ...buildLessonRoutes(quiz), ...routes },
  });
  stopSender = startSubmissionSender(context);
  return context;
}

async function launchOfflineWithDownload(routes?: FakeRoutes) {
  const context = await launchApp(routes);
  await context.store.dispatch(api.endpoints.listMyAssignments.initiate());
  await context.store.dispatch(loadLesson(quiz.id));
  context.store.dispatch(wentOffline());
  return context;
}

const getAttempt = ({ store }: TestStore) => selectOpenAttempt(store.getState(), quiz.id)!;
const listBodies = ({ fakeApi }: TestStore, route: string) =>
  fakeApi.getRequests(route).map(({ body }) => body);

async function selectAnswer(context: TestStore, blockId: string, selectedIndexes = [0]) {
  context.store.dispatch(recordAnswer(getAttempt(context).id, blockId, selectedIndexes));
  await advanceTime(10);
}

async function completeQuiz(context: TestStore) {
  await context.store.dispatch(beginAttempt(quiz.id));
  const { id } = getAttempt(context);
  await selectAnswer(context, 'q1');
  context.store.dispatch(finishAttempt(id));
  await advanceTime(10);
  return id;
}

test('answers given online, offline and online all reach the server and survive a restart', async () => {
  const context = await launchApp();
  await context.store.dispatch(beginAttempt(quiz.id));
  await selectAnswer(context, 'q1');
  context.store.dispatch(wentOffline());
  await selectAnswer(context, 'q2', [1]);
  context.store.dispatch(wentOnline());
  await selectAnswer(context, 'q3');

  const restarted = await launchApp({}, null);

  const expectedAnswers = [
    { blockId: 'q1', selectedIndexes: [0], sequence: 1 },
    { blockId: 'q2', selectedIndexes: [1], sequence: 2 },
    { blockId: 'q3', selectedIndexes: [0], sequence: 3 },
  ];
  expect(listBodies(context, ANSWER_ROUTE)).toEqual(expectedAnswers);
  expect(getAttempt(restarted).answers).toEqual(expectedAnswers);
});

test("adopts another device's attempt, and continues after its last answer", async () => {
  const answers = [{ blockId: 'q1', selectedIndexes: [1], sequence: 4 }];
  const context = await launchApp({ 'POST /attempts/start': buildDetail(quiz, { answers }) });

  await context.store.dispatch(beginAttempt(quiz.id));
  await selectAnswer(context, 'q2');

  expect(getAttempt(context)).toMatchObject({ id: ATTEMPT_ID, stepIndex: 1 });
  expect(listBodies(context, ANSWER_ROUTE)).toMatchObject([{ blockId: 'q2', sequence: 5 }]);
});

test('resuming keeps an answer that the server has not received', async () => {
  const context = await launchApp({ [ANSWER_ROUTE]: networkError });
  await context.store.dispatch(beginAttempt(quiz.id));
  await selectAnswer(context, 'q1');

  await context.store.dispatch(beginAttempt(quiz.id));

  expect(getAttempt(context).answers).toMatchObject([{ blockId: 'q1' }]);
});

test('a submission whose reply is lost is sent again unchanged', async () => {
  const context = await launchApp({ [SUBMIT_ROUTE]: networkError });
  await completeQuiz(context);
  context.fakeApi.routes[SUBMIT_ROUTE] = buildLessonRoutes(quiz)[SUBMIT_ROUTE];

  await advanceTime(60_000);

  const [first, ...repeats] = listBodies(context, SUBMIT_ROUTE);
  expect(repeats).toEqual([first]);
  expect(selectLatestResult(context.store.getState())).toMatchObject({ id: ATTEMPT_ID, score: 80 });
});

test('a result outlasts an expired session and another account, and is sent as its owner', async () => {
  const context = await launchApp({ [SUBMIT_ROUTE]: createErrorResponse(401, 'unauthorized') });
  const { store, fakeApi } = context;
  await completeQuiz(context);
  fakeApi.routes[SUBMIT_ROUTE] = buildLessonRoutes(quiz)[SUBMIT_ROUTE];

  await signInAs(store, fakeApi, educator);
  await advanceTime(60_000);
  expect(selectUnsyncedAttempts(store.getState())).toEqual([]);
  expect(selectLatestResult(store.getState())).toBeNull();
  await signInAs(store, fakeApi, learner);
  await advanceTime(10);

  expect(fakeApi.getRequests(SUBMIT_ROUTE).slice(1)).toMatchObject([
    {
      authorization: 'Bearer token-of-learner-1',
      body: { id: ATTEMPT_ID, answers: [{ blockId: 'q1' }] },
    },
  ]);
});

test('an attempt begun offline sends only its submission, through the open assignment', async () => {
  const context = await launchOfflineWithDownload({
    'GET /me/assignments': [buildAssignment(quiz)],
  });
  const id = await completeQuiz(context);

  context.store.dispatch(wentOnline());
  await advanceTime(10);

  expect(listBodies(context, 'POST /attempts/start')).toEqual([]);
  expect(listBodies(context, `PUT /attempts/${id}/answers`)).toEqual([]);
  expect(listBodies(context, SUBMIT_ROUTE)).toMatchObject([
    { id, assignmentId: 'assignment-1', lessonVersionId: 'murmurs-quiz-v1' },
  ]);
});

test('a queued result uses up an attempt of its assignment', async () => {
  const assignments = [buildAssignment(quiz, { maxAttempts: 1 })];
  const context = await launchOfflineWithDownload({ 'GET /me/assignments': assignments });
  await completeQuiz(context);

  await expect(context.store.dispatch(beginAttempt(quiz.id))).rejects.toMatchObject({
    code: 'attempts_exhausted',
  });
});

test("the submission time is on the server's clock", async () => {
  jest.setSystemTime(new Date('2026-01-05T10:00:00Z'));
  const context = await launchOfflineWithDownload();
  const serverTime = Date.parse('2026-01-05T09:00:00Z');
  context.store.dispatch(serverTimeReceived({ serverTime, deviceTime: Date.now() }));

  await completeQuiz(context);

  expect(selectUnsyncedAttempts(context.store.getState())[0].submittedAt).toMatch(
    /^2026-01-05T09:00:00/,
  );
});

test('a downloaded quiz starts on the device when the server takes 3 s', async () => {
  const context = await launchApp({ 'POST /attempts/start': () => new Promise(() => {}) });
  await context.store.dispatch(loadLesson(quiz.id));

  await advanceTime(3000, context.store.dispatch(beginAttempt(quiz.id)));

  expect(getAttempt(context).isOnServer).toBe(false);
});

test('a retake does not reopen an attempt whose result is pending', async () => {
  const context = await launchApp({ [SUBMIT_ROUTE]: networkError });
  await completeQuiz(context);

  await context.store.dispatch(beginAttempt(quiz.id));

  expect(getAttempt(context)).toMatchObject({ isOnServer: false, answers: [] });
});

test('a download does not replace the version of an open attempt', async () => {
  const context = await launchApp({ [`GET /lessons/${quiz.id}`]: { ...quiz, versionId: 'v2' } });
  await context.store.dispatch(beginAttempt(quiz.id));

  const lesson = await context.store.dispatch(loadLesson(quiz.id));

  expect(lesson.versionId).toBe('murmurs-quiz-v1');
});

describe('a quiz that is assigned while an attempt is open', () => {
  async function receiveAssignments({ store, fakeApi }: TestStore, assignments) {
    fakeApi.routes['GET /me/assignments'] = assignments;
    await store.dispatch(
      api.endpoints.listMyAssignments.initiate(undefined, { forceRefetch: true }),
    );
  }

  async function assignAfterFirstAnswer(assignment = buildAssignment(quiz)) {
    const context = await launchApp();
    await context.store.dispatch(beginAttempt(quiz.id));
    await selectAnswer(context, 'q1', [1]);
    context.store.dispatch(stepChanged({ attemptId: ATTEMPT_ID, stepIndex: 1 }));
    await receiveAssignments(context, [assignment]);
    return context;
  }

  test('starts offline as a new, empty attempt of the assignment', async () => {
    const context = await assignAfterFirstAnswer();
    context.store.dispatch(wentOffline());

    await context.store.dispatch(beginAttempt(quiz.id));

    expect(getAttempt(context).id).not.toBe(ATTEMPT_ID);
    expect(getAttempt(context)).toMatchObject({
      assignmentId: 'assignment-1',
      stepIndex: 0,
      answers: [],
    });
  });

  test('is refused offline when the assignment has no attempts left', async () => {
    const context = await assignAfterFirstAnswer(buildAssignment(quiz, { endedCount: 2 }));
    context.store.dispatch(wentOffline());

    await expect(context.store.dispatch(beginAttempt(quiz.id))).rejects.toMatchObject({
      code: 'attempts_exhausted',
    });
  });

  test('moves from an assignment that is past due to the open one', async () => {
    const context = await launchOfflineWithDownload({
      'GET /me/assignments': [buildAssignment(quiz)],
    });
    await context.store.dispatch(beginAttempt(quiz.id));
    await receiveAssignments(context, [
      buildAssignment(quiz, { dueAt: '2020-02-01T00:00:00Z' }),
      buildAssignment(quiz, { id: 'assignment-2' }),
    ]);

    await context.store.dispatch(beginAttempt(quiz.id));

    expect(getAttempt(context).assignmentId).toBe('assignment-2');
  });

  test('keeps its assignment while that one is open', async () => {
    const context = await launchOfflineWithDownload({
      'GET /me/assignments': [buildAssignment(quiz)],
    });
    await context.store.dispatch(beginAttempt(quiz.id));
    await receiveAssignments(context, [
      buildAssignment(quiz, { id: 'assignment-2' }),
      buildAssignment(quiz),
    ]);

    await context.store.dispatch(beginAttempt(quiz.id));

    expect(getAttempt(context).assignmentId).toBe('assignment-1');
  });
});

describe("an answer's sequence", () => {
  async function answerAt(...times: string[]) {
    const context = await launchApp();
    await context.store.dispatch(beginAttempt(quiz.id));
    for (const time of times) {
      jest.setSystemTime(new Date(time));
      await selectAnswer(context, 'q1');
    }
    return listBodies(context, ANSWER_ROUTE).map(({ sequence }) => sequence);
  }

  test('is the seconds since the start, so that the later of two devices wins', async () => {
    expect(await answerAt('2026-01-05T09:02:00Z')).toEqual([120]);
  });

  test('increases after the device clock is set back', async () => {
    expect(await answerAt('2026-01-05T09:02:00Z', '2020-01-01T00:00:00Z')).toEqual([120, 121]);
  });

  test('fits a 32-bit integer when the device clock is a century fast', async () => {
    expect(await answerAt('2126-01-05T09:00:00Z', '2126-01-05T09:01:00Z')).toEqual([
      1_073_741_824, 1_073_741_825,
    ]);
  });
});

test('a submission does not wait for a stalled answer', async () => {
  const context = await launchApp({ [ANSWER_ROUTE]: () => new Promise(() => {}) });

  await completeQuiz(context);

  expect(listBodies(context, SUBMIT_ROUTE)).toHaveLength(1);
});
