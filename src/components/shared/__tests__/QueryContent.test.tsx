import { screen } from 'expo-router/testing-library';

import { renderScreen } from '@/src/testing/renderScreen';

import { QueryContent } from '../QueryContent';

test('Retry is busy while a failed query refetches', async () => {
  const query = { error: { status: null, code: 'timeout' }, isFetching: true, refetch: jest.fn() };

  await renderScreen(<QueryContent query={query}>{() => null}</QueryContent>);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
});
