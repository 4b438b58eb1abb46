import { type ReactElement, useState } from 'react';

import { UnsyncedResults } from '@/src/components/shared/attempts/UnsyncedResults';
import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { Skeleton, SkeletonRows, TabScreen } from '@/src/components/ui';
import { useGetProgressSummaryQuery, useListAttemptsQuery } from '@/src/data/api';
import { selectProgressSummary } from '@/src/data/progressSlice';
import { useLessonCatalog } from '@/src/hooks/useLessonCatalog';
import { useAppSelector } from '@/src/hooks/useStore';
import { radii, useIsSidebarLayout } from '@/src/theme';

import { AssignmentResults } from './AssignmentResults';
import { CompletionCard } from './CompletionCard';
import { ConfusionRows } from './ConfusionRows';
import { PlacementRow } from './PlacementRow';
import { RecentAttempts } from './RecentAttempts';

export function ProgressScreen(): ReactElement {
  const summaryQuery = useGetProgressSummaryQuery();
  const attemptsQuery = useListAttemptsQuery({});
  const catalog = useLessonCatalog();
  const summary = useAppSelector(selectProgressSummary);
  const isSidebarLayout = useIsSidebarLayout();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshProgress(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([summaryQuery.refetch(), attemptsQuery.refetch(), catalog.refetch()]);
    setIsRefreshing(false);
  }

  const hasFailed = summaryQuery.error !== undefined && !summaryQuery.isFetching;

  function renderSidebar(): ReactElement | undefined {
    if (!summary) return hasFailed ? undefined : <Skeleton height={240} radius={radii.card} />;
    return (
      <>
        <CompletionCard summary={summary} />
        <ConfusionRows confusions={summary.confusions} />
        <PlacementRow {...summary.placement} />
      </>
    );
  }

  function renderContent(): ReactElement {
    if (summary) {
      return (
        <>
          <RecentAttempts query={attemptsQuery} />
          <AssignmentResults assignments={catalog.assignments} />
        </>
      );
    }
    if (!hasFailed) return <SkeletonRows rowCount={3} />;
    return (
      <>
        <UnsyncedResults />
        <LoadFailure error={summaryQuery.error} onRetry={refreshProgress} />
      </>
    );
  }

  return (
    <TabScreen
      title="Progress"
      width={isSidebarLayout ? 'wide' : undefined}
      refresh={{ refreshing: isRefreshing, onRefresh: refreshProgress }}
      sidebar={renderSidebar()}
    >
      {renderContent()}
    </TabScreen>
  );
}
