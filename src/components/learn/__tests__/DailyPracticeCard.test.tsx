import { act, screen } from 'expo-router/testing-library';

import { api } from '@/src/data/api';
import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import {
  practiceFinished,
  practiceStarted,
  selectNextRound,
} from '@/src/data/practice/practiceSlice';
import { networkError } from '@/src/testing/fakeApi';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushFrames } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';

import { DailyPracticeCard } from '../DailyPracticeCard';

const ROUND_ROUTE = 'GET /practice/round';

function buildRound(seed: number) {
  const soundId = 'aortic-stenosis';
  const item = { id: `item-${seed}`, soundId, clip: { soundId, seed }, choiceSoundIds: [soundId] };
  return { dueCount: 0, newSoundIds: [], items: [item] };
}

async function renderCard() {
  const context = await renderScreen(<DailyPracticeCard />, {
    routes: { ...catalogRoutes, [ROUND_ROUTE]: buildRound(1) },
  });
  await flushFrames();
  return context;
}

async function replanRound({ store, fakeApi }) {
  fakeApi.routes[ROUND_ROUTE] = buildRound(2);
  await act(() =>
    store.dispatch(api.endpoints.getPracticeRound.initiate(undefined, { forceRefetch: true })),
  );
  await flushFrames();
}

async function finishRoundOffline({ store, fakeApi }) {
  fakeApi.routes[ROUND_ROUTE] = networkError;
  act(() => void store.dispatch(practiceStarted()));
  act(() => void store.dispatch(practiceFinished(Date.now())));
  await flushFrames();
}

const failDownloads = () => fakeDownload.mockRejectedValue(new Error('Connection reset'));
const getNextSeed = ({ store }) => selectNextRound(store.getState())?.items[0].clip.seed;
const listCachedSeeds = ({ store }) =>
  Object.keys(selectCachedFiles(store.getState())).flatMap(
    (url) => url.match(/\.wav.*seed=(\d+)/)?.[1] ?? [],
  );

test('keeps the downloaded round while its replacement has no audio', async () => {
  const context = await renderCard();
  failDownloads();

  await replanRound(context);

  expect(getNextSeed(context)).toBe(1);
  expect(listCachedSeeds(context)).toEqual(['1']);
});

test('replaces the round and its files once the replacement is downloaded', async () => {
  const context = await renderCard();

  await replanRound(context);

  expect(getNextSeed(context)).toBe(2);
  expect(listCachedSeeds(context)).toEqual(['2']);
});

test('replaces a round that is not downloaded at once', async () => {
  failDownloads();
  const context = await renderCard();

  await replanRound(context);

  expect(getNextSeed(context)).toBe(2);
});

test('starting the downloaded round discards its replacement', async () => {
  const context = await renderCard();
  failDownloads();
  await replanRound(context);

  await finishRoundOffline(context);

  expect(getNextSeed(context)).toBeUndefined();
});

test('offers no further round while none is planned', async () => {
  await finishRoundOffline(await renderCard());

  expect(screen.getByText('Done for today')).toBeVisible();
});
