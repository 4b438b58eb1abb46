import { act } from 'expo-router/testing-library';

import { appForegrounded, wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { freeEntitlement } from '@/src/testing/entitlements';
import { networkError } from '@/src/testing/fakeApi';
import { flushFrames } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';

import { useSubscriptionRenewal } from '../useSubscriptionRenewal';

const endedEntitlement = {
  ...freeEntitlement,
  subscription: { planId: 'annual', expiresAt: '2020-01-01T00:00:00Z', active: false },
};

function RenewalHost() {
  useSubscriptionRenewal();
  return null;
}

async function renderRenewal(response) {
  const context = await renderScreen(<RenewalHost />, {
    routes: { 'GET /me/entitlement': endedEntitlement, 'POST /subscriptions': response },
    services: { billing: { getEntitlement: async () => ({ receipt: 'receipt-1' }) } },
  });
  await flushFrames();
  return context;
}

test.each([
  ['reconnection', [wentOffline(), wentOnline()]],
  ['return to the foreground', [appForegrounded()]],
])('retries a failed request on %s', async (_name, actions) => {
  const { store, fakeApi } = await renderRenewal(networkError);

  for (const action of actions) {
    act(() => void store.dispatch(action));
    await flushFrames();
  }

  expect(fakeApi.getRequests('POST /subscriptions')).toHaveLength(2);
});

test.each([
  ['fails', networkError],
  ['leaves the subscription ended', endedEntitlement],
])('sends one request when it %s', async (_name, response) => {
  const { fakeApi } = await renderRenewal(response);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(fakeApi.getRequests('POST /subscriptions')).toHaveLength(1);
});
