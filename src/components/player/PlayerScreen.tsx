import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StepSkeleton } from '@/src/components/shared/lesson/StepSkeleton';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useLessonCatalog } from '@/src/hooks/useLessonCatalog';

import { AssessmentPlayer } from './assessment/AssessmentPlayer';
import { LessonPlayer } from './LessonPlayer';
import { PlayerError } from './PlayerError';

export function PlayerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { lessons, isFetching, error, refetch } = useLessonCatalog();
  const isLocked = useIsContentLocked();
  const summary = lessons.find((lesson) => lesson.id === id);

  if (!summary) {
    if (isFetching) return <StepSkeleton />;
    return <PlayerError error={error ?? { status: 404, code: 'not_found' }} onRetry={refetch} />;
  }
  // The server lets an assessment that is under way run to its end.
  if (isLocked(summary) && !(summary.type === 'assessment' && summary.openAttemptId)) {
    const lockError = { status: 403, code: 'premium_required' };
    return <PlayerError title={summary.title} error={lockError} onRetry={refetch} />;
  }
  return summary.type === 'assessment' ? (
    <AssessmentPlayer key={id} summary={summary} />
  ) : (
    <LessonPlayer key={id} summary={summary} />
  );
}
