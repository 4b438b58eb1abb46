import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { QueryContent } from '@/src/components/shared/QueryContent';
import {
  ChipRow,
  EmptyState,
  IconButton,
  SegmentedControl,
  showToast,
  Skeleton,
  SkeletonRows,
  StackScreen,
} from '@/src/components/ui';
import { type ClassProgress, useGetClassProgressQuery, useGetClassQuery } from '@/src/data/api';
import { useLiveClass } from '@/src/hooks/useLiveClass';
import { useNow } from '@/src/hooks/useNow';
import { listGroupNames, summarizeClass } from '@/src/services/classResults';
import { buildGradesCsv, buildGradesFileName } from '@/src/services/gradesCsv';
import { shareCsvFile } from '@/src/services/shareCsvFile';
import { PAGE_MARGIN, radii, spacing } from '@/src/theme';

import { DashboardSummary } from './DashboardSummary';
import { QuestionsView } from './QuestionsView';
import { ResultsGrid } from './ResultsGrid';

const VIEWS = [
  { value: 'students', label: 'Students' },
  { value: 'questions', label: 'Questions' },
] as const;
const ALL_GROUPS = '';

function filterByGroup(progress: ClassProgress, groupName: string): ClassProgress {
  if (groupName === ALL_GROUPS) return progress;
  return {
    ...progress,
    students: progress.students.filter((student) => student.groupName === groupName),
  };
}

export function DashboardScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const className = useGetClassQuery({ classId }).data?.name ?? 'Progress';
  const query = useGetClassProgressQuery({ classId });
  const canEdit = useCanEditClass(classId);
  const now = useNow();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('students');
  const [chosenGroupName, setGroupName] = useState(ALL_GROUPS);
  useLiveClass(classId, query.refetch);

  const groupNames = listGroupNames(query.data?.students ?? []);
  const groupName = groupNames.includes(chosenGroupName) ? chosenGroupName : ALL_GROUPS;
  const groupOptions = [ALL_GROUPS, ...groupNames].map((value) => ({
    value,
    label: value || 'All groups',
  }));
  const progress = query.data && filterByGroup(query.data, groupName);
  const summary = progress && summarizeClass(progress, now);

  function exportGrades(): void {
    if (!progress) return;
    const fileName = buildGradesFileName(`${className} ${groupName}`, now);
    shareCsvFile(fileName, buildGradesCsv(progress, now)).catch(() =>
      showToast('The grades couldn’t be exported. Try again.', 'error'),
    );
  }

  function renderContent(): ReactElement | null {
    if (!progress || !summary) return null;
    if (progress.assignments.length === 0) {
      const action = {
        label: 'New assignment',
        disabled: !canEdit,
        onPress: () => router.push(`/assignments/new?classId=${classId}`),
      };
      return (
        <EmptyState
          icon="chart-box-outline"
          title="No results yet"
          message="Assign a lesson, quiz, case or assessment, and results appear here as students work."
          action={action}
        />
      );
    }
    const header = (
      <View style={styles.header}>
        <DashboardSummary
          summary={summary}
          isStale={query.error !== undefined}
          averageLabel={groupName ? 'Group average' : 'Class average'}
        />
        <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
        {groupNames.length > 0 && (
          <ChipRow label="Group" options={groupOptions} value={groupName} onChange={setGroupName} />
        )}
      </View>
    );
    return view === 'students' ? (
      <ResultsGrid
        classId={classId}
        progress={progress}
        columnSummaries={summary.columns}
        now={now}
        header={header}
      />
    ) : (
      <QuestionsView
        assignments={progress.assignments}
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
      scroll={false}
      width="wide"
      action={
        <IconButton
          icon="export-variant"
          label="Export grades"
          disabled={!progress?.students.length}
          onPress={exportGrades}
        />
      }
    >
      <QueryContent query={query} errorTitle="The results didn’t load" skeleton={skeleton}>
        {() => <View style={styles.bleed}>{renderContent()}</View>}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The lists restore the margin inside, so that the group chips can scroll to the screen's edge.
  bleed: { flex: 1, marginHorizontal: -PAGE_MARGIN },
  header: { gap: spacing.md, paddingBottom: spacing.md, paddingHorizontal: PAGE_MARGIN },
});
