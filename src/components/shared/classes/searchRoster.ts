import deburr from 'lodash/deburr';

import type { RosterEntry } from '@/src/data/api';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Keeps the entries whose name, email, student ID and group hold every word of `searchText`. */
export function searchRoster<Entry extends RosterEntry>(
  entries: Entry[],
  searchText: string,
): Entry[] {
  const words = normalizeText(searchText).split(' ').filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ name, email, studentId, groupName }) => {
    const text = normalizeText([name, email, studentId, groupName].join(' '));
    return words.every((word) => text.includes(word));
  });
}
