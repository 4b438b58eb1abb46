import sortBy from 'lodash/sortBy';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryContent } from '@/src/components/shared/QueryContent';
import {
  EmptyState,
  PagedRowGroup,
  RowGroup,
  SectionLabel,
  SelectRow,
  Text,
} from '@/src/components/ui';
import {
  type Assignment,
  type QuestionStatistics,
  useListQuestionStatisticsQuery,
} from '@/src/data/api';
import { lessonTypeIcons } from '@/src/data/lessons/lessonTypes';
import type { ResultSummary } from '@/src/services/classResults';
import { PAGE_MARGIN, spacing } from '@/src/theme';

import { QuestionStatisticsRow } from './QuestionStatisticsRow';

type Props = {
  assignments: Assignment[];
  columnSummaries: ResultSummary[];
  groupName?: string;
  header: ReactElement;
};

function StatisticsList({ statistics }: { statistics: QuestionStatistics[] }): ReactElement {
  if (statistics.length === 0) {
    return (
      <EmptyState
        icon="help-circle-outline"
        family="neutral"
        title="No questions"
        message="This item has none. Choose another assignment."
      />
    );
  }
  const askedQuestions = statistics.filter(({ studentCount }) => studentCount > 0);
  if (askedQuestions.length === 0) {
    return (
      <EmptyState
        icon="timer-sand"
        family="neutral"
        title="Nothing handed in yet"
        message="Each question appears here with its commonest wrong answer."
      />
    );
  }
  return (
    <>
      <SectionLabel>Hardest first</SectionLabel>
      <PagedRowGroup>
        {sortBy(
          askedQuestions,
          ({ correctCount, studentCount }) => correctCount / studentCount,
        ).map((entry) => (
          <QuestionStatisticsRow key={statistics.indexOf(entry)} statistics={entry} />
        ))}
      </PagedRowGroup>
      <Text variant="caption" tone="secondary">
        Counts each student’s first attempt.
      </Text>
    </>
  );
}

export function QuestionsView({
  assignments,
  columnSummaries,
  groupName,
  header,
}: Props): ReactElement {
  const [assignmentId, setAssignmentId] = useState(
    () => assignments.findLast((_, index) => columnSummaries[index].average !== null)?.id,
  );
  const selectedIndex = Math.max(
    0,
    assignments.findIndex(({ id }) => id === assignmentId),
  );
  const { id, classId, lessonType } = assignments[selectedIndex];
  const query = useListQuestionStatisticsQuery({ classId, assignmentId: id, groupName });

  // The dashboard is live, so a change in the assignment's summary signals new answers.
  const { average, submittedCount } = columnSummaries[selectedIndex];
  const { refetch } = query;
  useEffect(() => void refetch(), [average, submittedCount, refetch]);

  const options = assignments.map((assignment, index) => ({
    value: assignment.id,
    label: assignment.lessonTitle,
    detail: `${columnSummaries[index].submittedCount} handed in`,
  }));
  return (
    <ScrollView>
      {header}
      <View style={styles.content}>
        <RowGroup>
          <SelectRow
            icon={lessonTypeIcons[lessonType]}
            label="Assignment"
            options={options}
            value={id}
            onChange={setAssignmentId}
          />
        </RowGroup>
        <QueryContent query={query}>
          {(statistics) => <StatisticsList statistics={statistics} />}
        </QueryContent>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.xl },
});
