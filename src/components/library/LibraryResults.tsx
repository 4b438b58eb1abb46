import type { ReactElement } from 'react';

import { EmptyState } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundSearch } from '@/src/hooks/useSoundSearch';

import { buildCatalogItems, buildResultItems } from './libraryItems';
import { LibraryList } from './LibraryList';
import { type Facets, filterSounds } from './soundFilter';

type Props = Facets & {
  sounds: Sound[];
  query: string;
  header: ReactElement | undefined;
  onClearFilter: () => void;
};

export function LibraryResults({
  sounds,
  query,
  category,
  source,
  header,
  onClearFilter,
}: Props): ReactElement {
  const isLocked = useIsContentLocked();
  const matches = filterSounds(useSoundSearch(sounds, query), { category, source });
  const isSearching = query !== '';
  return (
    <LibraryList
      items={
        isSearching ? buildResultItems(matches) : buildCatalogItems(matches, sounds.some(isLocked))
      }
      header={header}
      emptyState={
        <EmptyState
          icon={isSearching ? 'magnify' : 'waveform'}
          title={isSearching ? 'No sounds found' : 'No recordings here yet'}
          message={
            isSearching
              ? 'Try another name for the finding, such as “rales” or “MR”.'
              : 'The simulated sounds cover every category.'
          }
          action={{ label: 'Show all sounds', onPress: onClearFilter }}
        />
      }
      // A filter in the header stays under the finger that changed it.
      scrollKey={header ? query : `${category} ${source} ${query}`}
    />
  );
}
