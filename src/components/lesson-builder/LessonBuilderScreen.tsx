import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { IconButton, SectionLabel, StackScreen } from '@/src/components/ui';

import { BlockSection } from './BlockSection';
import { BuilderFooter } from './BuilderFooter';
import { DiscardChangesButton } from './DiscardChangesButton';
import { type Draft, DraftGuard } from './DraftGuard';
import { LessonDetails } from './LessonDetails';
import { LessonSettings } from './LessonSettings';
import { useDraftActions } from './useDraftActions';

export function LessonBuilderScreen(): ReactElement {
  return <DraftGuard>{(draft) => <LessonBuilder draft={draft} />}</DraftGuard>;
}

function LessonBuilder({ draft }: { draft: Draft }): ReactElement {
  const { lessonId, saved } = draft;
  const actions = useDraftActions(draft);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <StackScreen
      title="Lesson Builder"
      modal
      scrollRef={scrollRef}
      action={
        <IconButton
          icon="eye-outline"
          label="Preview as a student"
          onPress={() => router.push(`/lesson-builder/${lessonId}/preview`)}
        />
      }
      footer={<BuilderFooter draft={draft} actions={actions} />}
    >
      <LessonSettings draft={draft} problems={actions.problems} />
      <BlockSection draft={draft} problems={actions.problems} scrollRef={scrollRef} />
      <SectionLabel>Details</SectionLabel>
      <LessonDetails draft={draft} />
      {saved && draft.hasUnsavedChanges && (
        <DiscardChangesButton onDiscard={actions.discardChanges} />
      )}
    </StackScreen>
  );
}
