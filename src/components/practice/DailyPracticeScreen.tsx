import { type ReactElement, useEffect, useState } from 'react';

import { useNextRound } from '@/src/components/shared/practice/useNextRound';
import type { PracticeSession } from '@/src/data/practice/practiceSession';
import {
  practiceChanged,
  practiceFinished,
  practiceStarted,
  selectPracticeSession,
} from '@/src/data/practice/practiceSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { PracticeSummary } from './PracticeSummary';
import { RoundPlaceholder } from './RoundPlaceholder';
import { RoundPlayer } from './RoundPlayer';

const TITLE = 'Daily practice';

export function DailyPracticeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { round, error, refetch } = useNextRound();
  const session = useAppSelector(selectPracticeSession);
  const [finishedSession, setFinishedSession] = useState<PracticeSession>();

  useEffect(() => {
    if (round && !finishedSession) dispatch(practiceStarted());
  }, [dispatch, round, finishedSession]);

  if (finishedSession) return <PracticeSummary title={TITLE} session={finishedSession} />;
  if (!session) return <RoundPlaceholder title={TITLE} error={error} onRetry={refetch} />;
  return (
    <RoundPlayer
      title={TITLE}
      session={session}
      onChange={(changedSession) => dispatch(practiceChanged(changedSession))}
      onFinish={() => {
        setFinishedSession(session);
        dispatch(practiceFinished(Date.now()));
      }}
    />
  );
}
