import type { Video } from '@/src/data/api';
import { sourceNames } from '@/src/data/sounds/soundNames';
import { categoryNames } from '@/src/theme';

/** For example "Echo · Simulated" or "Case · Lungs". */
export function describeVideo(video: Video): string {
  return video.kind === 'echo'
    ? `Echo · ${sourceNames[video.source]}`
    : `Case · ${categoryNames[video.category]}`;
}
