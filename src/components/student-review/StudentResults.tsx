import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { outcomeFamilies, resultMarks } from '@/src/components/shared/classes/outcomeStyles';
import { StatisticCard } from '@/src/components/shared/classes/StatisticCard';
import {
  Badge,
  EmptyState,
  ListRow,
  PagedRowGroup,
  RowGroup,
  SectionLabel,
  Text,
} from '@/src/components/ui';
import type { Assignment, AssignmentResult, ClassAttempt } from '@/src/data/api';
import { useNow } from '@/src/hooks/useNow';
import { getOutcome, hasOpened, outcomeNames, summarizeResults } from '@/src/services/classResults';
import { formatDateTime } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

function AttemptRow({
  classId,
  attempt,
}: {
  classId: string;
  attempt: ClassAttempt;
}): ReactElement {
  const notes = [
    attempt.arrivedLate && resultMarks.arrivedLate.meaning,
    attempt.hasLateAnswers && resultMarks.hasLateAnswers.meaning,
    attempt.status === 'expired' && 'You can accept this work',
  ].filter(Boolean);
  return (
    <ListRow
      title={attempt.lessonTitle}
      detail={formatDateTime(attempt.submittedAt ?? attempt.startedAt)}
      trailing={<ScoreBadge attempt={attempt} />}
      onPress={() => router.push(`/classes/${classId}/attempts/${attempt.id}`)}
    >
      {notes.length > 0 && (
        <Text variant="captionStrong" tone="warning">
          {notes.join(' · ')}
        </Text>
      )}
    </ListRow>
  );
}

type Props = {
  classId: string;
  assignments: Assignment[];
  results: AssignmentResult[];
  attempts: ClassAttempt[];
};

export function StudentResults({ classId, assignments, results, attempts }: Props): ReactElement {
  const now = useNow();
  const { average, submittedCount } = summarizeResults(results);
  const openedCount = assignments.filter((assignment) => hasOpened(assignment, now)).length;
  const outstandingRows = assignments.flatMap((assignment, index) => {
    const result = results[index];
    if (result.status !== 'not_started' || !hasOpened(assignment, now)) return [];
    const outcome = getOutcome(result, assignment, now);
    return (
      <ListRow
        key={assignment.id}
        title={assignment.lessonTitle}
        detail={`Due ${formatDateTime(result.dueAt ?? assignment.dueAt)}`}
        trailing={<Badge label={outcomeNames[outcome]} family={outcomeFamilies[outcome]} />}
        onPress={() => router.push(`/assignments/${assignment.id}?classId=${classId}`)}
      />
    );
  });

  return (
    <>
      {openedCount > 0 && (
        <View style={styles.statistics}>
          <StatisticCard value={String(average ?? '–')} label="Average" detail="Of best scores" />
          <StatisticCard
            value={String(submittedCount)}
            label="Handed in"
            detail={`Of ${openedCount} so far`}
          />
        </View>
      )}
      {outstandingRows.length > 0 && (
        <>
          <SectionLabel>Not handed in</SectionLabel>
          <PagedRowGroup>{outstandingRows}</PagedRowGroup>
        </>
      )}
      <SectionLabel>Attempts</SectionLabel>
      {attempts.length === 0 ? (
        <RowGroup>
          <EmptyState
            icon="clipboard-text-outline"
            family="neutral"
            title="No attempts yet"
            message="Each attempt at an assignment appears here, with its answers."
          />
        </RowGroup>
      ) : (
        <PagedRowGroup>
          {attempts.map((attempt) => (
            <AttemptRow key={attempt.id} classId={classId} attempt={attempt} />
          ))}
        </PagedRowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.md },
});
