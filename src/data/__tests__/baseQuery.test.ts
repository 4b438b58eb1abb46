import { createErrorResponse, FakeResponse, networkError } from '@/src/testing/fakeApi';
import { createTestStore, educator, learner, signInAs } from '@/src/testing/testStore';

import { api } from '../api';
import { getErrorMessage } from '../errorMessages';
import { getServerTime } from '../serverClockSlice';
import { selectUser } from '../session/sessionSlice';
import { signedOut } from '../session/signedOut';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T12:00:00Z') }));

async function requestProfile(response) {
  const { store, fakeApi } = await createTestStore({ routes: { 'GET /me': response } });
  const { error } = await store.dispatch(api.endpoints.getMe.initiate());
  return { state: store.getState(), fakeApi, error };
}

test('sends the session token as a bearer header', async () => {
  const { fakeApi } = await requestProfile(learner);

  expect(fakeApi.getRequests('GET /me')[0].authorization).toBe('Bearer token-of-learner-1');
});

test('signs out when the server refuses the token', async () => {
  const { state } = await requestProfile(createErrorResponse(401, 'unauthorized'));

  expect(selectUser(state)).toBeNull();
});

test.each([
  ['a wrong password', createErrorResponse(401, 'invalid_credentials')],
  ['a network error', networkError],
])('keeps the session after %s', async (_name, response) => {
  const { state } = await requestProfile(response);

  expect(selectUser(state)).toEqual(learner);
});

test.each([
  ['response', learner],
  ['refusal', createErrorResponse(401, 'unauthorized')],
])('ignores a late %s for the previous account', async (_name, response) => {
  const routes = { 'GET /me': () => new Promise((resolve) => setTimeout(resolve, 1000, response)) };
  const { store, fakeApi } = await createTestStore({ routes });
  store.dispatch(api.endpoints.getMe.initiate());
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(signedOut());
  await signInAs(store, fakeApi, educator);
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectUser(store.getState())).toEqual(educator);
});

test("corrects the device's clock by the Date header", async () => {
  const { state } = await requestProfile(
    new FakeResponse(200, learner, { date: 'Sun, 01 Mar 2026 13:30:00 GMT' }),
  );

  expect(getServerTime(state).toISOString()).toBe('2026-03-01T13:30:00.000Z');
});

test('ignores the Date header of a response that may come from a cache', async () => {
  const headers = { date: 'Sun, 01 Mar 2026 13:30:00 GMT', 'cache-control': 'max-age=3600' };

  const { state } = await requestProfile(new FakeResponse(200, learner, headers));

  expect(getServerTime(state).getTime()).toBe(Date.now());
});

test("words a proxy's error page without its content", async () => {
  const { error } = await requestProfile(new FakeResponse(502, '<h1>Bad Gateway</h1>'));

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
