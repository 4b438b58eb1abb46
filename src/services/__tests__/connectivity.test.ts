import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { api } from '@/src/data/api';
import { selectIsOnline } from '@/src/data/connectivitySlice';
import { networkError } from '@/src/testing/fakeApi';
import { createTestStore } from '@/src/testing/testStore';

import { startConnectivityMonitor } from '../connectivity';

let stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  NetInfo.refresh.mockClear();
});
afterEach(() => stopMonitor());

async function startMonitor(options) {
  const { store } = await createTestStore(options);
  stopMonitor = startConnectivityMonitor(store);
  return {
    store,
    configuration: NetInfo.configure.mock.lastCall[0],
    emitState: NetInfo.addEventListener.mock.lastCall[0],
  };
}

test("checks reachability against the app's own server", async () => {
  const { configuration } = await startMonitor();

  expect(configuration.reachabilityUrl).toBe('http://localhost:8080/api/health');
});

test('is online when the server answers on a network without internet', async () => {
  const { store, configuration, emitState } = await startMonitor();
  emitState({ isConnected: true, isInternetReachable: false });
  expect(selectIsOnline(store.getState())).toBe(false);

  await configuration.reachabilityTest({ ok: true });

  expect(selectIsOnline(store.getState())).toBe(true);
});

test('checks again as soon as a request goes unanswered', async () => {
  const { store } = await startMonitor({ routes: { 'GET /me': networkError } });

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('checks again on return to the foreground', async () => {
  await startMonitor();
  const emitAppState = AppState.addEventListener.mock.lastCall[1];

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
