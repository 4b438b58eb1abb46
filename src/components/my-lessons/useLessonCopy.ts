import { openBuilder } from '@/src/components/shared/authoring/navigation';
import { useCopyLessonMutation } from '@/src/data/api';

type LessonCopy = { copyLesson: (lessonId: string) => void; isCopying: boolean; error: unknown };

/** Copies a lesson, calls `onCopied`, and opens the copy in the Lesson Builder. */
export function useLessonCopy(onCopied: () => void): LessonCopy {
  const [sendCopy, { isLoading, error }] = useCopyLessonMutation();

  async function copyAndOpen(lessonId: string): Promise<void> {
    const { data } = await sendCopy({ lessonId });
    if (!data) return;
    onCopied();
    openBuilder(data.id);
  }

  return { copyLesson: (lessonId) => void copyAndOpen(lessonId), isCopying: isLoading, error };
}
