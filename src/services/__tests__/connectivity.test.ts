import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState, Platform } from 'react-native';

import { api } from '@/src/data/api';
import { selectIsOnline } from '@/src/data/connectivitySlice';
import { networkError } from '@/src/testing/fakeApi';
import { createTestStore } from '@/src/testing/testStore';

import { startConnectivityMonitor } from '../connectivity';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
const requestHealth = jest.spyOn(axios, 'head');
let stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  NetInfo.refresh.mockClear();
  requestHealth.mockRejectedValue(new Error('Network Error'));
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

test('is offline at once without a network', async () => {
  const { store, emitState } = await startMonitor();

  emitState({ isConnected: false, isInternetReachable: false });

  expect(selectIsOnline(store.getState())).toBe(false);
});

test('is offline on a network where the server does not answer', async () => {
  const { store, emitState } = await startMonitor();

  emitState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(false);
});

test('is online again when the server answers', async () => {
  const { store, configuration } = await startMonitor({ isOnline: false });

  await configuration.reachabilityTest({ ok: true });

  expect(selectIsOnline(store.getState())).toBe(true);
});

testOnAndroid('stays online on a network that has the server but no internet', async () => {
  requestHealth.mockResolvedValue({ status: 200 });
  const { store, emitState } = await startMonitor();

  emitState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(true);
});

test('a failed request does not override a later answer from the server', async () => {
  const { store, configuration, emitState } = await startMonitor();

  emitState({ isConnected: true, isInternetReachable: false });
  await configuration.reachabilityTest({ ok: true });
  await jest.advanceTimersByTimeAsync(0);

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
