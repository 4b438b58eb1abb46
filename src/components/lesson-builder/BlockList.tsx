import type { ReactElement } from 'react';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { moveBlock } from '@/src/data/authoring/lessonContent';
import { spacing } from '@/src/theme';

import { BlockRow } from './BlockRow';
import type { Draft } from './DraftGuard';
import type { Problem } from './problems';

type Props = {
  draft: Draft;
  problems: Problem[];
  /** Scrolls while a block is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
};

export function BlockList({ draft, problems, scrollRef }: Props): ReactElement {
  function reorderBlocks(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    draft.update((current) => ({
      ...current,
      blocks: moveBlock(current.blocks, fromIndex, toIndex),
    }));
  }

  return (
    <Sortable.Grid
      data={draft.content.blocks}
      columns={1}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragEnd={({ fromIndex, toIndex }) => reorderBlocks(fromIndex, toIndex)}
      renderItem={({ item: block, index }) => (
        <BlockRow
          lessonId={draft.lessonId}
          block={block}
          index={index}
          problem={problems.find(({ blockId }) => blockId === block.id)?.message}
          onMove={(toIndex) => reorderBlocks(index, toIndex)}
        />
      )}
    />
  );
}
