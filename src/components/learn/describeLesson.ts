import type { LessonSummary } from '@/src/data/api';
import type { OpenAttempt } from '@/src/data/attempts/openAttempt';
import type { UnsyncedAttempt } from '@/src/data/attempts/unsyncedAttempts';
import { formatCount, joinDetails } from '@/src/services/formatText';

export function describePosition({ stepIndex, stepCount }: OpenAttempt): string {
  return `Step ${stepIndex + 1} of ${stepCount}`;
}

function describeLength({ type, questionCount, timeLimitMin, durationMin }: LessonSummary): string {
  const hasQuestionCount = type === 'quiz' || type === 'assessment';
  return joinDetails([
    hasQuestionCount && formatCount(questionCount, 'question'),
    `${timeLimitMin ?? durationMin} min`,
  ]);
}

/** Returns a row's detail line: where the learner stands with `lesson`, or else its length. */
export function describeLesson(
  lesson: LessonSummary,
  openAttempt: OpenAttempt | undefined,
  unsyncedAttempt: UnsyncedAttempt | undefined,
): string {
  const { type, completed, bestScore, passMark } = lesson;
  if (openAttempt) return describePosition(openAttempt);
  if (unsyncedAttempt) return unsyncedAttempt.failure ? 'Result not synced' : 'Result pending';
  if (type === 'assessment' && lesson.openAttemptId) return 'In progress';
  if (type === 'lesson' || bestScore === null)
    return completed ? 'Completed' : describeLength(lesson);
  return completed
    ? `Passed · Best score ${bestScore}`
    : `Best score ${bestScore} · ${passMark} to pass`;
}
