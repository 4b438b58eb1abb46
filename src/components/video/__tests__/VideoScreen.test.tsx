import { act, fireEvent, screen } from 'expo-router/testing-library';

import { UploadedVideoPlayer } from '@/src/components/shared/video/UploadedVideoPlayer';
import { wentOnline } from '@/src/data/connectivitySlice';
import { claimAudioFocus } from '@/src/services/audio/audioFocus';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { getVideoPlayer } from '@/src/testing/fakeVideo';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';
import { caseVideo, mitralEcho, realEcho, videoRoutes } from '@/src/testing/videoFixtures';

import { VideoScreen } from '../VideoScreen';

const routes = { ...catalogRoutes, ...videoRoutes };

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

async function openVideo(videoId: string, options: Parameters<typeof renderScreen>[1] = {}) {
  const context = await renderScreen(<VideoScreen />, {
    routes,
    path: 'videos/[id]',
    url: `/videos/${videoId}`,
    ...options,
  });
  await settle();
  return context;
}

async function playFor(seconds: number) {
  act(() => getVideoPlayer().advance(seconds));
  await settle();
}

function stepForward(stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

test('reports a video as watched once, after 80% of it has played', async () => {
  const { fakeApi } = await openVideo(mitralEcho.id);
  await pressControl('Play video');

  await playFor(7.5);
  expect(fakeApi.getRequests('PUT /progress')).toHaveLength(0);
  await playFor(15);

  expect(fakeApi.getRequests('PUT /progress').map(({ body }) => body)).toEqual([
    { itemType: 'video', itemId: 'echo-mitral-regurgitation' },
  ]);
  expect(screen.getByText('Watched')).toBeVisible();
});

test('does not count the part that was skipped', async () => {
  const { fakeApi } = await openVideo(caseVideo.id);
  await pressControl('Play video');

  stepForward(5);
  expect(getVideoPlayer().currentTime).toBe(5);
  await playFor(5);

  expect(fakeApi.getRequests('PUT /progress')).toHaveLength(0);
});

test('plays from the start again after the end', async () => {
  await openVideo(caseVideo.id);
  await pressControl('Play video');
  await playFor(10);

  await pressControl('Play video');

  expect(getVideoPlayer()).toMatchObject({ currentTime: 0, playing: true });
});

test('continues a replay that the full-screen controls started', async () => {
  await openVideo(caseVideo.id);
  await pressControl('Play video');
  await playFor(10);
  getVideoPlayer().currentTime = 0;
  act(() => getVideoPlayer().play());
  await playFor(3);
  await pressControl('Pause video');

  await pressControl('Play video');

  expect(getVideoPlayer()).toMatchObject({ currentTime: 3, playing: true });
});

test('loops an echo until Loop is switched off', async () => {
  await openVideo(mitralEcho.id);
  expect(getVideoPlayer().loop).toBe(true);

  await pressControl('Loop', 'switch');

  expect(getVideoPlayer().loop).toBe(false);
});

test('plays in slow motion', async () => {
  await openVideo(mitralEcho.id);

  await pressControl('Speed, 1×');
  await pressControl(/slow motion/, 'radio');

  expect(getVideoPlayer().playbackRate).toBe(0.5);
});

test('stays paused on opening and after a change of speed', async () => {
  await openVideo(mitralEcho.id);
  expect(getVideoPlayer().playing).toBe(false);

  await pressControl('Speed, 1×');
  await pressControl(/slow motion/, 'radio');

  expect(getVideoPlayer().playing).toBe(false);
});

test('pauses the sound that was playing', async () => {
  const sound = { pause: jest.fn() };
  claimAudioFocus(sound);
  await openVideo(mitralEcho.id);

  await pressControl('Play video');

  expect(sound.pause).toHaveBeenCalledTimes(1);
});

test('releases the player when the screen closes', async () => {
  await openVideo(mitralEcho.id);
  await pressControl('Play video');

  screen.unmount();

  expect(getVideoPlayer()).toMatchObject({ playing: false, isReleased: true });
});

test('offers the Paywall for a premium video, and downloads nothing', async () => {
  const entitlement = { premium: false, licenses: [], subscription: null };
  await openVideo(caseVideo.id, { routes: { ...routes, 'GET /me/entitlement': entitlement } });

  await pressControl('Unlock');

  expect(screen).toHavePathname('/paywall');
  expect(fakeDownload).not.toHaveBeenCalled();
});

test('Retry returns to the position at which playback failed', async () => {
  await openVideo(caseVideo.id);
  await pressControl('Play video');
  await playFor(3);
  act(() => getVideoPlayer().emit('statusChange', { status: 'error' }));

  await pressControl('Retry');

  expect(getVideoPlayer()).toMatchObject({ currentTime: 3, isReleased: false });
});

test('says that it is offline, then loads when the connection returns', async () => {
  fakeDownload.mockRejectedValueOnce(new Error('Network request failed'));
  const { store } = await openVideo(mitralEcho.id, { isOnline: false });
  expect(screen.getByText('This video will load when you’re back online.')).toBeVisible();

  act(() => void store.dispatch(wentOnline()));
  await settle();

  expect(screen.getByRole('button', { name: 'Play video' })).toBeVisible();
});

test('starts a real loop by itself and shows its credit', async () => {
  await openVideo(realEcho.id);

  expect(getVideoPlayer()).toMatchObject({ playing: true, loop: true, muted: true });
  expect(screen.getByText('Courtesy of the Echolab.')).toBeVisible();
  expect(screen.getByText('CC BY-SA 3.0')).toBeVisible();
});

test("a muted loop does not interrupt another app's audio", async () => {
  await openVideo(realEcho.id);

  expect(getVideoPlayer().audioMixingMode).toBe('auto');
});

test('says when no video has the ID', async () => {
  await openVideo('unknown');

  expect(screen.getByText('Video not found')).toBeVisible();
});

test('streams an upload with a media token', async () => {
  await renderScreen(<UploadedVideoPlayer url="/media/1/file.mp4" title="Ward round" />, {
    routes,
  });
  await settle();

  expect(getVideoPlayer().uri).toMatch(/\/api\/media\/1\/file\.mp4\?mediaToken=media-token$/);
});
