import { api, type User } from '@/src/data/api';
import { wentOffline } from '@/src/data/connectivitySlice';
import { restoreStore, type AppStore, type RestoredStore } from '@/src/data/store';

import { installFakeApi, type FakeApi, type FakeRoutes } from './fakeApi';

export const learner: User = {
  id: 'learner-1',
  email: 'learner@example.com',
  displayName: 'Test Learner',
  role: 'learner',
  institutionId: null,
  emailVerified: true,
  hasPassword: true,
  createdAt: '2026-01-05T09:00:00Z',
};

export const educator: User = {
  ...learner,
  id: 'educator-1',
  email: 'educator@example.com',
  displayName: 'Test Educator',
  role: 'educator',
  institutionId: 'institution-1',
};

export type TestStoreOptions = {
  /** Null leaves the store as it was restored, which in a new test is signed out. */
  user?: User | null;
  routes?: FakeRoutes;
  isOnline?: boolean;
};

export type TestStore = RestoredStore & { fakeApi: FakeApi };

const createdStores: AppStore[] = [];

// An unused query starts a 60 s removal timer, which under real timers keeps Jest's worker alive.
afterAll(() => createdStores.forEach((store) => store.dispatch(api.util.resetApiState())));

/** Starts a session whose token is `token-of-<user.id>`. */
export async function signInAs(store: AppStore, fakeApi: FakeApi, user: User): Promise<void> {
  fakeApi.routes['POST /auth/signin'] = { token: `token-of-${user.id}`, user };
  const signInRequest = { email: user.email, password: 'password' };
  await store.dispatch(api.endpoints.signIn.initiate({ signInRequest })).unwrap();
}

/** Restores the real store over a fake API. A second call in one test is an app restart. */
export async function createTestStore({
  user = learner,
  routes,
  isOnline = true,
}: TestStoreOptions = {}): Promise<TestStore> {
  const fakeApi = installFakeApi(routes);
  const { store, persistor } = await restoreStore();
  createdStores.push(store);
  if (user) await signInAs(store, fakeApi, user);
  if (!isOnline) store.dispatch(wentOffline());
  return { store, persistor, fakeApi };
}
