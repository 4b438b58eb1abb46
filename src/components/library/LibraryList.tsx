import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getClipLocation } from '@/src/components/shared/audio';
import { RowGroupItem, SectionLabel } from '@/src/components/ui';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { PAGE_MARGIN, spacing } from '@/src/theme';

import type { LibraryItem } from './libraryItems';
import { SoundRow } from './SoundRow';

type Props = {
  items: LibraryItem[];
  header: ReactElement | undefined;
  emptyState: ReactElement;
  /** The list scrolls to the top when this changes. */
  scrollKey: string;
};

const INITIAL_ITEM_COUNT = 14;
const RENDERED_SCREEN_COUNT = 5;

/** A FlatList, because FlashList throws when filtering removes rows that it is still measuring. */
export function LibraryList({ items, header, emptyState, scrollKey }: Props): ReactElement {
  const listRef = useRef<FlatList<LibraryItem>>(null);
  const { sitesById } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const { clip, status, position, toggle, stop } = usePlayback();

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);

  // A sound whose row is filtered out would have no Pause button.
  const isClipListed = items.some((item) => item.key === clip?.soundId);
  useEffect(() => {
    if (!isClipListed) stop();
  }, [isClipListed, stop]);

  function renderItem({ item }: { item: LibraryItem }): ReactElement {
    if (item.type === 'heading')
      return <SectionLabel style={styles.heading}>{item.title}</SectionLabel>;
    const { sound, isFirst, isLast } = item;
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <SoundRow
          sound={sound}
          location={getClipLocation(sound, sitesById)}
          isLocked={isLocked(sound)}
          status={clip?.soundId === sound.id ? status : 'idle'}
          position={position}
          toggle={toggle}
        />
      </RowGroupItem>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.xl },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
