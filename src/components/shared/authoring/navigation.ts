import { router } from 'expo-router';

export function openBuilder(lessonId: string): void {
  router.push(`/lesson-builder/${lessonId}`);
}

export function openBlockEditor(lessonId: string, blockId: string): void {
  router.push(`/lesson-builder/${lessonId}/blocks/${encodeURIComponent(blockId)}`);
}

export function openAssignmentEditor(lessonId: string): void {
  router.push(`/assignments/new?lessonId=${lessonId}`);
}
