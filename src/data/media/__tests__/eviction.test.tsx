import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Provider } from 'react-redux';

import { useMediaDownload } from '@/src/hooks/useMediaDownload';
import { fakeFiles } from '@/src/testing/fakeFileSystem';
import { createTestStore } from '@/src/testing/testStore';

import { cacheMedia } from '../mediaCache';
import { selectCachedFiles } from '../mediaCacheSlice';

const DAY_MS = 86_400_000;

// Two such files fit in the cache, and three do not.
const fileSize = jest.spyOn(File.prototype, 'size', 'get');

beforeEach(() => {
  jest.useFakeTimers();
  fileSize.mockReturnValue(140_000_000);
});

async function playDaily(store, urls) {
  for (const url of urls) {
    jest.setSystemTime(Date.now() + DAY_MS);
    await store.dispatch(cacheMedia(url));
  }
}

const listCachedUrls = (store) => Object.keys(selectCachedFiles(store.getState()));

test('past the limit, the least recently played file is deleted', async () => {
  const { store } = await createTestStore();

  await playDaily(store, ['/a.wav', '/b.wav', '/a.wav', '/c.wav']);

  expect(listCachedUrls(store)).toEqual(['/a.wav', '/c.wav']);
  expect(fakeFiles.size).toBe(2);
});

test('a file that the user downloaded is never evicted', async () => {
  const { store } = await createTestStore();
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(useMediaDownload, { wrapper });
  await act(() => result.current.download(['/downloaded.wav']));

  await playDaily(store, ['/a.wav', '/b.wav', '/c.wav']);

  expect(listCachedUrls(store)).toEqual(['/downloaded.wav', '/b.wav', '/c.wav']);
});

test('a file that alone exceeds the limit still plays', async () => {
  const { store } = await createTestStore();
  fileSize.mockReturnValue(400_000_000);

  expect(fakeFiles.has(await store.dispatch(cacheMedia('/a.mp4')))).toBe(true);
});

test('the files of version 0 count as downloads', async () => {
  const files = JSON.stringify({ '/old.wav': { fileName: 'old.wav', sizeBytes: 140_000_000 } });
  const _persist = JSON.stringify({ version: 0 });
  await AsyncStorage.setItem('bellside.mediaCache', JSON.stringify({ files, _persist }));
  const { store } = await createTestStore();

  await playDaily(store, ['/a.wav', '/b.wav', '/c.wav']);

  expect(listCachedUrls(store)).toEqual(['/old.wav', '/b.wav', '/c.wav']);
});
