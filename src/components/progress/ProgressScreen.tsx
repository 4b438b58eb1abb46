import { type ReactElement, useState } from 'react';

import { ErrorState, Skeleton, SkeletonRows, TabScreen } from '@/src/components/ui';
import { useGetProgressSummaryQuery, useListAttemptsQuery } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { selectProgressSummary } from '@/src/data/progressSlice';
import { useLessonCatalog } from '@/src/hooks/useLessonCatalog';
import { useAppSelector } from '@/src/hooks/useStore';
import { radii } from '@/src/theme';

import { AssignmentResults } from './AssignmentResults';
import { CompletionCard } from './CompletionCard';
import { RecentAttempts } from './RecentAttempts';
import { ConfusionRows, PlacementRow } from './SkillRows';

export function ProgressScreen(): ReactElement {
  const summaryQuery = useGetProgressSummaryQuery();
  const attemptsQuery = useListAttemptsQuery({});
  const catalog = useLessonCatalog();
  const summary = useAppSelector(selectProgressSummary);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([summaryQuery.refetch(), attemptsQuery.refetch(), catalog.refetch()]);
    setIsRefreshing(false);
  }

  function renderContent(): ReactElement {
    if (summary) {
      return (
        <>
          <CompletionCard summary={summary} />
          <ConfusionRows confusions={summary.confusions} />
          <RecentAttempts />
          <AssignmentResults assignments={catalog.assignments} />
          <PlacementRow {...summary.placement} />
        </>
      );
    }
    if (summaryQuery.error && !summaryQuery.isFetching) {
      return <ErrorState message={getErrorMessage(summaryQuery.error)} onRetry={refresh} />;
    }
    return (
      <>
        <Skeleton height={240} radius={radii.card} />
        <SkeletonRows rowCount={3} />
      </>
    );
  }

  return (
    <TabScreen title="Progress" refresh={{ refreshing: isRefreshing, onRefresh: refresh }}>
      {renderContent()}
    </TabScreen>
  );
}
