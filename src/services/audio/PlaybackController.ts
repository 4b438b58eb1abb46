import type { AudioPlayer, AudioStatus } from 'expo-audio';
import clamp from 'lodash/clamp';
import { Platform } from 'react-native';

import type { Clip } from '@/src/data/sounds/clip';

import { ObservableState } from '../ObservableState';
import { claimAudioFocus, releaseAudioFocus } from './audioFocus';
import { ListeningTracker } from './ListeningTracker';
import { loadPlayer, releasePlayer } from './nativePlayer';
import { Playhead } from './Playhead';
import { StandbyPlayers } from './StandbyPlayers';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';
export type PlaybackState = { clip: Clip | undefined; status: PlaybackStatus; durationSec: number };
export type PlaybackSettings = { loop: boolean; speed: number };
type SwitchOptions = {
  /** Continues at the current position, for a clip on the same beat or breath schedule. */
  keepPosition?: boolean;
};

type Dependencies = {
  getLocalUri: (url: string) => Promise<string>;
  /** Called once per sound, when 80% of it has been played. */
  onSoundHeard: (soundId: string) => void;
};

const IDLE_STATE: PlaybackState = { clip: undefined, status: 'idle', durationSec: 0 };

/** Native players report their rate as a 32-bit float. */
const RATE_TOLERANCE = 0.01;

/** Plays one clip at a time. The current clip keeps sounding until its successor has loaded. */
export class PlaybackController extends ObservableState<PlaybackState> {
  readonly playhead = new Playhead();
  private settings: PlaybackSettings = { loop: false, speed: 1 };
  private player: AudioPlayer | undefined;
  private playerUrl = '';
  private readonly standbyPlayers: StandbyPlayers;
  private statusSubscription: { remove(): void } | undefined;
  private pendingLoad: symbol | undefined;
  /** The requested playback state. A pause by the system does not change it. */
  private shouldPlay = false;
  private isRewinding = false;
  private readonly listeningTracker: ListeningTracker;

  constructor(private readonly dependencies: Dependencies) {
    super(IDLE_STATE);
    this.listeningTracker = new ListeningTracker(dependencies.onSoundHeard);
    this.standbyPlayers = new StandbyPlayers(dependencies.getLocalUri);
  }

  play = (clip: Clip, options?: SwitchOptions): void => {
    claimAudioFocus(this);
    this.shouldPlay = true;
    if (!this.isCurrent(clip)) {
      void this.load(clip, options);
    } else if (this.pendingLoad) {
      this.updateState({ status: 'loading' });
    } else {
      this.startPlayer();
    }
  };

  /** Loads `clip`, which plays only if the previous clip was playing. */
  select = (clip: Clip, options?: SwitchOptions): void => {
    if (this.isCurrent(clip)) return;
    this.shouldPlay = this.isActive();
    void this.load(clip, options);
  };

  toggle = (clip: Clip, options?: SwitchOptions): void => {
    if (this.isCurrent(clip) && this.isActive()) this.pause();
    else this.play(clip, options);
  };

  /** Keeps a player loaded for each of `audioUrls`. The caller passes `[]` to release them. */
  preload = (audioUrls: string[]): Promise<void> => this.standbyPlayers.setUrls(audioUrls);

  pause = (): void => {
    this.shouldPlay = false;
    if (!this.isActive()) return;
    this.player?.pause();
    this.playhead.stopAt(this.player?.currentTime ?? 0);
    this.updateState({ status: 'paused' });
  };

  seek = async (positionSec: number): Promise<void> => {
    const targetSec = clamp(positionSec, 0, this.state.durationSec);
    this.listeningTracker.recordSeek(targetSec);
    this.playhead.stopAt(targetSec);
    // Without the zero tolerances, iOS may seek to any position.
    await this.player?.seekTo(targetSec, 0, 0);
    // On Android a seek abandons the system's audio focus, and only `play` requests it again.
    if (Platform.OS === 'android' && this.state.status === 'playing') this.player?.play();
  };

  /** Releases the native player. The controller can play again afterwards. */
  stop = (): void => {
    this.pendingLoad = undefined;
    this.replacePlayer(undefined);
    this.playhead.stopAt(0);
    releaseAudioFocus(this);
    this.setState(IDLE_STATE);
  };

  /** Call when the current clip's file is not cached. Android's player cannot read a deleted file. */
  handleMissingFile(): void {
    if (this.player && !this.pendingLoad) this.stop();
  }

  configure(settings: PlaybackSettings): void {
    this.settings = settings;
    if (!this.player) return;
    // The native loop on iOS resets the rate to 1, so at another speed `handleFinish` loops instead.
    this.player.loop = settings.loop && (Platform.OS !== 'ios' || settings.speed === 1);
    // The web player corrects pitch only at the 'high' quality.
    this.player.setPlaybackRate(settings.speed, 'high');
  }

  private isCurrent(clip: Clip): boolean {
    return this.state.clip?.audioUrl === clip.audioUrl && this.state.status !== 'error';
  }

  private isActive(): boolean {
    return this.state.status === 'playing' || this.state.status === 'loading';
  }

  private async load(clip: Clip, options?: SwitchOptions): Promise<void> {
    const standbyPlayer = this.standbyPlayers.takePlayer(clip.audioUrl);
    if (standbyPlayer) {
      // Nothing is awaited here, so that the sound starts before React renders the change.
      this.pendingLoad = undefined;
      void this.activatePlayer(standbyPlayer, clip, options);
      if (this.shouldPlay) standbyPlayer.play();
      return this.updateState({
        clip,
        durationSec: standbyPlayer.duration,
        status: this.shouldPlay ? 'playing' : 'paused',
      });
    }

    const loadToken = Symbol(clip.audioUrl);
    this.pendingLoad = loadToken;
    this.updateState({ clip, status: this.shouldPlay ? 'loading' : 'paused' });
    try {
      const player = await loadPlayer(await this.dependencies.getLocalUri(clip.audioUrl));
      if (this.pendingLoad !== loadToken) return releasePlayer(player);

      await this.activatePlayer(player, clip, options);
      if (this.pendingLoad !== loadToken) return;

      this.pendingLoad = undefined;
      this.updateState({ durationSec: player.duration });
      if (this.shouldPlay) this.startPlayer();
    } catch {
      if (this.pendingLoad === loadToken) this.stopWithError();
    }
  }

  /** Keeps the clip in the state, so that `play` loads it again. */
  private stopWithError(): void {
    const { clip } = this.state;
    this.stop();
    this.updateState({ clip, status: 'error' });
  }

  /** Makes `player` current, and resolves when it has reached its start position. */
  private async activatePlayer(
    player: AudioPlayer,
    clip: Clip,
    options?: SwitchOptions,
  ): Promise<void> {
    const startSec = options?.keepPosition ? (this.player?.currentTime ?? 0) % player.duration : 0;
    this.replacePlayer(player);
    this.playerUrl = clip.audioUrl;
    this.playhead.stopAt(startSec);
    this.listeningTracker.startClip(clip.soundId, startSec);
    if (startSec !== player.currentTime) await player.seekTo(startSec, 0, 0);
  }

  private replacePlayer(player: AudioPlayer | undefined): void {
    this.statusSubscription?.remove();
    if (this.player) this.standbyPlayers.returnPlayer(this.playerUrl, this.player);
    this.player = player;
    this.statusSubscription = player?.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(player, status),
    );
    this.configure(this.settings);
  }

  private startPlayer(): void {
    this.player?.play();
    this.updateState({ status: 'playing' });
  }

  private handleStatus(player: AudioPlayer, status: AudioStatus): void {
    // expo-audio resumes a player that the system paused, even after a call to `pause`.
    if (!this.shouldPlay && !player.paused) return player.pause();
    if (this.pendingLoad || this.isRewinding) return;
    this.listeningTracker.recordPosition(status.currentTime, this.state.durationSec);
    if (status.didJustFinish) {
      void this.handleFinish(player);
    } else if (!player.paused) {
      // iOS resumes at a rate of 1 after the background or a call.
      if (Math.abs(status.playbackRate - this.settings.speed) > RATE_TOLERANCE) {
        this.configure(this.settings);
      }
      this.playhead.advanceFrom(player.currentTime, this.state.durationSec, this.settings.speed);
      if (this.state.status !== 'playing') claimAudioFocus(this);
      this.updateState({ status: 'playing' });
    } else if (!status.playing && !status.isBuffering && this.state.status === 'playing') {
      // The system paused the player: a call, the background or, on iOS, unplugged headphones.
      // `player.paused` alone is not enough: on Android it is also true during a seek.
      this.playhead.stopAt(player.currentTime);
      this.updateState({ status: 'paused' });
    }
  }

  private async handleFinish(player: AudioPlayer): Promise<void> {
    this.shouldPlay &&= this.settings.loop;
    if (!this.shouldPlay) player.pause();
    this.updateState({ status: this.shouldPlay ? 'playing' : 'paused' });
    // `play` is synchronous and `seekTo` is not, so without the wait iOS would play from the end.
    this.isRewinding = true;
    try {
      await this.seek(0);
      if (this.player === player && this.state.status === 'playing') player.play();
    } catch {
      if (this.player === player && !this.pendingLoad) this.stopWithError();
    } finally {
      this.isRewinding = false;
    }
  }
}
