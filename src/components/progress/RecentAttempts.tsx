import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { selectLatestAttempts } from '@/src/data/progressSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatPastDay } from '@/src/services/formatText';

import { AttemptRow } from './AttemptRow';

const VISIBLE_ATTEMPT_COUNT = 5;

export function RecentAttempts(): ReactElement {
  const unsyncedAttempts = useAppSelector(selectUnsyncedAttempts);
  const queuedIds = unsyncedAttempts.map(({ id }) => id);
  const attempts = useAppSelector(selectLatestAttempts).filter(({ id }) => !queuedIds.includes(id));
  return (
    <>
      <SectionLabel>Recent attempts</SectionLabel>
      <RowGroup>
        {[...unsyncedAttempts].reverse().map(({ id, title, submittedAt, failure }) => (
          <ListRow
            key={id}
            title={title}
            detail={failure?.message ?? `${formatPastDay(submittedAt)} · will sync when online`}
            trailing={
              failure ? <Badge label="Not synced" family="error" /> : <Badge label="Pending" />
            }
            onPress={() => router.push(`/attempts/${id}`)}
          />
        ))}
        {attempts.slice(0, VISIBLE_ATTEMPT_COUNT).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
        {attempts.length > VISIBLE_ATTEMPT_COUNT && (
          <ListRow title="See all attempts" onPress={() => router.push('/attempts')} />
        )}
        {attempts.length + unsyncedAttempts.length === 0 && (
          <ListRow
            icon="school-outline"
            title="Nothing here yet"
            detail="Start with a lesson or a quiz"
            onPress={() => router.navigate('/learn')}
          />
        )}
      </RowGroup>
    </>
  );
}
