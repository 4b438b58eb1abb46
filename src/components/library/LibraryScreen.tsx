import sortBy from 'lodash/sortBy';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import {
  ChipRow,
  EmptyState,
  ErrorState,
  type Option,
  SearchField,
  SegmentedControl,
  TabScreen,
} from '@/src/components/ui';
import { type Category, type SoundSource, useListCompletedItemsQuery } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useSoundSearch } from '@/src/hooks/useSoundSearch';
import { formatCount } from '@/src/services/formatText';
import { spacing, useIsSidebarLayout } from '@/src/theme';

import { CategoryTiles } from './CategoryTiles';
import { DownloadBar } from './DownloadBar';
import { buildLibraryItems, type LibraryItem } from './libraryItems';
import { LibraryList } from './LibraryList';
import { LibrarySkeleton } from './LibrarySkeleton';

const CATEGORY_FILTERS: Option<Category | 'all'>[] = [
  { value: 'all', label: 'Everything' },
  ...CATEGORY_OPTIONS,
];

const SOURCE_FILTERS: Option<SoundSource | 'all'>[] = [
  { value: 'all', label: 'All' },
  { value: 'real', label: 'Real patients' },
  { value: 'simulated', label: 'Simulated' },
];

export function LibraryScreen(): ReactElement {
  const { sounds, status, error, refetch } = useSoundCatalog();
  // The listening slice stores the response.
  useListCompletedItemsQuery();
  const isLocked = useIsContentLocked();
  const hasSidebar = useIsSidebarLayout();
  const [typedQuery, setTypedQuery] = useState('');
  const [category, setCategory] = useState<Category | 'all'>('all');
  const [source, setSource] = useState<SoundSource | 'all'>('all');
  const query = useDeferredValue(typedQuery.trim());
  const matches = useSoundSearch(sounds, query).filter(
    (sound) =>
      (category === 'all' || sound.category === category) &&
      (source === 'all' || sound.source === source),
  );

  if (status === 'loading') return <LibrarySkeleton />;
  if (status === 'error') {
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

  function buildItems(): LibraryItem[] {
    if (query) return buildLibraryItems(matches, () => formatCount(matches.length, 'result'));
    if (!sounds.some(isLocked)) return buildLibraryItems(matches, (sound) => sound.group);
    return buildLibraryItems(sortBy(matches, 'premium'), (sound) =>
      sound.premium ? sound.group : 'Free sounds',
    );
  }

  function clearFilters(): void {
    setTypedQuery('');
    setCategory('all');
    setSource('all');
  }

  const filters = (
    <View style={styles.filters}>
      {query && !hasSidebar ? (
        <ChipRow
          label="Category"
          options={CATEGORY_FILTERS}
          value={category}
          onChange={setCategory}
        />
      ) : (
        <CategoryTiles sounds={sounds} value={category} onChange={setCategory} />
      )}
      <SegmentedControl
        label="Source"
        options={SOURCE_FILTERS}
        value={source}
        onChange={setSource}
      />
      {!query && <DownloadBar sounds={matches.filter((sound) => !isLocked(sound))} />}
    </View>
  );

  const emptyState = (
    <EmptyState
      icon={query ? 'magnify' : 'waveform'}
      title={query ? 'No sounds found' : 'No recordings here yet'}
      message={
        query
          ? 'Try another name for the finding, such as “rales” or “MR”.'
          : 'The simulated sounds cover every category.'
      }
      action={{ label: 'Show all sounds', onPress: clearFilters }}
    />
  );

  return (
    <TabScreen title="Library" scroll={false} sidebar={hasSidebar ? filters : undefined}>
      <SearchField
        placeholder="Search sounds and findings"
        value={typedQuery}
        onChangeText={setTypedQuery}
      />
      <LibraryList
        items={buildItems()}
        header={hasSidebar ? undefined : filters}
        emptyState={emptyState}
        scrollKey={hasSidebar ? `${category} ${source} ${query}` : query}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
});
