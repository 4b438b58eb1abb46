import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { fakePlayers, getAudiblePlayers, listAudibleUrls } from '@/src/testing/fakeAudio';
import { fakeFiles } from '@/src/testing/fakeFileSystem';

import { PlaybackController } from '../PlaybackController';

const firstClip = { audioUrl: '/first.wav', soundId: 'first' };
const secondClip = { audioUrl: '/second.wav', soundId: 'second' };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createController() {
  const onSoundHeard = jest.fn();
  const getLocalUri = jest.fn(async (url) => {
    fakeFiles.set(url, { content: 'media', url });
    return url;
  });
  return {
    controller: new PlaybackController({ getLocalUri, onSoundHeard }),
    getLocalUri,
    onSoundHeard,
  };
}

async function startPlayback(settings = { loop: false, speed: 1 }) {
  const context = createController();
  context.controller.configure(settings);
  context.controller.play(firstClip);
  await flushPromises();
  return { ...context, player: fakePlayers.at(-1) };
}

beforeEach(() => jest.useFakeTimers());

test('each load sets the iOS audio mode, which a video may have changed', async () => {
  setAudioModeAsync.mockClear();

  await startPlayback();
  await startPlayback();

  const mode = { playsInSilentMode: true, interruptionMode: 'doNotMix' };
  expect(setAudioModeAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[mode], [mode]] : []);
});

test('starting another controller pauses the first', async () => {
  const { controller } = await startPlayback();
  createController().controller.play(secondClip);
  await flushPromises();
  expect(listAudibleUrls()).toEqual(['/second.wav']);
  expect(controller.getState().status).toBe('paused');
});

test('a switch keeps the position, the speed and pitch correction', async () => {
  const { controller, player } = await startPlayback({ loop: true, speed: 0.5 });
  player.advance(3);
  controller.select(secondClip, { keepPosition: true });
  await flushPromises();
  expect(getAudiblePlayers()).toMatchObject([
    { url: '/second.wav', currentTime: 3, playbackRate: 0.5, pitchCorrectionQuality: 'high' },
  ]);
});

test('selecting a clip while paused stays silent', async () => {
  const { controller } = await startPlayback();
  controller.pause();
  controller.select(secondClip);
  await flushPromises();
  expect(listAudibleUrls()).toEqual([]);
});

test('a slow load does not replace a later clip', async () => {
  const { controller, getLocalUri } = createController();
  fakeFiles.set('/first.wav', { content: 'media', url: '/first.wav' });
  getLocalUri.mockImplementationOnce(
    (url) => new Promise((resolve) => setTimeout(resolve, 500, url)),
  );
  controller.play(firstClip);
  controller.play(secondClip);
  await jest.advanceTimersByTimeAsync(500);
  expect(listAudibleUrls()).toEqual(['/second.wav']);
});

test.each(['pause', 'stop'])('%s during a load prevents playback', async (method) => {
  const { controller } = createController();
  controller.play(firstClip);
  controller[method]();
  await flushPromises();
  expect(listAudibleUrls()).toEqual([]);
});

test('at normal speed the loop is native', async () => {
  const { player } = await startPlayback({ loop: true, speed: 1 });
  expect(player.loop).toBe(true);
});

test('at half speed the clip repeats, natively except on iOS', async () => {
  const { player } = await startPlayback({ loop: true, speed: 0.5 });
  player.advance(10);
  await flushPromises();
  expect(player).toMatchObject({ paused: false, currentTime: 0, loop: Platform.OS !== 'ios' });
});

test('a pause at the end of a loop is not overridden', async () => {
  const { controller, player } = await startPlayback({ loop: true, speed: 0.5 });
  player.advance(10);
  controller.pause();
  await flushPromises();
  expect(player.paused).toBe(true);
});

test('a standby player that the system resumes is paused again', async () => {
  await createController().controller.preload(['/first.wav']);
  const [player] = fakePlayers;
  player.play();
  player.emitStatus();
  expect(player.paused).toBe(true);
});

test('without a loop the clip pauses at its start', async () => {
  const { controller, player } = await startPlayback();
  player.advance(11);
  await flushPromises();
  expect(player).toMatchObject({ paused: true, currentTime: 0 });
  expect(controller.getState().status).toBe('paused');
});

test('a pause by the system updates the status', async () => {
  const { controller, player } = await startPlayback();
  player.pause();
  player.emitStatus();
  expect(controller.getState().status).toBe('paused');
});

test('a resume by the system continues a sound that only the system paused', async () => {
  const { controller, player } = await startPlayback();
  player.pause();
  player.emitStatus();
  player.play();
  player.emitStatus();
  expect(controller.getState().status).toBe('playing');
});

test('a resume by the system is undone after a call to pause', async () => {
  const { controller, player } = await startPlayback({ loop: true, speed: 1 });
  player.pause();
  player.emitStatus();
  controller.pause();
  player.play();
  player.emitStatus();
  expect(listAudibleUrls()).toEqual([]);
  expect(controller.getState().status).toBe('paused');
});

test('a finish event that arrives after a pause does not restart the loop', async () => {
  const { controller, player } = await startPlayback({ loop: true, speed: 0.5 });
  controller.pause();
  player.emitStatus({ didJustFinish: true });
  await flushPromises();
  expect(listAudibleUrls()).toEqual([]);
});

test('holds the system audio focus after a seek during playback', async () => {
  const { controller, player } = await startPlayback();
  await controller.seek(4);
  expect(player.hasSystemFocus).toBe(true);
});

test('a seek while paused stays silent', async () => {
  const { controller } = await startPlayback();
  controller.pause();
  await controller.seek(4);
  expect(listAudibleUrls()).toEqual([]);
});

test('restores the speed when the system resumes at a rate of 1', async () => {
  const { player } = await startPlayback({ loop: true, speed: 0.5 });
  player.playbackRate = 1;
  player.emitStatus();
  expect(player.playbackRate).toBe(0.5);
});

test('a status event that arrives during a seek is not a pause', async () => {
  const { controller, player } = await startPlayback();
  player.paused = true;
  player.emitStatus({ playing: true });
  expect(controller.getState().status).toBe('playing');
});

test('reports a sound as heard once', async () => {
  const { player, onSoundHeard } = await startPlayback({ loop: true, speed: 1 });
  player.advance(25);
  expect(onSoundHeard.mock.calls).toEqual([['first']]);
});

test('scrubbing to the end does not report the sound as heard', async () => {
  const { controller, player, onSoundHeard } = await startPlayback();
  await controller.seek(9);
  player.advance(1);
  expect(onSoundHeard).not.toHaveBeenCalled();
});

test('a file that does not load fails after the timeout', async () => {
  const { controller, getLocalUri } = createController();
  getLocalUri.mockResolvedValueOnce('/missing.wav');
  controller.play(firstClip);
  await jest.advanceTimersByTimeAsync(9000);
  expect(controller.getState().status).toBe('error');
});

test('play retries after a failed download', async () => {
  const { controller, getLocalUri } = createController();
  getLocalUri.mockRejectedValueOnce(new Error('Network request failed'));
  controller.play(firstClip);
  await flushPromises();
  controller.play(firstClip);
  await flushPromises();
  expect(listAudibleUrls()).toEqual(['/first.wav']);
});

test('stop releases the native player', async () => {
  const { controller, player } = await startPlayback();
  controller.stop();
  expect(player.isReleased).toBe(true);
});

test('the playhead advances between status events without notifying subscribers', async () => {
  const { controller, player } = await startPlayback();
  const subscriber = jest.fn();
  controller.subscribe(subscriber);
  player.advance(1);
  await jest.advanceTimersByTimeAsync(500);
  expect(controller.playhead.position.get()).toBeCloseTo(1.5, 1);
  expect(subscriber).not.toHaveBeenCalled();
});

test.each([true, false])('a failed rewind is an error when loop is %s', async (loop) => {
  const { controller, player } = await startPlayback({ loop, speed: 0.5 });
  jest.spyOn(player, 'seekTo').mockRejectedValue(new Error('Seek failed'));
  player.emitStatus({ didJustFinish: true });
  await flushPromises();
  expect(controller.getState()).toMatchObject({ clip: firstClip, status: 'error' });
});
