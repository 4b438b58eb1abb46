import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';

import { fakeFiles } from '@/src/testing/fakeFileSystem';

import { createStateStorage } from '../stateStorage';

const FIRST_VALUE = 'a'.repeat(500_001);
const SECOND_VALUE = 'b'.repeat(500_001);

test('reads a long value that an earlier version stored in its row', async () => {
  await AsyncStorage.setItem('key', FIRST_VALUE);

  expect(await createStateStorage().getItem('key')).toBe(FIRST_VALUE);
});

test('a long value replaces another', async () => {
  await createStateStorage().setItem('key', FIRST_VALUE);
  await createStateStorage().setItem('key', SECOND_VALUE);

  expect(await createStateStorage().getItem('key')).toBe(SECOND_VALUE);
});

test('a short value deletes the file that another instance wrote', async () => {
  await createStateStorage().setItem('key', FIRST_VALUE);

  await createStateStorage().setItem('key', 'short');

  expect(fakeFiles.size).toBe(0);
});

test('removing a key deletes a file that its row does not refer to', async () => {
  await createStateStorage().setItem('key', FIRST_VALUE);
  await AsyncStorage.setItem('key', 'short');

  await createStateStorage().removeItem('key');

  expect(fakeFiles.size).toBe(0);
});

test('of two overlapping writes, the later one wins', async () => {
  const storage = createStateStorage();

  await Promise.all([storage.setItem('key', FIRST_VALUE), storage.setItem('key', 'short')]);

  expect(await storage.getItem('key')).toBe('short');
});

test('a write that is interrupted before its move is read whole', async () => {
  await createStateStorage().setItem('key', FIRST_VALUE);
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(() => {
    throw new Error('interrupted');
  });
  await expect(createStateStorage().setItem('key', SECOND_VALUE)).rejects.toThrow('interrupted');

  expect(await createStateStorage().getItem('key')).toBe(SECOND_VALUE);
});
