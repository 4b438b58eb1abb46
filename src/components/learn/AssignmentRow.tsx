import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { openLesson } from '@/src/components/shared/lesson/navigation';
import { Badge, ListRow } from '@/src/components/ui';
import type { LessonSummary } from '@/src/data/api';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import type { OpenAssignment } from '@/src/data/lessons/assignments';
import { lessonTypeIcons, lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatCount, joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { formatDueDate, isDueSoon } from './dueDate';
import { LessonDownloadButton } from './LessonDownloadButton';

type Props = { assignment: OpenAssignment; lesson: LessonSummary | undefined; now: Date };

export function AssignmentRow({ assignment, lesson, now }: Props): ReactElement {
  const { id, lessonType, passMark, dueAt, attemptsLeft, bestScore } = assignment;
  const isPending = useAppSelector(selectUnsyncedAttempts).some(
    ({ assignmentId, failure }) => assignmentId === id && !failure,
  );
  const isSubmitted = assignment.submittedCount > 0;
  const isUrgent = !isSubmitted && !isPending && isDueSoon(dueAt, now);
  return (
    <ListRow
      icon={lessonTypeIcons[lessonType]}
      family={lesson?.category ?? 'brand'}
      title={assignment.lessonTitle}
      detail={joinDetails([
        lessonTypeNames[lessonType],
        attemptsLeft === 0 ? 'No attempts left' : `${formatCount(attemptsLeft, 'attempt')} left`,
      ])}
      trailingAction={
        lesson && lessonType !== 'assessment' && <LessonDownloadButton lesson={lesson} />
      }
      onPress={() => openLesson(assignment.lessonId)}
    >
      <View style={styles.badges}>
        <Badge label={formatDueDate(dueAt, now)} family={isUrgent ? 'warning' : 'neutral'} />
        {isSubmitted && (
          <ScoreBadge attempt={{ status: 'submitted', score: bestScore, passMark, lessonType }} />
        )}
        {isPending && <Badge label="Pending" icon="cloud-sync-outline" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
