import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { selectUser } from '@/src/data/session/sessionSlice';
import { signedOut } from '@/src/data/session/signedOut';
import { createErrorResponse, networkError } from '@/src/testing/fakeApi';
import { enqueueResult, RESULT_ROUTE } from '@/src/testing/submissions';
import { createTestStore, educator, learner, signInAs } from '@/src/testing/testStore';

import { startSubmissionSender } from '../submissionSender';

const PARAMETERS = { seed: 20260105, numRuns: 60 };
const LATENCY_MS = 200;
const HOUR_MS = 3_600_000;

const RESPONSES = {
  accepted: null,
  unreachable: networkError,
  unauthorized: createErrorResponse(401, 'unauthorized'),
  refused: createErrorResponse(409, 'closed'),
  throttled: createErrorResponse(429, 'throttled'),
  unavailable: createErrorResponse(503, 'unavailable'),
};

const scenarios = fc.record({
  events: fc.array(
    fc.record({
      type: fc.constantFrom(
        'enqueue',
        'enqueue',
        'switchAccount',
        'disconnect',
        'connect',
        'restart',
      ),
      user: fc.constantFrom(learner, educator),
      pauseMs: fc.constantFrom(0, 100, 5000),
    }),
    { minLength: 5, maxLength: 25 },
  ),
  outcomes: fc.array(fc.constantFrom(...Object.keys(RESPONSES)), { maxLength: 12 }),
});

/** Plays `events` against a server that answers with `outcomes` and then accepts everything. */
async function runScenario({ events, outcomes }) {
  await AsyncStorage.clear();
  const owners = new Map();
  const requests = [];
  const routes = {
    [RESULT_ROUTE]: async ({ body, authorization }) => {
      const outcome = outcomes[requests.length] ?? 'accepted';
      requests.push({ itemId: body.itemId, authorization, outcome });
      await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
      return RESPONSES[outcome];
    },
  };
  let app = await createTestStore({ routes });
  let stopSender = startSubmissionSender(app);

  async function switchAccount(user) {
    app.store.dispatch(signedOut());
    await signInAs(app.store, app.fakeApi, user);
  }

  for (const [index, { type, user, pauseMs }] of events.entries()) {
    const currentUser = selectUser(app.store.getState());
    if (type === 'enqueue' && currentUser) {
      owners.set(`item-${index}`, currentUser.id);
      enqueueResult(app.store, `item-${index}`);
    }
    if (type === 'switchAccount') await switchAccount(user);
    if (type === 'disconnect') app.store.dispatch(wentOffline());
    if (type === 'connect') app.store.dispatch(wentOnline());
    if (type === 'restart') {
      // The old process writes nothing more, so a response in flight is lost.
      stopSender();
      await app.persistor.flush();
      app.persistor.pause();
      app = await createTestStore({ routes, user: null });
      stopSender = startSubmissionSender(app);
    }
    await jest.advanceTimersByTimeAsync(pauseMs);
  }

  // Each remaining 401 takes one more sign-in.
  app.store.dispatch(wentOnline());
  for (let round = 0; round <= outcomes.length; round++) {
    for (const user of [learner, educator]) {
      await switchAccount(user);
      await jest.advanceTimersByTimeAsync(HOUR_MS);
    }
  }
  stopSender();
  return { owners, requests, remaining: app.store.getState().submissions.items };
}

beforeEach(() => jest.useFakeTimers());

test("every request carries the token of the result's own account", () =>
  fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { owners, requests } = await runScenario(scenario);

      for (const { itemId, authorization } of requests) {
        expect(authorization).toBe(`Bearer token-of-${owners.get(itemId)}`);
      }
    }),
    PARAMETERS,
  ));

test('every result ends up accepted, or on the device as refused', () =>
  fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { owners, requests, remaining } = await runScenario(scenario);

      const acceptedIds = requests
        .filter(({ outcome }) => outcome === 'accepted')
        .map(({ itemId }) => itemId);
      const refusedIds = remaining
        .filter(({ failure }) => failure?.status === 409)
        .map(({ title }) => title);
      expect(new Set([...acceptedIds, ...refusedIds])).toEqual(new Set(owners.keys()));
      expect(remaining).toHaveLength(refusedIds.length);
    }),
    PARAMETERS,
  ));
