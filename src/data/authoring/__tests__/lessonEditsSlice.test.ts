import { createErrorResponse } from '@/src/testing/fakeApi';
import { createTestStore, educator, learner, signInAs } from '@/src/testing/testStore';

import { api } from '../../api';
import { signedOut } from '../../session/signedOut';
import { startLesson } from '../lessonEditing';
import { selectLessonEdits } from '../lessonEditsSlice';

beforeEach(() => jest.useFakeTimers());

async function createStoreWithEdit() {
  const { store, fakeApi } = await createTestStore({
    user: educator,
    routes: { 'GET /me': createErrorResponse(401, 'unauthorized') },
  });
  store.dispatch(startLesson('quiz'));
  return {
    store,
    expireSession: () => store.dispatch(api.endpoints.getMe.initiate()),
    signIn: (user) => signInAs(store, fakeApi, user),
    countEdits: () => Object.keys(selectLessonEdits(store.getState())).length,
  };
}

test('unsaved edits survive an expired session', async () => {
  const { expireSession, signIn, countEdits } = await createStoreWithEdit();

  await expireSession();
  await signIn(educator);

  expect(countEdits()).toBe(1);
});

test('another account does not inherit the edits of an expired session', async () => {
  const { expireSession, signIn, countEdits } = await createStoreWithEdit();

  await expireSession();
  await signIn(learner);

  expect(countEdits()).toBe(0);
});

test('signing out erases unsaved edits', async () => {
  const { store, countEdits } = await createStoreWithEdit();

  store.dispatch(signedOut());

  expect(countEdits()).toBe(0);
});

test('edits without an owner take the account of the current session', async () => {
  const { store } = await createTestStore({ user: null, routes: { 'GET /me': educator } });

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(store.getState().lessonEdits.accountId).toBe('educator-1');
});
