import { act } from 'expo-router/testing-library';

import { linkDeferred, selectPendingPath } from '@/src/data/session/pendingLinkSlice';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';

import { NotFoundScreen } from '../NotFoundScreen';

test('an unknown link is not deferred until after sign-in', async () => {
  const { store } = await renderScreen(<NotFoundScreen />, { user: null });
  act(() => void store.dispatch(linkDeferred('/unknown')));

  await pressControl('Sign in');

  expect(selectPendingPath(store.getState())).toBeNull();
});
