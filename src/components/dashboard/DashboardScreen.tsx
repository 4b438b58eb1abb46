import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/src/components/shared/QueryContent';
import { IconButton, showToast, Skeleton, SkeletonRows, StackScreen } from '@/src/components/ui';
import { type ClassProgress, useGetClassProgressQuery, useGetClassQuery } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLiveClass } from '@/src/hooks/useLiveClass';
import { useNow } from '@/src/hooks/useNow';
import { listGroupNames, summarizeClass } from '@/src/services/classResults';
import { buildGradesCsv, buildGradesFileName } from '@/src/services/gradesCsv';
import { shareCsvFile } from '@/src/services/shareCsvFile';
import { PAGE_MARGIN, radii } from '@/src/theme';

import { ALL_GROUPS, DashboardHeader, type DashboardView } from './DashboardHeader';
import { EmptyDashboard } from './EmptyDashboard';
import { QuestionsView } from './QuestionsView';
import { ResultsGrid } from './ResultsGrid';

function filterByGroup(progress: ClassProgress, groupName: string): ClassProgress {
  if (groupName === ALL_GROUPS) return progress;
  return {
    ...progress,
    students: progress.students.filter((student) => student.groupName === groupName),
  };
}

export function DashboardScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const { name: className = 'Progress', archived: isArchived = false } =
    useGetClassQuery({ classId }).data ?? {};
  const query = useGetClassProgressQuery({ classId });
  const isStale = !useIsOnline() || query.error !== undefined;
  const now = useNow();
  const [view, setView] = useState<DashboardView>('students');
  const [chosenGroupName, setGroupName] = useState(ALL_GROUPS);
  useLiveClass(classId, query.refetch);

  const groupNames = listGroupNames(query.data?.students ?? []);
  const groupName = groupNames.includes(chosenGroupName) ? chosenGroupName : ALL_GROUPS;
  const progress = query.data && filterByGroup(query.data, groupName);
  const hasResults = Boolean(progress?.assignments.length && progress.students.length);

  function exportGrades(): void {
    if (!progress) return;
    const fileName = buildGradesFileName(`${className} ${groupName}`, now);
    shareCsvFile(fileName, buildGradesCsv(progress, now)).catch(() =>
      showToast('The grades couldn’t be exported. Try again.', 'error'),
    );
  }

  function renderResults(groupProgress: ClassProgress): ReactElement {
    const summary = summarizeClass(groupProgress, now);
    const header = (
      <DashboardHeader
        summary={summary}
        status={isArchived ? 'archived' : isStale ? 'stale' : 'live'}
        view={view}
        onChangeView={setView}
        groupNames={groupNames}
        groupName={groupName}
        onChangeGroup={setGroupName}
      />
    );
    return view === 'students' ? (
      <ResultsGrid
        classId={classId}
        progress={groupProgress}
        columnSummaries={summary.columns}
        now={now}
        header={header}
      />
    ) : (
      <QuestionsView
        assignments={groupProgress.assignments}
        columnSummaries={summary.columns}
        groupName={groupName || undefined}
        header={header}
      />
    );
  }

  const skeleton = (
    <>
      <Skeleton height={120} radius={radii.card} />
      <SkeletonRows rowCount={6} />
    </>
  );
  return (
    <StackScreen
      title={className}
      scroll={!hasResults}
      width="wide"
      action={
        <IconButton
          icon="export-variant"
          label="Export grades"
          disabled={!hasResults}
          onPress={exportGrades}
        />
      }
    >
      <QueryContent query={query} errorTitle="The results didn’t load" skeleton={skeleton}>
        {({ assignments }) =>
          progress && hasResults ? (
            <View style={styles.results}>{renderResults(progress)}</View>
          ) : (
            <EmptyDashboard
              classId={classId}
              isArchived={isArchived}
              hasAssignments={assignments.length > 0}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The lists restore the margin inside, so that the group chips can scroll to the screen's edge.
  results: { flex: 1, marginHorizontal: -PAGE_MARGIN },
});
