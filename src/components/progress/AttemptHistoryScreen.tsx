import { type ReactElement, useState } from 'react';

import {
  Button,
  EmptyState,
  ErrorState,
  RowGroup,
  SkeletonRows,
  StackScreen,
} from '@/src/components/ui';
import { useListAttemptsQuery } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';

import { AttemptRow } from './AttemptRow';

/** One page of attempts, followed on request by the next. */
function AttemptPages({ cursor }: { cursor?: string }): ReactElement {
  const { data: page, error, refetch } = useListAttemptsQuery({ cursor });
  const [showsNextPage, setShowsNextPage] = useState(false);
  if (!page)
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <SkeletonRows />
    );
  if (page.items.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No attempts yet"
        message="Take a lesson or a quiz, and it shows up here."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {page.items.map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </RowGroup>
      {page.nextCursor &&
        (showsNextPage ? (
          <AttemptPages cursor={page.nextCursor} />
        ) : (
          <Button
            label="Show older attempts"
            variant="secondary"
            onPress={() => setShowsNextPage(true)}
          />
        ))}
    </>
  );
}

export function AttemptHistoryScreen(): ReactElement {
  return (
    <StackScreen title="All attempts">
      <AttemptPages />
    </StackScreen>
  );
}
