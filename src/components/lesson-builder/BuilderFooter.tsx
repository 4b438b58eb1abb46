import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  openAssignmentEditor,
  openBlockEditor,
} from '@/src/components/shared/authoring/navigation';
import { Banner, Button, Text, type Tone } from '@/src/components/ui';
import { selectIsUploading } from '@/src/data/authoring/uploadsSlice';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatCount } from '@/src/services/formatText';
import { MAX_CONTROL_FONT_SCALE, spacing, useIsLargeText } from '@/src/theme';

import type { Draft } from './DraftGuard';
import type { Problem } from './problems';
import type { DraftActions } from './useDraftActions';

type Props = { draft: Draft; actions: DraftActions };

function describeStatus({ saved, hasUnsavedChanges }: Draft, isUploading: boolean): string {
  if (isUploading) return 'You can publish when the upload ends.';
  if (hasUnsavedChanges) return 'Not saved yet. Your work stays on this device.';
  if (!saved?.published) return 'Draft saved. Only you can see it.';
  return saved.hasDraft
    ? 'Draft saved. Students still see the published version.'
    : 'Published. Students get it when you assign it.';
}

function describeProblem({ content }: Draft, { message, blockId }: Problem): string {
  const blockNumber = content.blocks.findIndex(({ id }) => id === blockId) + 1;
  return blockId ? `Block ${blockNumber}: ${message}` : message;
}

export function BuilderFooter({ draft, actions }: Props): ReactElement {
  const { lessonId, saved, hasUnsavedChanges } = draft;
  const { pendingAction, problems } = actions;
  const isUploading = useAppSelector((state) => selectIsUploading(state, lessonId));
  const isKeyboardVisible = useIsKeyboardVisible();
  // The footer does not scroll, so a banner would leave no room for the lesson.
  const isCompact = useIsLargeText() || isKeyboardVisible;
  const isBlocked = !useIsOnline() || pendingAction !== undefined;
  const hasKnownProblems = problems.length > 0 && !hasUnsavedChanges;
  const isUpToDate = saved?.published && !saved.hasDraft && !hasUnsavedChanges;

  if (actions.hasConflict) {
    return (
      <>
        {isCompact ? (
          <FooterNote tone="warning">
            Changed on another device. The version you don’t keep is lost.
          </FooterNote>
        ) : (
          <Banner
            family="warning"
            title="This was changed on another device"
            message="Choose which version to keep. The other one is lost."
          />
        )}
        <Button
          label="Keep this version"
          compact
          disabled={isBlocked}
          onPress={actions.overwriteDraft}
        />
        <Button
          label="Use the other version"
          compact
          variant="secondary"
          disabled={isBlocked}
          onPress={actions.discardChanges}
        />
      </>
    );
  }

  return (
    <>
      {problems.length > 0 && !isCompact ? (
        <ProblemBanner draft={draft} problems={problems} />
      ) : (
        <FooterNote tone={problems.length > 0 ? 'error' : 'secondary'}>
          {problems.length > 0
            ? describeProblem(draft, problems[0])
            : describeStatus(draft, isUploading)}
        </FooterNote>
      )}
      {isUpToDate ? (
        <Button
          label="Assign to a class"
          icon="calendar-plus"
          disabled={isBlocked}
          onPress={() => openAssignmentEditor(lessonId)}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Save draft"
            variant="secondary"
            loading={pendingAction === 'save'}
            disabled={isBlocked || !hasUnsavedChanges}
            onPress={actions.saveDraft}
            style={styles.button}
          />
          <Button
            label="Publish"
            loading={pendingAction === 'publish'}
            disabled={isBlocked || isUploading || hasKnownProblems}
            onPress={actions.publishDraft}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

function FooterNote({ tone, children }: { tone: Tone; children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      tone={tone}
      align="center"
      aria-live="polite"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

/** Shows the first problem, which may be scrolled out of view. */
function ProblemBanner({ draft, problems }: { draft: Draft; problems: Problem[] }): ReactElement {
  const [{ blockId }] = problems;
  return (
    <Banner
      family="error"
      title={`${formatCount(problems.length, 'thing')} to fix before publishing`}
      message={describeProblem(draft, problems[0])}
      action={
        blockId
          ? { label: 'Fix', onPress: () => openBlockEditor(draft.lessonId, blockId) }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
