import { shareAsync } from 'expo-sharing';

import { signedOut } from '@/src/data/session/signedOut';
import { fakeFiles } from '@/src/testing/fakeFileSystem';
import { createTestStore } from '@/src/testing/testStore';

import { shareCsvFile } from '../shareCsvFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

test('shares a local file, which is all that the share sheet accepts', async () => {
  await shareCsvFile('grades.csv', 'Name');

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/exports/grades.csv');
});

test('sign-out deletes the shared file', async () => {
  const { store } = await createTestStore();
  await shareCsvFile('grades.csv', 'Name');

  store.dispatch(signedOut());

  expect(fakeFiles.size).toBe(0);
});
