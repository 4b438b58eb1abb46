import { credentialStorage } from '@/src/storage/credentialStorage';
import { freeEntitlement, premiumEntitlement } from '@/src/testing/entitlements';
import { createTestStore, learner } from '@/src/testing/testStore';

import { api } from '../api';
import { selectHasPremium } from '../entitlementSlice';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-01T12:00:00Z') }));

async function loadEntitlement(entitlement) {
  const testStore = await createTestStore({
    routes: { 'GET /me/entitlement': entitlement, 'GET /me': learner },
  });
  await testStore.store.dispatch(api.endpoints.getEntitlement.initiate());
  return testStore;
}

test('keeps premium after a restart without a network', async () => {
  const { persistor } = await loadEntitlement(premiumEntitlement);
  await persistor.flush();

  const { store } = await createTestStore({ user: null, isOnline: false });

  expect(selectHasPremium(store.getState())).toBe(true);
});

test("does not restore an account's data without its session", async () => {
  const { persistor } = await loadEntitlement(premiumEntitlement);
  await persistor.flush();
  await credentialStorage.removeItem('bellside.session');

  const { store } = await createTestStore({ user: null });

  expect(selectHasPremium(store.getState())).toBe(false);
});

test('premium lapses when the stored license ends', async () => {
  const license = {
    institutionName: 'School',
    endsAt: '2026-03-02T00:00:00Z',
    trial: true,
    active: true,
  };
  const { store } = await loadEntitlement({
    premium: true,
    subscription: null,
    licenses: [license],
  });
  expect(selectHasPremium(store.getState())).toBe(true);

  jest.setSystemTime(new Date('2026-03-02T00:00:01Z'));

  expect(selectHasPremium(store.getState())).toBe(false);
});

test('refetches active queries when access changes', async () => {
  const { store, fakeApi } = await loadEntitlement(freeEntitlement);
  await store.dispatch(api.endpoints.getMe.initiate());

  fakeApi.routes['GET /me/entitlement'] = premiumEntitlement;
  store.dispatch(api.util.invalidateTags(['entitlement']));
  await jest.advanceTimersByTimeAsync(100);

  expect(fakeApi.getRequests('GET /me')).toHaveLength(2);
});
