import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useGetPracticeDrillQuery } from '@/src/data/api';
import { createSession, type PracticeSession } from '@/src/data/practice/practiceSession';
import { hasErrorCode } from '@/src/data/requestError';

import { PracticeSummary } from './PracticeSummary';
import { RoundPlaceholder } from './RoundPlaceholder';
import { RoundPlayer } from './RoundPlayer';

const TITLE = 'Tell them apart';

/** A round of only two sounds that the learner mixes up. */
export function DrillScreen(): ReactElement {
  const { soundId, otherSoundId } = useLocalSearchParams<{
    soundId: string;
    otherSoundId: string;
  }>();
  const [session, setSession] = useState<PracticeSession>();
  const [isFinished, setIsFinished] = useState(false);
  // Each response has other patients, so the session keeps the first and asks for no more.
  const { data, error, isFetching, refetch } = useGetPracticeDrillQuery(
    { soundId, otherSoundId },
    { skip: session !== undefined, refetchOnMountOrArgChange: true },
  );
  if (!session && data && !isFetching) setSession(createSession(data));

  if (hasErrorCode(error, 'premium_required')) return <Redirect href="/paywall" />;
  if (!session)
    return (
      <RoundPlaceholder title={TITLE} error={isFetching ? undefined : error} onRetry={refetch} />
    );
  if (isFinished) return <PracticeSummary title={TITLE} session={session} />;
  return (
    <RoundPlayer
      title={TITLE}
      session={session}
      onChange={setSession}
      onFinish={() => setIsFinished(true)}
    />
  );
}
