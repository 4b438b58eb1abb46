import { api } from '@/src/data/api';
import { wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { loadLesson } from '@/src/data/lessons/loadLesson';
import { signedOut } from '@/src/data/session/signedOut';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { buildLessonRoutes, quiz } from '@/src/testing/lessonFixtures';
import { createTestStore, educator, learner, signInAs } from '@/src/testing/testStore';

import { recordAnswer } from '../attemptActions';
import { selectOpenAttempt, selectOpenAttempts } from '../attemptsSlice';
import { beginAttempt } from '../beginAttempt';

const routes = { ...buildLessonRoutes(quiz), 'GET /me': createErrorResponse(401, 'unauthorized') };
const expectedAttempts = [{ isOnServer: false, answers: [{ blockId: 'q1' }] }];

beforeEach(() => jest.useFakeTimers());

async function answerOffline() {
  const context = await createTestStore({ routes });
  const { store } = context;
  await store.dispatch(loadLesson(quiz.id));
  store.dispatch(wentOffline());
  await store.dispatch(beginAttempt(quiz.id));
  store.dispatch(recordAnswer(selectOpenAttempt(store.getState(), quiz.id).id, 'q1', [0]));
  store.dispatch(wentOnline());
  return context;
}

const expireSession = (store) => store.dispatch(api.endpoints.getMe.initiate());

test('an attempt begun offline resumes after an expired session and a restart', async () => {
  const { store, persistor } = await answerOffline();
  await expireSession(store);
  await persistor.flush();

  const restarted = await createTestStore({ routes });
  await restarted.store.dispatch(beginAttempt(quiz.id));

  expect(selectOpenAttempts(restarted.store.getState())).toMatchObject(expectedAttempts);
});

test('another account does not get the attempt', async () => {
  const { store, fakeApi } = await answerOffline();
  await expireSession(store);

  await signInAs(store, fakeApi, educator);

  expect(selectOpenAttempts(store.getState())).toEqual([]);
});

test("another account's sign-in deletes the attempt", async () => {
  const { store, fakeApi } = await answerOffline();
  await expireSession(store);
  expect(store.getState().suspendedAttempts.items).toHaveLength(1);

  await signInAs(store, fakeApi, educator);

  expect(store.getState().suspendedAttempts.items).toEqual([]);
});

test('signing out erases a restored attempt', async () => {
  const { store, fakeApi } = await answerOffline();
  await expireSession(store);
  await signInAs(store, fakeApi, learner);

  store.dispatch(signedOut());
  await signInAs(store, fakeApi, learner);

  expect(selectOpenAttempts(store.getState())).toEqual([]);
});
