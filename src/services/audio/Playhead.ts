import {
  Easing,
  makeMutable,
  ReduceMotion,
  type SharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Smaller differences are the latency of status events; correcting them would cause jitter. */
const MAX_DRIFT_SEC = 0.03;

/** Extrapolates the playback position on the UI thread between the player's status events. */
export class Playhead {
  /** In seconds. */
  readonly position: SharedValue<number> = makeMutable(0);
  private anchor: { positionSec: number; timeMs: number; speed: number } | undefined;

  stopAt(positionSec: number): void {
    this.anchor = undefined;
    this.position.set(positionSec);
  }

  advanceFrom(positionSec: number, durationSec: number, speed: number): void {
    const timeMs = performance.now();
    if (this.anchor?.speed === speed) {
      const expectedSec = this.anchor.positionSec + ((timeMs - this.anchor.timeMs) / 1000) * speed;
      if (Math.abs(expectedSec - positionSec) < MAX_DRIFT_SEC) return;
    }
    this.stopAt(positionSec);
    this.anchor = { positionSec, timeMs, speed };
    this.position.set(
      withTiming(durationSec, {
        duration: ((durationSec - positionSec) / speed) * 1000,
        easing: Easing.linear,
        // The position is information, not decoration.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }
}
