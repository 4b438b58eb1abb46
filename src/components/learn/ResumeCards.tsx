import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/src/components/shared/attempts/Countdown';
import { EndTime } from '@/src/components/shared/attempts/EndTime';
import { useAssessment } from '@/src/components/shared/attempts/useAssessment';
import { openLesson } from '@/src/components/shared/lesson/navigation';
import { Card, Icon, ProgressBar, Text } from '@/src/components/ui';
import type { LessonSummary } from '@/src/data/api';
import { selectOpenAttempts } from '@/src/data/attempts/attemptsSlice';
import { hasProgress, type OpenAttempt } from '@/src/data/attempts/openAttempt';
import { useAppSelector } from '@/src/hooks/useStore';
import { radii, spacing, useTheme } from '@/src/theme';

import { describePosition } from './describeLesson';

type Props = { lessons: LessonSummary[] };

type CardProps = { attempt: OpenAttempt; lesson: LessonSummary; children?: ReactNode };

function ResumeCard({ attempt, lesson, children }: CardProps): ReactElement {
  const family = lesson.category ?? 'brand';
  const backgroundColor = useTheme().families[family].solid;
  const position = describePosition(attempt);
  return (
    <Card
      aria-label={`Continue ${attempt.lessonTitle}. ${position}`}
      onPress={() => openLesson(attempt.lessonId)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="overline" tone={family}>
            {lesson.type === 'assessment' ? 'Timer running' : 'Continue'}
          </Text>
          <Text variant="lead">{attempt.lessonTitle}</Text>
          <Text variant="caption" tone="secondary" tabular>
            {position}
          </Text>
        </View>
        {children || (
          <View style={[styles.playIcon, { backgroundColor }]}>
            <Icon name="arrow-right" tone="onSolid" size={26} />
          </View>
        )}
      </View>
      <ProgressBar
        label={position}
        fraction={(attempt.stepIndex + 1) / attempt.stepCount}
        family={family}
      />
    </Card>
  );
}

/** Keeps the deadline enforced while the learner is outside the player. */
function AssessmentCard(props: CardProps): ReactElement {
  const { id, assessment } = props.attempt;
  const { detail, countdownDeadlineMs, isServerUnreachable } = useAssessment(id);
  const endTime = (detail || isServerUnreachable) && assessment && (
    <EndTime endsAt={assessment.endsAt} />
  );
  return (
    <ResumeCard {...props}>
      {countdownDeadlineMs === undefined ? endTime : <Countdown deadlineMs={countdownDeadlineMs} />}
    </ResumeCard>
  );
}

/** Returns the attempts that the learner has begun, the one left last first. */
function useStartedAttempts(lessons: LessonSummary[]): CardProps[] {
  return useAppSelector(selectOpenAttempts).flatMap((attempt) => {
    const lesson = lessons.find(({ id }) => id === attempt.lessonId);
    return lesson && hasProgress(attempt) ? { attempt, lesson } : [];
  });
}

export function RunningAssessments({ lessons }: Props): ReactElement[] {
  return useStartedAttempts(lessons)
    .filter(({ attempt }) => attempt.lessonType === 'assessment')
    .map((item) => <AssessmentCard key={item.attempt.id} {...item} />);
}

/** The lesson, quiz or case that the learner left last. */
export function LastOpenLesson({ lessons }: Props): ReactElement | undefined {
  const item = useStartedAttempts(lessons).find(
    ({ attempt }) => attempt.lessonType !== 'assessment',
  );
  return item && <ResumeCard {...item} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs / 2 },
  playIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
