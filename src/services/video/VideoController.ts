import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { makeMutable } from 'react-native-reanimated';

import { claimAudioFocus, releaseAudioFocus } from '../audio/audioFocus';
import { PlayedCoverage } from '../audio/PlayedCoverage';
import { ObservableState } from '../ObservableState';

export type VideoState = {
  /** Null until the video's URI is known. */
  player: VideoPlayer | null;
  status: 'loading' | 'paused' | 'playing' | 'error';
  /** False until the first play or seek. */
  hasStarted: boolean;
  /** Zero until the file has loaded. */
  durationSec: number;
  loop: boolean;
  speed: number;
};

export type VideoOptions = {
  getUri: () => Promise<string>;
  /** Called when 80% of the video has been played. */
  onWatched?: () => void;
  loop?: boolean;
  /** Plays as soon as it loads, muted: browsers refuse to start sound without a tap. */
  isSilentPreview?: boolean;
};

const TIME_UPDATE_INTERVAL_SEC = 0.1;
/** A player that has ended may report a position slightly short of its duration. */
const END_TOLERANCE_SEC = 0.1;

/** Owns one expo-video player: loading, audio focus and the measure of what was watched. */
export class VideoController extends ObservableState<VideoState> {
  /** In seconds. */
  readonly position = makeMutable(0);
  private readonly coverage = new PlayedCoverage();
  private loadCount = 0;
  private hasReportedWatched = false;

  constructor(private readonly options: VideoOptions) {
    super({
      player: null,
      status: 'loading',
      hasStarted: false,
      durationSec: 0,
      loop: options.loop ?? false,
      speed: 1,
    });
  }

  /** After a failure, loads again and returns to the same position. */
  load = async (): Promise<void> => {
    this.release();
    const loadNumber = this.loadCount;
    const uri = await this.options.getUri().catch(() => undefined);
    if (loadNumber !== this.loadCount) return;
    this.updateState(
      uri ? { player: this.createPlayer(uri), status: 'paused' } : { status: 'error' },
    );
  };

  release = (): void => {
    const { player } = this.state;
    this.loadCount += 1;
    releaseAudioFocus(this);
    this.updateState({ player: null, status: 'loading', durationSec: 0 });
    if (!player) return;
    // The web player's update timer outlives `release`.
    player.timeUpdateEventInterval = 0;
    player.pause();
    player.release();
  };

  pause = (): void => this.state.player?.pause();

  toggle = (): void => {
    const { player, durationSec } = this.state;
    if (!player) return;
    if (player.playing) return this.pause();
    if (durationSec > 0 && player.currentTime >= durationSec - END_TOLERANCE_SEC) this.seek(0);
    player.play();
  };

  seek = (positionSec: number): void => {
    const { player, durationSec } = this.state;
    if (!player) return;
    const clampedSec = Math.max(0, Math.min(positionSec, durationSec || positionSec));
    player.currentTime = clampedSec;
    this.coverage.recordSeek(clampedSec);
    this.position.set(clampedSec);
    this.updateState({ hasStarted: true });
  };

  configure = (settings: Partial<Pick<VideoState, 'loop' | 'speed'>>): void => {
    this.updateState(settings);
    if (this.state.player) this.applySettings(this.state.player);
  };

  private applySettings(player: VideoPlayer): void {
    player.loop = this.state.loop;
    if (player.playbackRate === this.state.speed) return;
    // On iOS, assigning `playbackRate` also starts playback.
    const wasPlaying = player.playing;
    player.playbackRate = this.state.speed;
    if (!wasPlaying) player.pause();
  }

  private createPlayer(uri: string): VideoPlayer {
    const player = createVideoPlayer({ uri });
    this.applySettings(player);
    player.muted = this.options.isSilentPreview ?? false;
    // The default on iOS, `doNotMix`, interrupts other apps' audio even while the video is muted.
    player.audioMixingMode = 'auto';
    // Otherwise a slowed heart sound falls below hearing on Android.
    player.preservesPitch = true;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    const ignoreAfterRelease =
      <Event>(handle: (event: Event) => void) =>
      (event: Event): void => {
        if (this.state.player === player) handle(event);
      };
    player.addListener(
      'statusChange',
      ignoreAfterRelease(({ status }) => this.handleStatus(player, status)),
    );
    player.addListener(
      'playingChange',
      ignoreAfterRelease(({ isPlaying }) => this.handlePlayingChange(isPlaying)),
    );
    player.addListener(
      'timeUpdate',
      ignoreAfterRelease(({ currentTime }) => this.handleTimeUpdate(currentTime)),
    );
    return player;
  }

  private handleStatus(player: VideoPlayer, status: VideoPlayerStatus): void {
    if (status === 'error') return this.updateState({ status: 'error' });
    if (status !== 'readyToPlay' || this.state.durationSec > 0) return;
    this.updateState({ durationSec: player.duration });
    if (this.position.get() > 0) this.seek(this.position.get());
    if (this.options.isSilentPreview) player.play();
  }

  // Also reports the system's full-screen controls, which bypass `toggle`.
  private handlePlayingChange(isPlaying: boolean): void {
    if (this.state.status === 'error') return;
    if (isPlaying && !this.options.isSilentPreview) claimAudioFocus(this);
    this.updateState(isPlaying ? { status: 'playing', hasStarted: true } : { status: 'paused' });
  }

  private handleTimeUpdate(positionSec: number): void {
    const { status, durationSec } = this.state;
    if (durationSec === 0 || status === 'error') return;
    this.position.set(positionSec);
    if (status !== 'playing') return this.coverage.recordSeek(positionSec);
    this.coverage.recordPosition(positionSec);
    if (this.hasReportedWatched || !this.coverage.isComplete(durationSec)) return;
    this.hasReportedWatched = true;
    this.options.onWatched?.();
  }
}
