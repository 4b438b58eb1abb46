import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeDownload, fakeFiles } from '@/src/testing/fakeFileSystem';
import { createTestStore } from '@/src/testing/testStore';

import { API_URL } from '../../apiUrl';
import { signedOut } from '../../session/signedOut';
import { cacheMedia, removeCachedMedia } from '../mediaCache';
import { selectCachedFiles, selectCachedMediaSize } from '../mediaCacheSlice';

const url = '/sounds/s3-gallop/audio.wav?v=1';

beforeEach(() => jest.useFakeTimers());

test('downloads with the bearer header to a file that keeps the extension', async () => {
  const { store } = await createTestStore();
  expect(await store.dispatch(cacheMedia(url))).toMatch(
    /^file:\/\/\/document\/media\/[\w-]+\.wav$/,
  );
  expect(fakeDownload).toHaveBeenCalledWith(API_URL + url, {
    Authorization: 'Bearer token-of-learner-1',
  });
});

test('concurrent requests share one download', async () => {
  const { store } = await createTestStore();
  await Promise.all([store.dispatch(cacheMedia(url)), store.dispatch(cacheMedia(url))]);
  expect(fakeDownload).toHaveBeenCalledTimes(1);
});

test('a cached file needs no network after a restart', async () => {
  const { store, persistor } = await createTestStore();
  const uri = await store.dispatch(cacheMedia(url));
  await persistor.flush();
  fakeDownload.mockRejectedValue(new Error('Network request failed'));
  const restarted = await createTestStore({ user: null, isOnline: false });
  expect(await restarted.store.dispatch(cacheMedia(url))).toBe(uri);
});

test('an interrupted download leaves no file and no cache entry', async () => {
  const { store } = await createTestStore();
  fakeDownload.mockRejectedValueOnce(new Error('Connection reset'));
  await expect(store.dispatch(cacheMedia(url))).rejects.toThrow('Connection reset');
  expect(fakeFiles.size).toBe(0);
  expect(selectCachedFiles(store.getState())).toEqual({});
});

test('a file that has disappeared is downloaded again', async () => {
  const { store } = await createTestStore();
  await store.dispatch(cacheMedia(url));
  fakeFiles.clear();
  expect(fakeFiles.has(await store.dispatch(cacheMedia(url)))).toBe(true);
});

test('removal deletes only the named files', async () => {
  const { store } = await createTestStore();
  await store.dispatch(cacheMedia(url));
  const keptUri = await store.dispatch(cacheMedia('/videos/echo.mp4'));
  await store.dispatch(removeCachedMedia([url]));
  expect([...fakeFiles.keys()]).toEqual([keptUri]);
  expect(selectCachedMediaSize(store.getState())).toBe(5);
});

test('sign-out deletes every file', async () => {
  const { store } = await createTestStore();
  await store.dispatch(cacheMedia(url));
  store.dispatch(signedOut());
  expect(fakeFiles.size).toBe(0);
  expect(selectCachedMediaSize(store.getState())).toBe(0);
});

test('a download that finishes after sign-out is discarded', async () => {
  const { store } = await createTestStore();
  const download = store.dispatch(cacheMedia(url));
  store.dispatch(signedOut());
  await expect(download).rejects.toThrow('The session ended');
  expect(fakeFiles.size).toBe(0);
});

test('files that a backup restored without their index are deleted at launch', async () => {
  const { store } = await createTestStore();
  await store.dispatch(cacheMedia(url));
  await AsyncStorage.clear();

  await createTestStore();

  expect(fakeFiles.size).toBe(0);
});
