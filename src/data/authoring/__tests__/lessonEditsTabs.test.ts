import AsyncStorage from '@react-native-async-storage/async-storage';
import mapValues from 'lodash/mapValues';

import { createTestStore, educator, learner } from '@/src/testing/testStore';

import { signedOut } from '../../session/signedOut';
import { createLessonContent } from '../lessonContent';
import { lessonEditCleared, lessonEdited, selectLessonEdits } from '../lessonEditsSlice';

// A browser tab has its own module instances, and shares only the storage.
let createSecondStore: typeof createTestStore;
const mockStorage = AsyncStorage;
jest.isolateModules(() => {
  jest.doMock('@react-native-async-storage/async-storage', () => mockStorage);
  createSecondStore = jest.requireActual('@/src/testing/testStore').createTestStore;
});

beforeEach(() => jest.useFakeTimers());

const buildEdit = (title) => ({
  baseRevision: 1,
  content: { ...createLessonContent('quiz'), title },
});

async function openTab(createStore, user = null) {
  const { store, persistor } = await createStore({ user });
  await persistor.flush();
  function dispatchAndFlush(action) {
    store.dispatch(action);
    return persistor.flush();
  }
  return {
    dispatchAndFlush,
    setTitle: (lessonId, title) =>
      dispatchAndFlush(lessonEdited({ lessonId, edit: buildEdit(title) })),
  };
}

/** Both tabs have loaded the edit of lesson `a`, titled "Murmurs". */
async function openTwoTabs() {
  const firstTab = await openTab(createTestStore, educator);
  await firstTab.setTitle('a', 'Murmurs');
  return [firstTab, await openTab(createSecondStore)];
}

async function restoreTitles() {
  const { store } = await createTestStore({ user: null });
  return mapValues(selectLessonEdits(store.getState()), 'content.title');
}

test("a tab's write preserves a lesson that another tab added", async () => {
  const [firstTab, secondTab] = await openTwoTabs();
  await firstTab.setTitle('b', 'Gallops');

  await secondTab.setTitle('c', 'Rubs');

  expect(await restoreTitles()).toEqual({ a: 'Murmurs', b: 'Gallops', c: 'Rubs' });
});

test("a tab's stale copy does not replace another tab's edit", async () => {
  const [firstTab, secondTab] = await openTwoTabs();
  await firstTab.setTitle('a', 'Gallops');

  await secondTab.setTitle('c', 'Rubs');

  expect(await restoreTitles()).toEqual({ a: 'Gallops', c: 'Rubs' });
});

test("clearing a stale copy does not remove another tab's edit", async () => {
  const [firstTab, secondTab] = await openTwoTabs();
  await firstTab.setTitle('a', 'Gallops');

  await secondTab.dispatchAndFlush(lessonEditCleared('a'));

  expect(await restoreTitles()).toEqual({ a: 'Gallops' });
});

test('a tab does not restore an edit that another tab cleared', async () => {
  const [firstTab, secondTab] = await openTwoTabs();
  await firstTab.dispatchAndFlush(lessonEditCleared('a'));

  await secondTab.setTitle('c', 'Rubs');

  expect(await restoreTitles()).toEqual({ c: 'Rubs' });
});

test('the write after a failed one stores its edit', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const tab = await openTab(createTestStore, educator);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await tab.setTitle('a', 'Murmurs');

  await tab.setTitle('b', 'Gallops');

  expect(await restoreTitles()).toEqual({ a: 'Murmurs', b: 'Gallops' });
});

test('signing out erases the edits of every tab', async () => {
  const [firstTab, secondTab] = await openTwoTabs();
  await secondTab.setTitle('c', 'Rubs');

  await firstTab.dispatchAndFlush(signedOut());

  expect(await restoreTitles()).toEqual({});
});

test("another account's sign-in after an expiry erases the edits of every tab", async () => {
  const [firstTab, secondTab] = await openTwoTabs();
  await secondTab.setTitle('c', 'Rubs');
  await firstTab.dispatchAndFlush(signedOut({ accountId: educator.id }));

  await openTab(createTestStore, learner);

  expect(await restoreTitles()).toEqual({});
});

test('restores the edits of stored version 0', async () => {
  const fields = { byLessonId: { a: buildEdit('Murmurs') }, expiredAccountId: null };
  const stored = mapValues({ ...fields, _persist: { version: 0 } }, (value) =>
    JSON.stringify(value),
  );
  await AsyncStorage.setItem('bellside.lessonEdits', JSON.stringify(stored));

  expect(await restoreTitles()).toEqual({ a: 'Murmurs' });
});
