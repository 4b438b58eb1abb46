import { router } from 'expo-router';

export function openLesson(lessonId: string): void {
  router.push({ pathname: '/lessons/[id]', params: { id: lessonId } });
}

/** Closes the player. The Learn tab shows the result. */
export function returnToLearn(): void {
  router.dismissTo('/learn');
}
