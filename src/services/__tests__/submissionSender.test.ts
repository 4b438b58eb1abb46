import AsyncStorage from '@react-native-async-storage/async-storage';

import { wentOnline } from '@/src/data/connectivitySlice';
import { signedOut } from '@/src/data/session/signedOut';
import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { submissionRetried } from '@/src/data/submissions/submissionsSlice';
import { createErrorResponse, FakeResponse, networkError } from '@/src/testing/fakeApi';
import { enqueueResult, RESULT_ROUTE } from '@/src/testing/submissions';
import { createTestStore, educator, learner, signInAs } from '@/src/testing/testStore';

import { startSubmissionSender } from '../submissionSender';

const HOUR_MS = 3_600_000;
let stopSender;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopSender());

async function startQueue(response = null, options = {}) {
  const { store, persistor, fakeApi } = await createTestStore({
    routes: { [RESULT_ROUTE]: response },
    ...options,
  });
  stopSender = startSubmissionSender({ store, persistor });
  return {
    store,
    fakeApi,
    getQueue: () => selectSubmissions(store.getState()),
    getSentIds: () => fakeApi.getRequests(RESULT_ROUTE).map(({ body }) => body.itemId),
  };
}

function advanceTime(durationMs = 100) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

test('stores a result before sending it', async () => {
  let storedAtSend;
  const { store, getQueue } = await startQueue(async () => {
    storedAtSend = await AsyncStorage.getItem('bellside.submissions');
  });

  enqueueResult(store, 's3-gallop');
  await advanceTime();

  expect(storedAtSend).toContain('s3-gallop');
  expect(getQueue()).toEqual([]);
});

test('holds results while offline and sends them in order on reconnection', async () => {
  const { store, getSentIds } = await startQueue(null, { isOnline: false });
  enqueueResult(store, 'first');
  enqueueResult(store, 'second');
  await advanceTime(HOUR_MS);
  expect(getSentIds()).toEqual([]);

  store.dispatch(wentOnline());
  await advanceTime();

  expect(getSentIds()).toEqual(['first', 'second']);
});

test('sends a stored result after a restart', async () => {
  const { store } = await startQueue(null, { isOnline: false });
  enqueueResult(store, 'first');
  await advanceTime();
  stopSender();

  const { getSentIds } = await startQueue(null, { user: null });
  await advanceTime();

  expect(getSentIds()).toEqual(['first']);
});

test('an invalid stored item does not discard the others', async () => {
  const { store } = await startQueue(null, { isOnline: false });
  enqueueResult(store, 'first');
  await advanceTime();
  stopSender();
  const stored = JSON.parse(await AsyncStorage.getItem('bellside.submissions'));
  const items = JSON.stringify([{ id: 'invalid' }, ...JSON.parse(stored.items)]);
  await AsyncStorage.setItem('bellside.submissions', JSON.stringify({ ...stored, items }));

  const { getSentIds } = await startQueue(null, { user: null });
  await advanceTime();

  expect(getSentIds()).toEqual(['first']);
});

test.each([
  ['a network error', networkError],
  ['a 503', createErrorResponse(503, 'unavailable')],
])('keeps a result pending after %s and doubles the delay', async (_name, response) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.999);
  const { store, getQueue, getSentIds } = await startQueue(response);

  enqueueResult(store, 'first');
  await advanceTime(15_000);
  random.mockRestore();

  // At 0, 2, 6 and 14 s.
  expect(getSentIds()).toHaveLength(4);
  expect(getQueue()).toMatchObject([{ failure: null }]);
});

test('a result that keeps failing does not block the next one', async () => {
  const { store, getQueue } = await startQueue(({ body }) =>
    body.itemId === 'first' ? createErrorResponse(500, 'internal') : null,
  );

  enqueueResult(store, 'first');
  enqueueResult(store, 'second');
  await advanceTime();

  expect(getQueue()).toMatchObject([{ title: 'first' }]);
});

test('keeps a refused result with its reason until Retry', async () => {
  const { store, fakeApi, getQueue, getSentIds } = await startQueue(
    createErrorResponse(409, 'closed', 'This quiz has closed.'),
  );
  enqueueResult(store, 'first');
  await advanceTime(HOUR_MS);
  expect(getSentIds()).toHaveLength(1);
  expect(getQueue()).toMatchObject([{ failure: { message: 'This quiz has closed.' } }]);

  fakeApi.routes[RESULT_ROUTE] = null;
  store.dispatch(submissionRetried(getQueue()[0].id));
  await advanceTime();

  expect(getQueue()).toEqual([]);
});

test('resends a throttled result after Retry-After', async () => {
  const { store, getSentIds } = await startQueue(
    new FakeResponse(429, { code: 'throttled' }, { 'retry-after': '60' }),
  );
  enqueueResult(store, 'first');

  await advanceTime(59_000);
  expect(getSentIds()).toHaveLength(1);

  await advanceTime(2000);
  expect(getSentIds()).toHaveLength(2);
});

test('resends a result refused with 401 after the next sign-in', async () => {
  const { store, fakeApi, getSentIds } = await startQueue(createErrorResponse(401, 'unauthorized'));
  enqueueResult(store, 'first');
  await advanceTime();

  fakeApi.routes[RESULT_ROUTE] = null;
  await signInAs(store, fakeApi, learner);
  await advanceTime();

  expect(getSentIds()).toEqual(['first', 'first']);
});

test("neither shows nor sends another account's results", async () => {
  const { store, fakeApi, getQueue, getSentIds } = await startQueue(null, { isOnline: false });
  enqueueResult(store, 'first');

  store.dispatch(signedOut());
  await signInAs(store, fakeApi, educator);
  store.dispatch(wentOnline());
  await advanceTime(HOUR_MS);

  expect(getQueue()).toEqual([]);
  expect(getSentIds()).toEqual([]);
});

test('a newer result replaces an unsent one with the same key', async () => {
  const { store, getSentIds } = await startQueue(null, { isOnline: false });
  enqueueResult(store, 'older', 'key');
  enqueueResult(store, 'newer', 'key');

  store.dispatch(wentOnline());
  await advanceTime();

  expect(getSentIds()).toEqual(['newer']);
});

test('sends a replacement that was queued while its predecessor was in flight', async () => {
  const { store, getSentIds } = await startQueue(
    () => new Promise((resolve) => setTimeout(resolve, 1000)),
  );
  enqueueResult(store, 'older', 'key');
  await advanceTime();

  enqueueResult(store, 'newer', 'key');
  await advanceTime(3000);

  expect(getSentIds()).toEqual(['older', 'newer']);
});
