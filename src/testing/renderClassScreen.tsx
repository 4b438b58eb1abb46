import type { ReactElement } from 'react';

import { nursingClass } from './classFixtures';
import type { FakeRoutes } from './fakeApi';
import { type FakeSocket, installFakeSockets } from './fakeSockets';
import { renderScreen } from './renderScreen';
import { educator, type TestStore } from './testStore';

/** Renders a screen of `nursingClass` for its educator. `query` holds further route parameters. */
export async function renderClassScreen(
  element: ReactElement,
  routes: FakeRoutes,
  query = '',
): Promise<TestStore & { sockets: FakeSocket[] }> {
  const sockets = installFakeSockets();
  const testStore = await renderScreen(element, {
    user: educator,
    url: `/screen-under-test?classId=${nursingClass.id}&${query}`,
    routes: { 'GET /classes/class-1': nursingClass, ...routes },
  });
  return { ...testStore, sockets };
}
