import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { openAttemptReview } from '@/src/components/shared/lesson/navigation';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { Badge, ListRow, RowGroup, SectionLabel, SkeletonRows } from '@/src/components/ui';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { selectLatestAttempts } from '@/src/data/progressSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatPastDay } from '@/src/services/formatText';

import { AttemptRow } from './AttemptRow';

type Props = { query: ComponentProps<typeof QueryContent>['query'] };

const VISIBLE_ATTEMPT_COUNT = 5;

export function RecentAttempts({ query }: Props): ReactElement {
  const unsyncedAttempts = useAppSelector(selectUnsyncedAttempts);
  const queuedIds = unsyncedAttempts.map(({ id }) => id);
  const attempts = useAppSelector(selectLatestAttempts).filter(({ id }) => !queuedIds.includes(id));

  if (attempts.length + unsyncedAttempts.length === 0) {
    return (
      <>
        <SectionLabel>Recent attempts</SectionLabel>
        <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {() => (
            <RowGroup>
              <ListRow
                icon="school-outline"
                title="Nothing here yet"
                detail="Start with a lesson or a quiz"
                onPress={() => router.navigate('/learn')}
              />
            </RowGroup>
          )}
        </QueryContent>
      </>
    );
  }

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
            onPress={() => openAttemptReview(id)}
          />
        ))}
        {attempts.slice(0, VISIBLE_ATTEMPT_COUNT).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
        {attempts.length > VISIBLE_ATTEMPT_COUNT && (
          <ListRow title="See all attempts" onPress={() => router.push('/attempts')} />
        )}
      </RowGroup>
    </>
  );
}
