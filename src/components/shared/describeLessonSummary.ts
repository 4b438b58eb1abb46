import type { LessonSummary } from '@/src/data/api';
import { lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { formatCount, joinDetails } from '@/src/services/formatText';

/** Formats "Quiz · 10 questions · 15 min". */
export function describeLessonSummary({
  type,
  questionCount,
  timeLimitMin,
  durationMin,
}: LessonSummary): string {
  return joinDetails([
    lessonTypeNames[type],
    questionCount > 0 && formatCount(questionCount, 'question'),
    `${timeLimitMin ?? durationMin} min`,
  ]);
}
