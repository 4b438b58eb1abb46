import sumBy from 'lodash/sumBy';

type Interval = { startSec: number; endSec: number };

const COMPLETION_FRACTION = 0.8;
/** Exceeds the players' update intervals: a longer step counts as a seek. */
const MAX_STEP_SEC = 1.5;

/** Measures how much of a sound or video was played. Skipped and repeated parts add nothing. */
export class PlayedCoverage {
  private intervals: Interval[] = [];
  private lastPositionSec = 0;

  /** Reports a position that playback reached. */
  recordPosition(positionSec: number): void {
    const stepSec = positionSec - this.lastPositionSec;
    if (stepSec > 0 && stepSec <= MAX_STEP_SEC) this.addInterval(this.lastPositionSec, positionSec);
    this.lastPositionSec = positionSec;
  }

  recordSeek(positionSec: number): void {
    this.lastPositionSec = positionSec;
  }

  getPlayedSec(): number {
    return sumBy(this.intervals, ({ startSec, endSec }) => endSec - startSec);
  }

  isComplete(durationSec: number): boolean {
    return durationSec > 0 && this.getPlayedSec() >= durationSec * COMPLETION_FRACTION;
  }

  private addInterval(startSec: number, endSec: number): void {
    const merged = { startSec, endSec };
    const disjointIntervals: Interval[] = [];
    for (const interval of this.intervals) {
      if (interval.endSec < startSec || interval.startSec > endSec) {
        disjointIntervals.push(interval);
      } else {
        merged.startSec = Math.min(merged.startSec, interval.startSec);
        merged.endSec = Math.max(merged.endSec, interval.endSec);
      }
    }
    this.intervals = [...disjointIntervals, merged];
  }
}
