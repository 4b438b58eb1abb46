import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

const STATUS_INTERVAL_MS = 100;
const LOAD_POLL_INTERVAL_MS = 5;
const LOAD_TIMEOUT_MS = 8000;

/**
 * By default, iOS obeys the silent switch and mixes other apps' music into the sound. expo-video
 * turns mixing back on whenever a video stops, so each load sets the mode again.
 */
async function configureAudioMode(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** Resolves to a player that has loaded the local file `uri`. */
export async function loadPlayer(uri: string): Promise<AudioPlayer> {
  await configureAudioMode();
  // By default, pausing one player on iOS deactivates the session that its successor needs.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  // The player reports no load error, and on the web `isLoaded` is true before loading.
  const deadline = Date.now() + LOAD_TIMEOUT_MS;
  while (!(player.duration > 0)) {
    if (Date.now() > deadline) {
      releasePlayer(player);
      throw new Error(`Audio file ${uri} did not load within ${LOAD_TIMEOUT_MS} ms.`);
    }
    await new Promise((resolve) => setTimeout(resolve, LOAD_POLL_INTERVAL_MS));
  }
  return player;
}
