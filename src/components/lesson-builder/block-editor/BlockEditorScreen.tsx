import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { Banner, Button, EmptyState, navigateBack, StackScreen } from '@/src/components/ui';
import type { BlockKind } from '@/src/data/api';
import { patchBlock } from '@/src/data/authoring/lessonContent';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';

import { blockKinds } from '../blockKinds';
import { type Draft, DraftGuard } from '../DraftGuard';
import { BlockActions } from './BlockActions';
import type { BlockFieldProps } from './blockFields';
import { ImageFields } from './ImageFields';
import { QuestionFields } from './QuestionFields';
import { SoundFields } from './SoundFields';
import { SourceChooser } from './SourceChooser';
import { TextFields } from './TextFields';
import { VideoFields } from './VideoFields';

const FIELDS_BY_KIND: Record<BlockKind, ComponentType<BlockFieldProps>[]> = {
  text: [TextFields],
  sound: [SoundFields, TextFields],
  image: [ImageFields, TextFields],
  video: [VideoFields, TextFields],
  file: [SourceChooser, TextFields],
  question: [QuestionFields],
};

export function BlockEditorScreen(): ReactElement {
  return <DraftGuard>{(draft) => <BlockEditor draft={draft} />}</DraftGuard>;
}

/** Each change goes straight to the lesson's unsaved content, so leaving loses nothing. */
function BlockEditor({ draft }: { draft: Draft }): ReactElement {
  const { blockId } = useLocalSearchParams<{ blockId: string }>();
  const isKeyboardVisible = useIsKeyboardVisible();
  const block = draft.content.blocks.find(({ id }) => id === blockId);
  if (!block) {
    return (
      <StackScreen title="Block">
        <EmptyState
          icon="trash-can-outline"
          family="neutral"
          title="Block removed"
          message="This block is no longer in the lesson."
          action={{ label: 'Back to the lesson', onPress: navigateBack }}
        />
      </StackScreen>
    );
  }

  const problem = draft.problems.find((candidate) => candidate.blockId === blockId);
  return (
    <StackScreen
      title={blockKinds[block.kind].name}
      subheader={problem && <Banner family="error" message={problem.message} />}
      footer={!isKeyboardVisible && <Button label="Done" onPress={navigateBack} />}
    >
      {FIELDS_BY_KIND[block.kind].map((Fields, index) => (
        <Fields
          key={index}
          lessonId={draft.lessonId}
          block={block}
          onChange={(changes) => draft.update((content) => patchBlock(content, blockId, changes))}
        />
      ))}
      <BlockActions draft={draft} block={block} />
    </StackScreen>
  );
}
