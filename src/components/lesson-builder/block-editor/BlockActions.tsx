import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import {
  ConfirmDialog,
  IconButton,
  ListRow,
  navigateBack,
  RowGroup,
  SectionLabel,
  showToast,
} from '@/src/components/ui';
import type { Block } from '@/src/data/api';
import { insertBlock, LESSON_LIMITS, moveBlock } from '@/src/data/authoring/lessonContent';
import { cancelUpload } from '@/src/data/authoring/uploadFile';
import { useAppDispatch } from '@/src/hooks/useStore';

import type { Draft } from '../DraftGuard';

type Props = { draft: Draft; block: Block };

/** Moves a block without dragging, duplicates it or removes it. */
export function BlockActions({ draft: { lessonId, content, update }, block }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { blocks } = content;
  const index = blocks.indexOf(block);

  function setBlocks(newBlocks: Block[]): void {
    update((current) => ({ ...current, blocks: newBlocks }));
  }

  function duplicateBlock(): void {
    setBlocks(insertBlock(blocks, { ...block, id: randomUUID() }, index + 1));
    navigateBack();
    showToast(`Added a copy as block ${index + 2}.`);
  }

  function removeBlock(): void {
    setIsConfirming(false);
    navigateBack();
    dispatch(cancelUpload({ lessonId, blockId: block.id }));
    setBlocks(blocks.filter((other) => other !== block));
  }

  return (
    <>
      <SectionLabel>This block</SectionLabel>
      <RowGroup>
        <ListRow
          icon="swap-vertical"
          title={`Block ${index + 1} of ${blocks.length}`}
          trailingAction={
            <>
              <IconButton
                icon="arrow-up"
                label="Move up"
                disabled={index === 0}
                onPress={() => setBlocks(moveBlock(blocks, index, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label="Move down"
                disabled={index === blocks.length - 1}
                onPress={() => setBlocks(moveBlock(blocks, index, index + 1))}
              />
            </>
          }
        />
        <ListRow
          icon="content-copy"
          title="Duplicate"
          hidesChevron
          disabled={blocks.length >= LESSON_LIMITS.blockCount}
          onPress={duplicateBlock}
        />
        <ListRow
          icon="trash-can-outline"
          title="Remove block"
          destructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming}
        title="Remove this block?"
        message="Everything in it is taken out of the lesson."
        confirmLabel="Remove"
        destructive
        onConfirm={removeBlock}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
