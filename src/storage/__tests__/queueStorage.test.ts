import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueueStorage } from '../queueStorage';

function writeIds(storage, ids) {
  const items = JSON.stringify(ids.map((id) => ({ id })));
  return storage.setItem('queue', JSON.stringify({ items }));
}

async function readIds() {
  const { items } = JSON.parse(await AsyncStorage.getItem('queue'));
  return JSON.parse(items).map(({ id }) => id);
}

test("a tab's write preserves the items of another tab", async () => {
  await writeIds(createQueueStorage(), ['first']);

  await writeIds(createQueueStorage(), ['second']);

  expect(await readIds()).toEqual(['first', 'second']);
});

test('a tab removes only its own item', async () => {
  const storage = createQueueStorage();
  await writeIds(storage, ['first']);
  await writeIds(createQueueStorage(), ['second']);

  await writeIds(storage, []);

  expect(await readIds()).toEqual(['second']);
});

test('replaces malformed JSON', async () => {
  await AsyncStorage.setItem('queue', '{"items":');

  await writeIds(createQueueStorage(), ['first']);

  expect(await readIds()).toEqual(['first']);
});

test('writes again after a failed write', async () => {
  const storage = createQueueStorage();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await expect(writeIds(storage, ['first'])).rejects.toThrow('disk full');

  await writeIds(storage, ['first', 'second']);

  expect(await readIds()).toEqual(['first', 'second']);
});
