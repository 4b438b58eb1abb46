import { type ReactElement, useState } from 'react';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { Button, SectionLabel, Text } from '@/src/components/ui';

import { AddBlockButton } from './AddBlockButton';
import { BlockList } from './BlockList';
import type { Draft } from './DraftGuard';
import type { Problem } from './problems';

type Props = { draft: Draft; problems: Problem[]; scrollRef: AnimatedRef<Animated.ScrollView> };

/** A sortable list cannot be virtualized, so a long lesson opens with only its first blocks. */
const INITIAL_BLOCK_COUNT = 30;

export function BlockSection({ draft, problems, scrollRef }: Props): ReactElement {
  const { blocks } = draft.content;
  const [isCollapsed, setIsCollapsed] = useState(blocks.length > INITIAL_BLOCK_COUNT);
  const visibleBlocks = isCollapsed ? blocks.slice(0, INITIAL_BLOCK_COUNT) : blocks;
  const expandList = (): void => setIsCollapsed(false);
  return (
    <>
      <SectionLabel>Blocks</SectionLabel>
      {blocks.length === 0 ? (
        <Text tone="secondary">Each block is one screen that your students step through.</Text>
      ) : (
        <BlockList
          lessonId={draft.lessonId}
          blocks={visibleBlocks}
          problems={problems}
          scrollRef={scrollRef}
        />
      )}
      {visibleBlocks.length < blocks.length && (
        <Button
          label={`Show all ${blocks.length} blocks`}
          variant="plain"
          compact
          onPress={expandList}
        />
      )}
      <AddBlockButton draft={draft} onAdd={expandList} />
    </>
  );
}
