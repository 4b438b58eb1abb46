import { type ReactElement, useState } from 'react';

import type { LessonSummary } from '@/src/data/api';
import { selectOpenAttempt } from '@/src/data/attempts/attemptsSlice';
import { selectIsResultPending } from '@/src/data/attempts/unsyncedAttempts';
import { useAppSelector } from '@/src/hooks/useStore';

import { AssessmentAttempt } from './AssessmentAttempt';
import { AssessmentIntro } from './AssessmentIntro';

type Props = { summary: LessonSummary };

/** Resumes the attempt that is open on this device or another, or else shows the rules. */
export function AssessmentPlayer({ summary }: Props): ReactElement {
  const saved = useAppSelector((state) => selectOpenAttempt(state, summary.id));
  const isResultPending = useAppSelector((state) => selectIsResultPending(state, summary.id));
  const [attemptId, setAttemptId] = useState(
    saved?.id ?? (isResultPending ? null : summary.openAttemptId),
  );

  return attemptId ? (
    <AssessmentAttempt attemptId={attemptId} title={summary.title} />
  ) : (
    <AssessmentIntro summary={summary} isResultPending={isResultPending} onStart={setAttemptId} />
  );
}
