import { screen } from 'expo-router/testing-library';

import { formatFileSize } from '@/src/components/shared/formatFileSize';
import { lessonStored } from '@/src/data/lessons/lessonContentSlice';
import { mediaCached, selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { buildBlock, quiz } from '@/src/testing/lessonFixtures';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes, fineCrackles, mitralRegurgitation } from '@/src/testing/soundFixtures';
import { createTestStore } from '@/src/testing/testStore';

import { DownloadsScreen } from '../DownloadsScreen';

async function renderDownloads() {
  const testStore = await createTestStore({ routes: catalogRoutes });
  testStore.store.dispatch(
    mediaCached({
      [mitralRegurgitation.audioUrl]: { fileName: 'a.wav', sizeBytes: 1_000_000 },
      [`${mitralRegurgitation.audioUrl}&siteId=aortic`]: { fileName: 'b.wav', sizeBytes: 500_000 },
      [fineCrackles.audioUrl]: { fileName: 'c.wav', sizeBytes: 300_000 },
    }),
  );
  return renderScreen(<DownloadsScreen />, { testStore });
}

const lessonUrls = [mitralRegurgitation.audioUrl, mitralRegurgitation.waveformUrl];

/** Stores a lesson with one heart sound, its files, and a variant that the lesson does not use. */
async function renderWithLesson({ isPinned }) {
  const testStore = await createTestStore({ routes: { ...catalogRoutes, 'GET /videos': [] } });
  const block = buildBlock('sound', { clips: [{ soundId: mitralRegurgitation.id }] });
  testStore.store.dispatch(lessonStored({ ...quiz, blocks: [block] }));
  for (const url of [...lessonUrls, `${mitralRegurgitation.audioUrl}&siteId=aortic`]) {
    testStore.store.dispatch(mediaCached({ [url]: { fileName: 'a.wav', sizeBytes: 1, isPinned } }));
  }
  await renderScreen(<DownloadsScreen />, { testStore });
  await flushFrames();
  return testStore;
}

test('counts the variants of a sound as one sound', async () => {
  await renderDownloads();

  expect(await screen.findByText('1 sound · 1.5 MB')).toBeVisible();
});

test('removing a category keeps the others', async () => {
  const { store } = await renderDownloads();

  await pressControl('Remove downloads: Heart');
  await pressControl('Remove');

  expect(Object.keys(selectCachedFiles(store.getState()))).toEqual([fineCrackles.audioUrl]);
});

test('removing a category keeps the files of a downloaded lesson', async () => {
  const { store } = await renderWithLesson({ isPinned: true });

  await pressControl('Remove downloads: Heart');
  await pressControl('Remove');

  expect(Object.keys(selectCachedFiles(store.getState()))).toEqual(lessonUrls);
});

test('removing a category deletes the files of a lesson that was only opened', async () => {
  const { store } = await renderWithLesson({ isPinned: false });

  await pressControl('Remove downloads: Heart');
  await pressControl('Remove');

  expect(selectCachedFiles(store.getState())).toEqual({});
});

test('removing lessons warns that it removes their sounds', async () => {
  await renderWithLesson({ isPinned: true });

  await pressControl('Remove downloads: Lessons and cases');

  expect(screen.getByText(/also removes the Library sounds/)).toBeVisible();
});

test('removing everything leaves the empty state', async () => {
  await renderDownloads();

  await pressControl('Remove all downloads');
  await pressControl('Remove');

  expect(await screen.findByText('No downloads yet')).toBeVisible();
});

test.each([
  [320_000, '320 KB'],
  [999_900, '1.0 MB'],
  [250_000_000, '250 MB'],
  [1_200_000_000, '1.2 GB'],
])('%d bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
