import type { ReactElement } from 'react';

import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundSearch } from '@/src/hooks/useSoundSearch';

import { LibraryEmptyState } from './LibraryEmptyState';
import { buildCatalogItems, buildResultItems } from './libraryItems';
import { LibraryList } from './LibraryList';
import { type Facets, filterSounds, type SoundFilter } from './soundFilter';

type Props = Facets & {
  sounds: Sound[];
  query: string;
  header: ReactElement | undefined;
  onFilterChange: (changes: Partial<SoundFilter>) => void;
};

export function LibraryResults({
  sounds,
  query,
  category,
  source,
  header,
  onFilterChange,
}: Props): ReactElement {
  const isLocked = useIsContentLocked();
  const allMatches = useSoundSearch(sounds, query);
  const matches = filterSounds(allMatches, { category, source });
  const isSearching = query !== '';
  return (
    <LibraryList
      items={
        isSearching ? buildResultItems(matches) : buildCatalogItems(matches, sounds.some(isLocked))
      }
      header={header}
      emptyState={
        <LibraryEmptyState
          isSearching={isSearching}
          hasHiddenMatches={allMatches.length > 0}
          onFilterChange={onFilterChange}
        />
      }
      // A filter in the header stays under the finger that changed it.
      scrollKey={header ? query : `${category} ${source} ${query}`}
    />
  );
}
