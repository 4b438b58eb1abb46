import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { findBestAttempt } from '@/src/components/shared/attempts/findBestAttempt';
import { returnToLearn } from '@/src/components/shared/lesson/navigation';
import { EmptyState, StackScreen } from '@/src/components/ui';
import { type LessonSummary, type StudentAssignment, useListAttemptsQuery } from '@/src/data/api';
import { selectIsResultPending } from '@/src/data/attempts/unsyncedAttempts';
import { findLessonAssignment } from '@/src/data/lessons/assignments';
import { selectLatestAttempts } from '@/src/data/progressSlice';
import { useOpenAssignments } from '@/src/hooks/useOpenAssignments';
import { useAppSelector } from '@/src/hooks/useStore';

type Props = { summary: LessonSummary; onOpenReadOnly?: () => void };

function describeBestResult(assignment: StudentAssignment | undefined): string {
  if (!assignment || assignment.bestScore === null || assignment.lessonType === 'lesson')
    return 'You’ve used all your attempts for this assignment.';
  return `Your best score is ${assignment.bestScore}.\nThe pass mark is ${assignment.passMark}.`;
}

export function NoAttemptsLeft({
  summary: { id, title, type },
  onOpenReadOnly,
}: Props): ReactElement {
  // Refreshes the latest attempts.
  useListAttemptsQuery({});
  const attempts = useAppSelector(selectLatestAttempts);
  const assignment = findLessonAssignment(useOpenAssignments(), id);
  // The best score is unknown until the server has the last attempt.
  const isResultPending = useAppSelector((state) => selectIsResultPending(state, id));
  const bestAttempt = assignment && findBestAttempt(attempts, assignment);

  function getAction(): ComponentProps<typeof EmptyState>['action'] {
    if (onOpenReadOnly) return { label: 'Read it again', onPress: onOpenReadOnly };
    if (!bestAttempt || isResultPending || type === 'assessment')
      return { label: 'Back to Learn', onPress: returnToLearn };
    return {
      label: 'Review answers',
      onPress: () => router.replace(`/attempts/${bestAttempt.id}`),
    };
  }

  return (
    <StackScreen title={title} modal>
      <EmptyState
        icon="flag-checkered"
        title="No attempts left"
        message={
          isResultPending ? 'Your last attempt is still syncing.' : describeBestResult(assignment)
        }
        action={getAction()}
      />
    </StackScreen>
  );
}
