import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createErrorResponse } from '@/src/testing/fakeApi';
import { renderScreen } from '@/src/testing/renderScreen';
import { enqueueResult, RESULT_ROUTE } from '@/src/testing/submissions';

import { UnsyncedResults } from '../UnsyncedResults';

async function renderRefusedResult() {
  const routes = { [RESULT_ROUTE]: createErrorResponse(409, 'closed', 'This quiz has closed.') };
  const { store, fakeApi } = await renderScreen(<UnsyncedResults />, { routes });
  act(() => enqueueResult(store, 'Gallops'));
  await screen.findByText('This quiz has closed.');
  return fakeApi;
}

test('counts pending results', async () => {
  const { store } = await renderScreen(<UnsyncedResults />, { isOnline: false });

  act(() => ['Gallops', 'Murmurs'].forEach((itemId) => enqueueResult(store, itemId)));

  expect(screen.getByText('2 results')).toBeVisible();
});

test('resends a refused result', async () => {
  const fakeApi = await renderRefusedResult();
  fakeApi.routes[RESULT_ROUTE] = null;

  fireEvent.press(screen.getByRole('button', { name: 'Retry Gallops' }));

  await waitFor(() => expect(screen.queryByText('Not synced yet')).toBeNull());
  expect(fakeApi.getRequests(RESULT_ROUTE)).toHaveLength(2);
});

test('asks before discarding a refused result', async () => {
  await renderRefusedResult();

  fireEvent.press(screen.getByRole('button', { name: 'Discard Gallops' }));
  expect(screen.getByText('Discard this result?')).toBeVisible();
  fireEvent.press(screen.getByLabelText('Discard'));

  expect(screen.queryByText('Not synced yet')).toBeNull();
});
