import findLast from 'lodash/findLast';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { openLesson } from '@/src/components/shared/lesson/navigation';
import { Badge, Icon, ListRow } from '@/src/components/ui';
import type { LessonSummary } from '@/src/data/api';
import { selectOpenAttempt } from '@/src/data/attempts/attemptsSlice';
import { hasProgress } from '@/src/data/attempts/openAttempt';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import type { OpenAssignment } from '@/src/data/lessons/assignments';
import { lessonTypeIcons, lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatCount, joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { formatDueDate, isDueSoon } from './dueDate';
import { LessonDownloadButton } from './LessonDownloadButton';

type Props = { assignment: OpenAssignment; lesson: LessonSummary | undefined; now: Date };

export function AssignmentRow({ assignment, lesson, now }: Props): ReactElement {
  const { id, lessonId, lessonType, passMark, dueAt, attemptsLeft, bestScore } = assignment;
  const isContentLocked = useIsContentLocked();
  const unsyncedAttempt = findLast(useAppSelector(selectUnsyncedAttempts), { assignmentId: id });
  const openAttempt = useAppSelector((state) => selectOpenAttempt(state, lessonId));

  const isLocked = lesson !== undefined && isContentLocked(lesson);
  const isSubmitted = assignment.submittedCount > 0;
  const isPending = unsyncedAttempt?.failure === null;
  const isUrgent = !isSubmitted && !isPending && isDueSoon(dueAt, now);
  const isPlayable = attemptsLeft > 0 || lessonType === 'lesson';
  const isDownloadable = lessonType !== 'assessment' && isPlayable && !isLocked;
  return (
    <ListRow
      icon={lessonTypeIcons[lessonType]}
      family={lesson?.category ?? 'brand'}
      title={assignment.lessonTitle}
      detail={joinDetails([
        lessonTypeNames[lessonType],
        attemptsLeft === 0 ? 'No attempts left' : `${formatCount(attemptsLeft, 'attempt')} left`,
      ])}
      trailing={isLocked && <Icon name="lock-outline" tone="secondary" label="Premium" />}
      trailingAction={lesson && isDownloadable && <LessonDownloadButton lesson={lesson} />}
      onPress={() => openLesson(lessonId)}
    >
      <View style={styles.badges}>
        {attemptsLeft > 0 && (
          <Badge label={formatDueDate(dueAt, now)} family={isUrgent ? 'warning' : 'neutral'} />
        )}
        {openAttempt?.assignmentId === id && hasProgress(openAttempt) && (
          <Badge label="In progress" family="brand" />
        )}
        {isSubmitted && (
          <ScoreBadge attempt={{ status: 'submitted', score: bestScore, passMark, lessonType }} />
        )}
        {isPending && <Badge label="Pending" icon="cloud-sync-outline" />}
        {unsyncedAttempt?.failure && <Badge label="Not synced" family="error" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
