import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { getClipLocation } from '@/src/components/shared/audio';
import { SectionLabel } from '@/src/components/ui';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { PAGE_MARGIN, spacing } from '@/src/theme';

import { MIN_FILTERS_HEIGHT } from './LibraryFilters';
import { type LibraryItem, takeRows } from './libraryItems';
import { SoundRow } from './SoundRow';

type Props = {
  items: LibraryItem[];
  header: ReactElement | undefined;
  emptyState: ReactElement;
  /** The list scrolls to the top when this changes. */
  scrollKey: string;
};

/** One line each of title and detail, with their padding. */
const MIN_ROW_HEIGHT = 64;
const RENDERED_SCREEN_COUNT = 5;
const OVERSCAN_ROW_COUNT = 5;

/** A keystroke then updates the mounted rows, which costs much less than replacing them. */
function getItemKey(_item: LibraryItem, index: number): string {
  return String(index);
}

/** A FlatList, because FlashList throws when filtering removes rows that it is still measuring. */
export function LibraryList({ items, header, emptyState, scrollKey }: Props): ReactElement {
  const listRef = useRef<FlatList<LibraryItem>>(null);
  const { sitesById } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const { clip, status, position, toggle, stop } = usePlayback();

  // A search updates every rendered row, so rows below the viewport wait until the list scrolls.
  // This holds the `scrollKey` under which it left the top.
  const [scrolledKey, setScrolledKey] = useState<string>();
  const windowSize = useWindowDimensions();
  const [viewport = windowSize, handleLayout] = useLayoutSize();
  const rowAreaHeight = viewport.height - (header ? MIN_FILTERS_HEIGHT : 0);
  const firstPage = takeRows(items, Math.max(1, Math.ceil(rowAreaHeight / MIN_ROW_HEIGHT)));
  const listedItems = scrolledKey === scrollKey ? items : firstPage;
  // Room below the first page, so that a fling does not stop before the next rows render.
  const reservedHeight =
    Math.min(items.length - listedItems.length, OVERSCAN_ROW_COUNT) * MIN_ROW_HEIGHT;

  const isScrollOutdated = scrolledKey !== undefined && scrolledKey !== scrollKey;
  useEffect(() => {
    if (isScrollOutdated) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isScrollOutdated, scrollKey]);

  // A sound whose row is filtered out would have no Pause button.
  const isClipListed = items.some(
    (item) => item.type === 'sound' && item.sound.id === clip?.soundId,
  );
  useEffect(() => {
    if (!isClipListed) stop();
  }, [isClipListed, stop]);

  function renderItem({ item }: { item: LibraryItem }): ReactElement {
    if (item.type === 'heading')
      return <SectionLabel style={styles.heading}>{item.title}</SectionLabel>;
    const { sound, isFirst, isLast } = item;
    return (
      <SoundRow
        sound={sound}
        isFirst={isFirst}
        isLast={isLast}
        location={getClipLocation(sound, sitesById)}
        isLocked={isLocked(sound)}
        status={clip?.soundId === sound.id ? status : 'idle'}
        position={position}
        toggle={toggle}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="sound-list"
      data={listedItems}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={firstPage.length + OVERSCAN_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) =>
        setScrolledKey(nativeEvent.contentOffset.y > 0 ? scrollKey : undefined)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + reservedHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
