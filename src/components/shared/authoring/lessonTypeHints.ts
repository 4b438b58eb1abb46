import type { LessonType } from '@/src/data/api';

export const lessonTypeHints: Partial<Record<LessonType, string>> = {
  lesson: 'Teach step by step. Questions are optional.',
  quiz: 'Practice, with feedback after each question.',
  assessment: 'Timed, with hidden answers. Use it for grades.',
};
