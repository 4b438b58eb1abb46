import type { ReactElement } from 'react';

import { ErrorState, SearchField, TabScreen } from '@/src/components/ui';
import { type Sound, useListCompletedItemsQuery } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useIsSidebarLayout } from '@/src/theme';

import { LibraryFilters } from './LibraryFilters';
import { LibraryResults } from './LibraryResults';
import { LibrarySkeleton } from './LibrarySkeleton';
import { NO_FILTER } from './soundFilter';
import { useSoundFilter } from './useSoundFilter';

type Props = { sounds: Sound[] };

function Library({ sounds }: Props): ReactElement {
  const hasSidebar = useIsSidebarLayout();
  const [{ searchText, category, source }, updateFilter] = useSoundFilter();
  const query = searchText.trim();

  const filters = (
    <LibraryFilters
      sounds={sounds}
      category={category}
      source={source}
      isSearching={query !== ''}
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
        onClearFilter={() => updateFilter(NO_FILTER)}
      />
    </TabScreen>
  );
}

export function LibraryScreen(): ReactElement {
  const { sounds, status, error, refetch } = useSoundCatalog();
  // The listening slice stores the response.
  useListCompletedItemsQuery();

  if (status === 'loading') return <LibrarySkeleton />;
  if (status === 'ready') return <Library sounds={sounds} />;
  return (
    <TabScreen title="Library">
      <ErrorState
        title="The Library didn’t load"
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    </TabScreen>
  );
}
