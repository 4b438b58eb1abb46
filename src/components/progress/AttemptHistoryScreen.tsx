import { type ReactElement, useState } from 'react';

import { returnToLearn } from '@/src/components/shared/lesson/navigation';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { Button, EmptyState, RowGroup, StackScreen } from '@/src/components/ui';
import { type AttemptPage, useListAttemptsQuery } from '@/src/data/api';

import { AttemptRow } from './AttemptRow';

function AttemptPages({ cursor }: { cursor?: string }): ReactElement {
  const query = useListAttemptsQuery({ cursor });
  return <QueryContent query={query}>{(page) => <AttemptRows page={page} />}</QueryContent>;
}

/** One page of attempts, followed on request by the next, which is nested so that both form one card. */
function AttemptRows({ page }: { page: AttemptPage }): ReactElement {
  const [showsNextPage, setShowsNextPage] = useState(false);

  if (page.items.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No attempts yet"
        message="Take a lesson or a quiz, and it shows up here."
        action={{ label: 'Go to Learn', onPress: returnToLearn }}
      />
    );
  }
  return (
    <RowGroup>
      {page.items.map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} />
      ))}
      {page.nextCursor &&
        (showsNextPage ? (
          <AttemptPages cursor={page.nextCursor} />
        ) : (
          <Button
            label="Show older attempts"
            variant="plain"
            compact
            onPress={() => setShowsNextPage(true)}
          />
        ))}
    </RowGroup>
  );
}

export function AttemptHistoryScreen(): ReactElement {
  return (
    <StackScreen title="All attempts">
      <AttemptPages />
    </StackScreen>
  );
}
