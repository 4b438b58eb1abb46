import { screen } from 'expo-router/testing-library';

import { selectIsSignedIn } from '@/src/data/session/sessionSlice';
import { premiumEntitlement } from '@/src/testing/entitlements';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator } from '@/src/testing/testStore';

import { DeleteAccountScreen } from '../DeleteAccountScreen';

async function confirmDeletion(response) {
  const { store } = await renderScreen(<DeleteAccountScreen />, {
    routes: { 'DELETE /me': response },
  });
  await pressControl('Delete my account and data');
  await pressControl('Delete for good');
  return store;
}

test('tells an educator what passes to the institution', async () => {
  await renderScreen(<DeleteAccountScreen />, { user: educator });

  expect(await screen.findByText(/They pass to your institution/)).toBeVisible();
});

test('tells a learner, who can be a former educator, that uploads leave their lessons', async () => {
  await renderScreen(<DeleteAccountScreen />);

  expect(await screen.findByText(/used one of your files says that it was removed/)).toBeVisible();
});

test('tells a subscriber to cancel in the store', async () => {
  await renderScreen(<DeleteAccountScreen />, {
    routes: { 'GET /me/entitlement': premiumEntitlement },
  });

  expect(await screen.findByText(/until you cancel it in your store account/)).toBeVisible();
});

test('sends nothing before the confirmation', async () => {
  const { fakeApi } = await renderScreen(<DeleteAccountScreen />);

  await pressControl('Delete my account and data');

  expect(fakeApi.getRequests('DELETE /me')).toEqual([]);
});

test('signs out after the deletion', async () => {
  const store = await confirmDeletion(null);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('stays signed in and says so when the request fails', async () => {
  const store = await confirmDeletion(networkError);

  expect(selectIsSignedIn(store.getState())).toBe(true);
  expect(await screen.findByText(/Check your connection/)).toBeVisible();
});
