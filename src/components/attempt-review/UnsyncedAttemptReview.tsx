import type { ReactElement } from 'react';

import { describeUnsyncedResult } from '@/src/components/shared/attempts/describeResult';
import { FailedSubmissionActions } from '@/src/components/shared/attempts/FailedSubmissionActions';
import { ResultCard } from '@/src/components/shared/attempts/ResultCard';
import { navigateBack, StackScreen } from '@/src/components/ui';
import type { UnsyncedAttempt } from '@/src/data/attempts/unsyncedAttempts';
import { selectStoredLesson } from '@/src/data/lessons/lessonContentSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatDateTime } from '@/src/services/formatText';

import { AnswerList } from './AnswerList';

type Props = { attempt: UnsyncedAttempt };

export function UnsyncedAttemptReview({ attempt }: Props): ReactElement {
  const {
    submissionId,
    title,
    lessonId = '',
    lessonVersionId,
    submittedAt,
    answers,
    failure,
  } = attempt;
  const isOnline = useIsOnline();
  const lesson = useAppSelector((state) => selectStoredLesson(state, lessonId));
  return (
    <StackScreen title={title}>
      <ResultCard
        caption={formatDateTime(submittedAt)}
        outcome={describeUnsyncedResult(attempt, isOnline)}
      >
        {failure && (
          <FailedSubmissionActions
            submissionId={submissionId}
            title={title}
            onDiscard={navigateBack}
          />
        )}
      </ResultCard>
      {lesson?.versionId === lessonVersionId && <AnswerList lesson={lesson} answers={answers} />}
    </StackScreen>
  );
}
