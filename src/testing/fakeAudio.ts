import type { AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { fakeFiles } from './fakeFileSystem';

type StatusListener = (status: Partial<AudioStatus>) => void;

const STATUS_INTERVAL_SEC = 0.25;

/** Stands in for expo-audio's player. Every file lasts 10 s, and an empty one never loads. */
class FakeAudioPlayer {
  /** The URL from which the file was downloaded. */
  readonly url: string | undefined;
  readonly duration: number;
  currentTime = 0;
  paused = true;
  loop = false;
  playbackRate = 1;
  pitchCorrectionQuality: string | undefined;
  isReleased = false;
  /** Android's audio focus. expo-audio requests it in `play` and abandons it when a seek buffers. */
  hasSystemFocus = false;
  private readonly listeners = new Set<StatusListener>();

  constructor(uri: string) {
    const file = fakeFiles.get(uri);
    this.url = file?.url;
    this.duration = file?.content ? 10 : 0;
  }

  /** As natively, a player at the end of its file stays paused. */
  play(): void {
    this.paused = this.currentTime >= this.duration;
    this.hasSystemFocus = true;
  }

  pause(): void {
    if (this.isReleased) throw new Error('pause() was called on a released player.');
    this.paused = true;
  }

  async seekTo(seconds: number): Promise<void> {
    // On iOS, a seek takes effect after the synchronous calls that follow it.
    if (Platform.OS === 'ios') await Promise.resolve();
    if (Platform.OS === 'android') this.hasSystemFocus = false;
    this.currentTime = seconds;
  }

  setPlaybackRate(rate: number, pitchCorrectionQuality?: string): void {
    this.playbackRate = rate;
    this.pitchCorrectionQuality = pitchCorrectionQuality;
  }

  addListener(_eventName: string, listener: StatusListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  remove(): void {
    this.listeners.clear();
  }

  release(): void {
    this.isReleased = true;
  }

  emitStatus(overrides: Partial<AudioStatus> = {}): void {
    const status = {
      currentTime: this.currentTime,
      playing: !this.paused,
      playbackRate: this.playbackRate,
      isBuffering: false,
      didJustFinish: false,
      ...overrides,
    };
    this.listeners.forEach((listener) => listener(status));
  }

  /** Plays for `seconds`, emitting status events as the native player does. */
  advance(seconds: number): void {
    for (
      let elapsedSec = 0;
      elapsedSec < seconds && !this.paused;
      elapsedSec += STATUS_INTERVAL_SEC
    ) {
      this.currentTime += STATUS_INTERVAL_SEC;
      if (this.loop) this.currentTime %= this.duration;
      const didJustFinish = this.currentTime >= this.duration;
      if (didJustFinish) this.paused = true;
      this.emitStatus({ didJustFinish });
    }
  }
}

export const fakePlayers: FakeAudioPlayer[] = [];

export function getAudiblePlayers(): FakeAudioPlayer[] {
  return fakePlayers.filter((player) => !player.paused);
}

export function resetFakeAudio(): void {
  fakePlayers.length = 0;
}

export const expoAudio = {
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer({ uri }: { uri: string }): FakeAudioPlayer {
    const player = new FakeAudioPlayer(uri);
    fakePlayers.push(player);
    return player;
  },
};

export function listAudibleUrls(): (string | undefined)[] {
  return getAudiblePlayers().map((player) => player.url?.replace(/^.*\/api(?=\/)/, ''));
}
