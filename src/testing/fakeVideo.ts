import { Platform } from 'react-native';

type Listener = (event: object) => void;

const TIME_STEP_SEC = 0.25;

/** Stands in for expo-video's player. Every video lasts 10 s. */
class FakeVideoPlayer {
  readonly duration = 10;
  currentTime = 0;
  playing = false;
  loop = false;
  muted = false;
  audioMixingMode = Platform.OS === 'ios' ? 'doNotMix' : 'auto';
  isReleased = false;
  private rate = 1;
  private readonly listeners: [eventName: string, listener: Listener][] = [];

  constructor(readonly uri: string) {}

  get playbackRate(): number {
    return this.rate;
  }

  /** The iOS player assigns `AVPlayer.rate`, which starts playback. */
  set playbackRate(rate: number) {
    this.rate = rate;
    if (Platform.OS === 'ios') this.play();
  }

  addListener(eventName: string, listener: Listener): void {
    this.listeners.push([eventName, listener]);
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    if (this.isReleased) throw new Error('pause() was called on a released player.');
    this.setPlaying(false);
  }

  release(): void {
    this.isReleased = true;
  }

  emit(eventName: string, event: object = {}): void {
    this.listeners.forEach(([name, listener]) => name === eventName && listener(event));
  }

  /** Plays for `seconds`, emitting events as the native player does. */
  advance(seconds: number): void {
    for (let elapsedSec = 0; elapsedSec < seconds && this.playing; elapsedSec += TIME_STEP_SEC) {
      this.currentTime += TIME_STEP_SEC;
      this.emit('timeUpdate', { currentTime: this.currentTime });
      if (this.currentTime < this.duration) continue;
      if (this.loop) this.currentTime = 0;
      else this.setPlaying(false);
    }
  }

  private setPlaying(isPlaying: boolean): void {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

const fakeVideoPlayers: FakeVideoPlayer[] = [];

/** The player that was created last. */
export function getVideoPlayer(): FakeVideoPlayer {
  const player = fakeVideoPlayers.at(-1);
  if (!player) throw new Error('createVideoPlayer() has not been called.');
  return player;
}

export function resetFakeVideo(): void {
  fakeVideoPlayers.length = 0;
}

export const expoVideo = {
  VideoView: (): null => null,
  createVideoPlayer({ uri }: { uri: string }): FakeVideoPlayer {
    const player = new FakeVideoPlayer(uri);
    fakeVideoPlayers.push(player);
    void Promise.resolve().then(() => player.emit('statusChange', { status: 'readyToPlay' }));
    return player;
  },
};
