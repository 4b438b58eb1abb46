import type { ReactElement } from 'react';

import { nursingClass } from './classFixtures';
import type { FakeRoutes } from './fakeApi';
import { renderScreen } from './renderScreen';
import { educator, type TestStore } from './testStore';

type FakeSocket = {
  url: string;
  protocols: string[];
  close: jest.Mock;
  onmessage?: () => void;
  onclose?: () => void;
};

/** Replaces WebSocket, and returns the list that each new socket is added to. */
export function installFakeSockets(): FakeSocket[] {
  const sockets: FakeSocket[] = [];
  const WebSocket = jest.fn((url: string, protocols: string[]) => {
    sockets.push({ url, protocols, close: jest.fn() });
    return sockets.at(-1);
  });
  Object.assign(globalThis, { WebSocket });
  return sockets;
}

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
