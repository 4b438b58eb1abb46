import deburr from 'lodash/deburr';

import type { Sound } from '@/src/data/api';

export type SearchableSound = Pick<Sound, 'title' | 'synonyms' | 'group' | 'listenFor'>;

type IndexEntry<Item> = {
  sound: Item;
  /** The title and each synonym between bars, to match a whole name. */
  names: string;
  /** Cumulative, from the best field to the worst: each adds more text to the previous one. */
  fields: string[];
};

type SearchIndex<Item> = IndexEntry<Item>[];

const FIELD_COUNT = 4;
const MIN_PLURAL_LENGTH = 4;

/** Returns lowercase words without accents or punctuation, each preceded by a space. */
function normalizeText(text: string): string {
  const words =
    deburr(text)
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => ` ${word}`).join('');
}

export function buildSearchIndex<Item extends SearchableSound>(
  sounds: readonly Item[],
): SearchIndex<Item> {
  return sounds.map((sound) => {
    const title = normalizeText(sound.title);
    const synonyms = sound.synonyms.map(normalizeText);
    const names = `|${[title, ...synonyms].join('|')}|`;
    const withGroup = names + normalizeText(sound.group);
    return {
      sound,
      names,
      // "Click without murmur" is not a title match for "murmur".
      fields: [
        title.split(' without ')[0],
        names,
        withGroup,
        withGroup + normalizeText(sound.listenFor),
      ],
    };
  });
}

/**
 * Returns the sounds in which every word of `query` starts a word. An exact title or synonym comes
 * first, then matches in the title, the synonyms, the group and the "Listen for" text.
 */
export function searchSounds<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const phrase = normalizeText(query);
  const exactName = `|${phrase}|`;
  const prefixes = phrase
    .split(' ')
    .slice(1)
    .map((word) => ` ${word.length >= MIN_PLURAL_LENGTH ? word.replace(/s$/, '') : word}`);
  const hasPrefixes = (text: string): boolean => prefixes.every((prefix) => text.includes(prefix));

  const exactMatches: Item[] = [];
  const matchesByField = Array.from({ length: FIELD_COUNT }, (): Item[] => []);
  for (const { sound, names, fields } of index) {
    // The last field contains the others, so it rejects a sound in one scan.
    if (!hasPrefixes(fields[FIELD_COUNT - 1])) continue;
    const fieldIndex = fields.findIndex(hasPrefixes);
    (names.includes(exactName) ? exactMatches : matchesByField[fieldIndex]).push(sound);
  }
  return exactMatches.concat(...matchesByField);
}
