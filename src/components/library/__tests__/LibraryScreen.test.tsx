import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { wentOnline } from '@/src/data/connectivitySlice';
import { cacheMedia } from '@/src/data/media/mediaCache';
import { listDownloadUrls } from '@/src/data/sounds/clip';
import { freeEntitlement } from '@/src/testing/entitlements';
import { networkError } from '@/src/testing/fakeApi';
import { getAudiblePlayers, listAudibleUrls } from '@/src/testing/fakeAudio';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes, fineCrackles } from '@/src/testing/soundFixtures';

import { LibraryScreen } from '../LibraryScreen';

const freeRoutes = {
  'GET /me/entitlement': freeEntitlement,
};

const renderLibrary = (routes = {}) =>
  renderScreen(<LibraryScreen />, { routes: { ...catalogRoutes, ...routes } });

const listTitles = () =>
  screen
    .queryAllByRole('button', { name: /^Play / })
    .map((button) => button.props.accessibilityLabel.replace('Play ', ''));

/** Returns the function that settles the downloads. A pending one would be shared with later tests. */
function suspendDownloads() {
  let reject: (error: Error) => void;
  fakeDownload.mockReturnValue(new Promise((_resolve, rejectPromise) => (reject = rejectPromise)));
  return () => {
    reject(new Error('Connection reset'));
    return flushUpdates();
  };
}

test('a category tile filters the list', async () => {
  await renderLibrary();
  await pressControl(/^Lungs/, 'checkbox');
  expect(listTitles()).toEqual(['Fine crackles']);
});

test('the source filter lists real patients', async () => {
  await renderLibrary();
  await pressControl('Real patients', 'radio');
  expect(listTitles()).toEqual(['Holosystolic murmur']);
});

test('search finds a sound by its synonym', async () => {
  await renderLibrary();
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'rales');
  expect(listTitles()).toEqual(['Fine crackles']);
});

test('an empty result offers to show all sounds', async () => {
  await renderLibrary();
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'zzz');
  await pressControl('Show all sounds');
  expect(listTitles()).toHaveLength(4);
});

test('a search whose matches are filtered out offers to search all sounds', async () => {
  await renderLibrary();
  await pressControl(/^Heart/, 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'rales');
  await pressControl('Search all sounds');
  expect(listTitles()).toEqual(['Fine crackles']);
});

test('a list at its top renders only the rows that fill the viewport', async () => {
  await renderLibrary();
  fireEvent(screen.getByTestId('sound-list'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 200 } },
  });
  expect(listTitles()).toEqual(['Aortic stenosis', 'Mitral regurgitation']);
});

test('scrolling renders the rows below the viewport', async () => {
  await renderLibrary();
  const list = screen.getByTestId('sound-list');
  const viewport = { width: 390, height: 200 };
  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 50 },
      contentSize: { width: 390, height: 600 },
      layoutMeasurement: viewport,
    },
  });
  expect(listTitles()).toHaveLength(4);
});

test('a search hides the category tiles', async () => {
  await renderLibrary();
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'rales');
  expect(screen.queryByRole('checkbox', { name: /^Lungs/ })).not.toBeOnTheScreen();
});

test('a download in progress does not show on the sound that takes over its row', async () => {
  await renderLibrary();
  const failDownloads = suspendDownloads();
  await pressControl('Download Aortic stenosis');
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'rales');
  expect(screen.getByRole('button', { name: 'Download Fine crackles' })).not.toBeBusy();
  await failDownloads();
});

test('a download stays in progress after an earlier one in its row ends', async () => {
  await renderLibrary();
  const failFirstDownload = suspendDownloads();
  await pressControl('Download Aortic stenosis');
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'rales');
  const failSecondDownload = suspendDownloads();
  await pressControl('Download Fine crackles');
  await failFirstDownload();
  expect(screen.getByRole('button', { name: 'Download Fine crackles' })).toBeBusy();
  await failSecondDownload();
});

test('playing a locked sound opens the Paywall', async () => {
  await renderLibrary(freeRoutes);
  await pressControl('Play Aortic stenosis');
  expect(screen).toHavePathname('/paywall');
  expect(fakeDownload).not.toHaveBeenCalled();
});

test('playing a second row replaces the first', async () => {
  await renderLibrary();
  await pressControl('Play Aortic stenosis');
  await pressControl('Play Fine crackles');
  expect(listAudibleUrls()).toEqual(['/sounds/fine-crackles/audio.wav?v=1']);
});

test('leaving the screen stops the sound', async () => {
  await renderLibrary();
  await pressControl('Play Aortic stenosis');
  act(() => router.push('/account'));
  expect(listAudibleUrls()).toEqual([]);
});

test('playing 80% marks the sound as heard and reports it', async () => {
  const { fakeApi } = await renderLibrary();
  await pressControl('Play Fine crackles');
  act(() => getAudiblePlayers()[0].advance(8));
  await flushUpdates();
  expect(screen.getByRole('checkbox', { name: 'Lungs, 1 of 1 heard' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('PUT /progress')).toMatchObject([
    { body: { itemType: 'sound', itemId: 'fine-crackles' } },
  ]);
});

test('Download all skips locked sounds', async () => {
  await renderLibrary(freeRoutes);
  await pressControl('Download all');
  expect(screen.getByText('3 of 3 downloaded')).toBeOnTheScreen();
  expect(fakeDownload).not.toHaveBeenCalledWith(
    expect.stringContaining('aortic-stenosis'),
    expect.anything(),
  );
});

test('a sound that is cached but not pinned does not count as downloaded', async () => {
  const { store } = await renderLibrary();
  for (const url of listDownloadUrls(fineCrackles))
    await act(() => store.dispatch(cacheMedia(url)));
  expect(screen.getByText('0 of 4 downloaded')).toBeOnTheScreen();
});

test('Download all can still be stopped after a search', async () => {
  await renderLibrary();
  const failDownloads = suspendDownloads();
  await pressControl('Download all');
  fireEvent.changeText(screen.getByLabelText('Search sounds and findings'), 'rales');
  await pressControl('Clear search');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  await failDownloads();
});

test('a failed download says so', async () => {
  await renderLibrary();
  fakeDownload.mockRejectedValue(new Error('Connection reset'));
  await pressControl('Download all');
  expect(screen.getByText(/The download stopped/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 4 downloaded')).toBeOnTheScreen();
});

test('after an offline restart, a sound that was played still plays', async () => {
  const { persistor } = await renderLibrary();
  await pressControl('Play Fine crackles');
  await persistor.flush();
  screen.unmount();
  fakeDownload.mockRejectedValue(new Error('Network request failed'));

  await renderScreen(<LibraryScreen />, {
    user: null,
    isOnline: false,
    routes: { 'GET /sounds': networkError },
  });
  await pressControl('Play Fine crackles');

  expect(listAudibleUrls()).toEqual(['/sounds/fine-crackles/audio.wav?v=1']);
});

test('Retry loads the catalog after a failure', async () => {
  const { fakeApi } = await renderLibrary({ 'GET /sounds': networkError });
  Object.assign(fakeApi.routes, catalogRoutes);
  await pressControl('Retry');
  expect(await screen.findByText('Mitral regurgitation')).toBeOnTheScreen();
});

test('offline without a stored catalog, loads it on reconnection', async () => {
  const { store, fakeApi } = await renderScreen(<LibraryScreen />, {
    routes: { ...catalogRoutes, 'GET /sounds': networkError },
    isOnline: false,
  });
  await screen.findByText('This needs a connection');

  Object.assign(fakeApi.routes, catalogRoutes);
  act(() => void store.dispatch(wentOnline()));

  expect(await screen.findByText('Mitral regurgitation')).toBeVisible();
});
