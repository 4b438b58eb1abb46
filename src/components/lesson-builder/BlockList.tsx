import type { ReactElement } from 'react';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Block } from '@/src/data/api';
import { moveBlock } from '@/src/data/authoring/lessonContent';
import { editLesson } from '@/src/data/authoring/lessonEditing';
import { useAppDispatch } from '@/src/hooks/useStore';
import { spacing } from '@/src/theme';

import { BlockRow } from './BlockRow';
import type { Problem } from './problems';

type Props = {
  lessonId: string;
  /** The lesson's blocks from the first, which may be fewer than all. */
  blocks: Block[];
  problems: Problem[];
  /** Scrolls while a block is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
};

export function BlockList({ lessonId, blocks, problems, scrollRef }: Props): ReactElement {
  const dispatch = useAppDispatch();

  // Independent of the content, so that a keystroke renders only the row that it changes.
  function reorderBlocks(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    dispatch(
      editLesson(lessonId, (current) => ({
        ...current,
        blocks: moveBlock(current.blocks, fromIndex, toIndex),
      })),
    );
  }

  return (
    <Sortable.Grid
      data={blocks}
      columns={1}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={0}
      // Activation takes two frames, in which a quick drag exceeds the default offset of 5 pt.
      dragActivationFailOffset={Infinity}
      activeItemScale={1.02}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragEnd={({ fromIndex, toIndex }) => reorderBlocks(fromIndex, toIndex)}
      renderItem={({ item: block, index }) => (
        <BlockRow
          lessonId={lessonId}
          block={block}
          index={index}
          problem={problems.find(({ blockId }) => blockId === block.id)?.message}
          onMove={reorderBlocks}
        />
      )}
    />
  );
}
