import groupBy from 'lodash/groupBy';

import type { Sound } from '@/src/data/api';

export type LibraryItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'sound'; key: string; sound: Sound; isFirst: boolean; isLast: boolean };

/** Flattens `sounds` into headings and rows. Sections keep the order of their first sound. */
export function buildLibraryItems(
  sounds: Sound[],
  getSectionTitle: (sound: Sound) => string,
): LibraryItem[] {
  return Object.entries(groupBy(sounds, getSectionTitle)).flatMap(
    ([title, sectionSounds]): LibraryItem[] => [
      { type: 'heading', key: `heading:${title}`, title },
      ...sectionSounds.map((sound, index): LibraryItem => ({
        type: 'sound',
        key: sound.id,
        sound,
        isFirst: index === 0,
        isLast: index === sectionSounds.length - 1,
      })),
    ],
  );
}
