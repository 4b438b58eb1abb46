import { router } from 'expo-router';

export function openLesson(lessonId: string): void {
  router.push({ pathname: '/lessons/[id]', params: { id: lessonId } });
}

/** Closes every screen above the tabs. The Learn tab shows the latest result. */
export function returnToLearn(): void {
  router.dismissTo('/learn');
}

export function openAttemptReview(attemptId: string): void {
  router.push({ pathname: '/attempts/[id]', params: { id: attemptId } });
}
