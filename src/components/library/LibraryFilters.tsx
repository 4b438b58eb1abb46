import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import { type Option, SegmentedControl } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import type { MediaDownload } from '@/src/hooks/useMediaDownload';
import { MIN_TOUCH_SIZE, spacing, useIsSidebarLayout } from '@/src/theme';

import { CategoryTiles } from './CategoryTiles';
import { DownloadBar } from './DownloadBar';
import { type Facets, filterSounds } from './soundFilter';

type Props = Facets & {
  sounds: Sound[];
  isSearching: boolean;
  mediaDownload: MediaDownload;
  onChange: (changes: Partial<Facets>) => void;
};

/** Two segmented controls and their gap. */
export const MIN_FILTERS_HEIGHT = 2 * MIN_TOUCH_SIZE + spacing.md;

const CATEGORY_FILTERS: Option<Facets['category']>[] = [
  { value: 'all', label: 'All' },
  ...CATEGORY_OPTIONS,
];

const SOURCE_FILTERS: Option<Facets['source']>[] = [
  { value: 'all', label: 'All' },
  { value: 'real', label: 'Real patients' },
  { value: 'simulated', label: 'Simulated' },
];

/** During a search, one row replaces the tiles above the list, so that results clear the keyboard. */
export function LibraryFilters({
  sounds,
  category,
  source,
  isSearching,
  mediaDownload,
  onChange,
}: Props): ReactElement {
  const hasSidebar = useIsSidebarLayout();
  const showsTiles = !isSearching || hasSidebar;
  const changeCategory = (value: Facets['category']): void => onChange({ category: value });
  return (
    <View style={styles.filters}>
      <View style={showsTiles && styles.hidden}>
        <SegmentedControl
          label="Category"
          options={CATEGORY_FILTERS}
          value={category}
          onChange={changeCategory}
        />
      </View>
      <View style={!showsTiles && styles.hidden}>
        <CategoryTiles sounds={sounds} value={category} onChange={changeCategory} />
      </View>
      <SegmentedControl
        label="Source"
        options={SOURCE_FILTERS}
        value={source}
        onChange={(value) => onChange({ source: value })}
      />
      {!isSearching && (
        <DownloadBar
          sounds={filterSounds(sounds, { category, source })}
          mediaDownload={mediaDownload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
  // Hidden controls stay mounted, because mounting them would slow a keystroke.
  hidden: { display: 'none' },
});
