import { type ReactElement, useState } from 'react';

import { openBlockEditor } from '@/src/components/shared/authoring/navigation';
import { Button, ListRow, RowGroup, Sheet, Text } from '@/src/components/ui';
import type { BlockKind } from '@/src/data/api';
import { createBlock, LESSON_LIMITS } from '@/src/data/authoring/lessonContent';

import { BLOCK_KINDS, blockKinds } from './blockKinds';
import type { Draft } from './DraftGuard';

type Props = { draft: Draft; onAdd: () => void };

export function AddBlockButton({
  draft: { lessonId, content, update },
  onAdd,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function addBlock(kind: BlockKind): void {
    const block = createBlock(kind);
    update((current) => ({ ...current, blocks: [...current.blocks, block] }));
    setIsOpen(false);
    onAdd();
    openBlockEditor(lessonId, block.id);
  }

  return (
    <>
      {content.blocks.length >= LESSON_LIMITS.blockCount ? (
        <Text variant="caption" tone="secondary" align="center">
          A lesson holds up to {LESSON_LIMITS.blockCount} blocks. Remove one to add another.
        </Text>
      ) : (
        <Button
          label="Add a block"
          icon="plus"
          variant="secondary"

          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet visible={isOpen} title="Add a block" onClose={() => setIsOpen(false)}>
        <RowGroup>
          {BLOCK_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={blockKinds[kind].icon}
              title={blockKinds[kind].name}
              detail={blockKinds[kind].hint}
              hidesChevron
              onPress={() => addBlock(kind)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
