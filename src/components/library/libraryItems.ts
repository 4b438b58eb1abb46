import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import type { Sound } from '@/src/data/api';
import { formatCount } from '@/src/services/formatText';

export type LibraryItem =
  | { type: 'heading'; title: string }
  | { type: 'sound'; sound: Sound; isFirst: boolean; isLast: boolean };

function buildSection(title: string, sounds: Sound[]): LibraryItem[] {
  if (sounds.length === 0) return [];
  return [
    { type: 'heading', title },
    ...sounds.map((sound, index): LibraryItem => ({
      type: 'sound',
      sound,
      isFirst: index === 0,
      isLast: index === sounds.length - 1,
    })),
  ];
}

function buildGroupSections(sounds: Sound[]): LibraryItem[] {
  return Object.entries(groupBy(sounds, 'group')).flatMap(([group, groupSounds]) =>
    buildSection(group, groupSounds),
  );
}

/** Returns one section, headed by the number of `matches`. */
export function buildResultItems(matches: Sound[]): LibraryItem[] {
  return buildSection(formatCount(matches.length, 'result'), matches);
}

/** Returns a section for each group, in the order of their first sounds. */
export function buildCatalogItems(sounds: Sound[], shouldListFreeFirst: boolean): LibraryItem[] {
  if (!shouldListFreeFirst) return buildGroupSections(sounds);
  const [premiumSounds, freeSounds] = partition(sounds, 'premium');
  return [...buildSection('Free sounds', freeSounds), ...buildGroupSections(premiumSounds)];
}

/** Returns the first `rowCount` sounds of `items`, with their headings. */
export function takeRows(items: LibraryItem[], rowCount: number): LibraryItem[] {
  const lastRow = items.filter(({ type }) => type === 'sound').at(rowCount - 1);
  return lastRow ? items.slice(0, items.indexOf(lastRow) + 1) : items;
}
