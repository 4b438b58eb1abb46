import type { ReactElement } from 'react';

import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { SearchField, TabScreen } from '@/src/components/ui';
import { type Sound, useListCompletedItemsQuery } from '@/src/data/api';
import { useMediaDownload } from '@/src/hooks/useMediaDownload';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useIsSidebarLayout } from '@/src/theme';

import { LibraryFilters } from './LibraryFilters';
import { LibraryResults } from './LibraryResults';
import { LibrarySkeleton } from './LibrarySkeleton';
import { useSoundFilter } from './useSoundFilter';

type Props = { sounds: Sound[] };

function Library({ sounds }: Props): ReactElement {
  const hasSidebar = useIsSidebarLayout();
  const [{ searchText, category, source }, updateFilter] = useSoundFilter();
  const query = searchText.trim();
  // Held here because a search or a rotation unmounts the download bar.
  const mediaDownload = useMediaDownload();

  const filters = (
    <LibraryFilters
      sounds={sounds}
      category={category}
      source={source}
      isSearching={query !== ''}
      mediaDownload={mediaDownload}
      onChange={updateFilter}
    />
  );

  return (
    <TabScreen title="Library" scroll={false} sidebar={hasSidebar ? filters : undefined}>
      <SearchField
        placeholder="Search sounds and findings"
        value={searchText}
        onChangeText={(text) => updateFilter({ searchText: text })}
      />
      <LibraryResults
        sounds={sounds}
        query={query}
        category={category}
        source={source}
        header={hasSidebar ? undefined : filters}
        onFilterChange={updateFilter}
      />
    </TabScreen>
  );
}

export function LibraryScreen(): ReactElement {
  const { sounds, status, error, refetch } = useSoundCatalog();
  // The listening slice stores the response.
  useListCompletedItemsQuery();
  const hasSidebar = useIsSidebarLayout();

  if (status === 'loading') return <LibrarySkeleton />;
  if (status === 'ready') return <Library sounds={sounds} />;
  return (
    <TabScreen title="Library" width={hasSidebar ? 'wide' : undefined}>
      <LoadFailure title="The Library didn’t load" error={error} onRetry={refetch} />
    </TabScreen>
  );
}
