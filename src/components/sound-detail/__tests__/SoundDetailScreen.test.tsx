import { act, fireEvent, screen } from 'expo-router/testing-library';

import { wentOffline } from '@/src/data/connectivitySlice';
import { removeCachedMedia } from '@/src/data/media/mediaCache';
import { freeEntitlement } from '@/src/testing/entitlements';
import { getAudiblePlayers, listAudibleUrls } from '@/src/testing/fakeAudio';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';

import { SoundDetailScreen } from '../SoundDetailScreen';

const renderSound = (soundId = 'mitral-regurgitation', routes = {}) =>
  renderScreen(<SoundDetailScreen />, {
    path: 'sounds/[soundId]',
    url: `/sounds/${soundId}`,
    routes: { ...catalogRoutes, ...routes },
  });

async function playSound(soundId?: string) {
  await renderSound(soundId);
  await pressControl('Play');
}

test('switching to the bell keeps the position', async () => {
  await playSound();
  act(() => getAudiblePlayers()[0].advance(2));
  await pressControl('Bell', 'radio');
  expect(getAudiblePlayers()).toMatchObject([
    { url: expect.stringMatching(/&chestpiece=bell$/), currentTime: 2 },
  ]);
});

test.each([
  ['Site', /Aortic area/, '&siteId=aortic'],
  ['Maneuver', 'Handgrip', '&maneuver=handgrip'],
])('the %s sheet changes the clip', async (buttonName, optionName, expectedQuery) => {
  await playSound();
  await pressControl(buttonName);
  await pressControl(optionName, 'radio');
  expect(listAudibleUrls()).toEqual([`/sounds/mitral-regurgitation/audio.wav?v=1${expectedQuery}`]);
});

test('the rate control changes the heart rate', async () => {
  await playSound();
  await pressControl('Rate');
  await pressControl('Increase heart rate');
  expect(listAudibleUrls()[0]).toMatch(/&heartRate=73$/);
});

test('New patient plays a new seed', async () => {
  await playSound();
  await pressControl('New patient');
  expect(listAudibleUrls()[0]).toMatch(/&seed=\d+$/);
});

test('the speed control sets the playback rate', async () => {
  await playSound();
  await pressControl('Speed, 1×');
  await pressControl('0.5×', 'radio');
  expect(getAudiblePlayers()[0].playbackRate).toBe(0.5);
});

test('a screen reader can seek', async () => {
  await playSound();
  fireEvent(screen.getByRole('slider', { name: 'Position' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await flushUpdates();
  expect(getAudiblePlayers()[0].currentTime).toBe(1);
});

test('a recording shows its credit and no simulation control', async () => {
  await renderSound('real-murmur');
  expect(screen.getByText('Recorded by the Example Hospital.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Bell' })).toBeNull();
});

test('a simulated sound says how it was checked', async () => {
  await renderSound();
  expect(screen.getByText(/checked by measurement/)).toBeOnTheScreen();
  expect(screen.getByText(/No clinician has reviewed/)).toBeOnTheScreen();
});

test('the speaker hint can be dismissed', async () => {
  await renderSound();
  await pressControl('Dismiss');
  expect(screen.queryByText('Use headphones')).toBeNull();
});

test('Retry plays a sound whose download failed', async () => {
  fakeDownload.mockRejectedValue(new Error('Connection reset'));
  await renderSound();
  fakeDownload.mockImplementation(async () => 'null');
  await pressControl('Retry');
  expect(listAudibleUrls()).toHaveLength(1);
});

test('a link to a locked sound leads to the Paywall', async () => {
  await renderSound('aortic-stenosis', {
    'GET /me/entitlement': freeEntitlement,
  });
  await pressControl('Unlock');
  expect(screen).toHavePathname('/paywall');
});

test.each(['unknown', 'constructor'])('the sound ID %s is not found', async (soundId) => {
  await renderSound(soundId);
  expect(screen.getByText('Sound not found')).toBeOnTheScreen();
});

test('offline, a setting whose clip is not cached asks for a connection', async () => {
  const { store } = await renderSound();
  act(() => void store.dispatch(wentOffline()));
  fakeDownload.mockRejectedValue(new Error('Network request failed'));
  await pressControl('Bell', 'radio');
  expect(screen.getByText('Go online to hear it with these settings.')).toBeOnTheScreen();
});

test('Play downloads the sound again after its file was removed', async () => {
  const { store } = await renderSound();
  await pressControl('Play');
  await pressControl('Pause');
  await act(() => store.dispatch(removeCachedMedia()));
  fakeDownload.mockClear();

  await pressControl('Play');

  expect(fakeDownload.mock.calls.filter(([url]) => url.includes('.wav'))).toHaveLength(1);
  expect(getAudiblePlayers()).toHaveLength(1);
});

test('Show on manikin sends a request ID with the sound', async () => {
  await renderSound();

  await pressControl('Show on manikin');

  expect(screen.getSearchParams()).toMatchObject({
    soundId: 'mitral-regurgitation',
    requestId: expect.any(String),
  });
});
