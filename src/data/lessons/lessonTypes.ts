import type { IconName } from '@/src/theme';

import type { LessonType } from '../api';

/** In display order. */
export const LESSON_TYPES: LessonType[] = ['lesson', 'case', 'quiz', 'assessment'];

export const lessonTypeNames: Record<LessonType, string> = {
  lesson: 'Lesson',
  case: 'Case',
  quiz: 'Quiz',
  assessment: 'Assessment',
};

export const lessonTypePluralNames: Record<LessonType, string> = {
  lesson: 'Lessons',
  case: 'Cases',
  quiz: 'Quizzes',
  assessment: 'Assessments',
};

export const lessonTypeIcons: Record<LessonType, IconName> = {
  lesson: 'book-open-page-variant-outline',
  case: 'account-heart-outline',
  quiz: 'help-circle-outline',
  assessment: 'timer-outline',
};
