import { PlayedCoverage } from './PlayedCoverage';

/** Calls `onSoundHeard` once 80% of a sound has been played, in any mix of its clips. */
export class ListeningTracker {
  private soundId: string | undefined;
  private coverage = new PlayedCoverage();
  private isReported = false;

  constructor(private readonly onSoundHeard: (soundId: string) => void) {}

  /** A clip with no `soundId` is not tracked. */
  startClip(soundId: string | undefined, startSec: number): void {
    if (soundId !== this.soundId) {
      this.soundId = soundId;
      this.coverage = new PlayedCoverage();
      this.isReported = false;
    }
    this.recordSeek(startSec);
  }

  recordSeek(positionSec: number): void {
    this.coverage.recordSeek(positionSec);
  }

  recordPosition(positionSec: number, durationSec: number): void {
    if (this.soundId === undefined || this.isReported) return;
    this.coverage.recordPosition(positionSec);
    this.isReported = this.coverage.isComplete(durationSec);
    if (this.isReported) this.onSoundHeard(this.soundId);
  }
}
