import shuffle from 'lodash/shuffle';

import type { Point } from '@/src/components/shared/manikin/view/geometry';
import type { AuscultationSite, ManikinView, Sound } from '@/src/data/api';

const ROUND_LENGTH = 10;

/** The first tap for a sound: on a site, or on an artwork point that is no site. */
export type Tap =
  | { site: AuscultationSite; miss?: never }
  | { site?: never; miss: { view: ManikinView; point: Point } };

export type Answer = { sound: Sound; tap: Tap; isCorrect: boolean };

/**
 * Returns `ROUND_LENGTH` sounds in random order, starting with `firstSoundId` if it is among `sounds`.
 * A sound repeats only after all the others. Empty if `sounds` is.
 */
export function createRound(sounds: Sound[], firstSoundId?: string): Sound[] {
  const order = [
    ...sounds.filter(({ id }) => id === firstSoundId),
    ...shuffle(sounds.filter(({ id }) => id !== firstSoundId)),
  ];
  return order.length === 0
    ? []
    : Array.from({ length: ROUND_LENGTH }, (_, index) => order[index % order.length]);
}

/** The server applies the same rule to the queued result. */
export function gradeTap(sound: Sound, tap: Tap): Answer {
  return { sound, tap, isCorrect: tap.site !== undefined && sound.siteIds.includes(tap.site.id) };
}
