import { screen } from 'expo-router/testing-library';

import type { OwnLessonSummary } from '@/src/data/api';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator } from '@/src/testing/testStore';

import { MyLessonsScreen } from '../MyLessonsScreen';

const summary: OwnLessonSummary = {
  id: 'lesson-1',
  type: 'quiz',
  title: 'Murmurs',
  blockCount: 2,
  published: true,
  hasDraft: false,
  archived: false,
  updatedAt: '2026-01-05T09:00:00Z',
};

async function openActions(lesson: OwnLessonSummary, isOnline = true) {
  const routes = { 'GET /me/lessons': [lesson], 'DELETE /me/lessons/lesson-1': null };
  const context = await renderScreen(<MyLessonsScreen />, { user: educator, routes, isOnline });
  await screen.findByText('Murmurs');
  await pressControl('Actions for Murmurs');
  return context;
}

test('opens the Assignment Editor with the lesson', async () => {
  await openActions(summary);

  await pressControl(/Assign to a class/);

  expect(screen).toHavePathname('/assignments/new');
  expect(screen).toHaveSearchParams(expect.objectContaining({ lessonId: 'lesson-1' }));
});

test('deletes a draft only after a confirmation', async () => {
  const { fakeApi } = await openActions({ ...summary, published: false, hasDraft: true });

  await pressControl(/Delete draft/);
  expect(fakeApi.getRequests('DELETE /me/lessons/lesson-1')).toHaveLength(0);
  await pressControl('Delete');

  expect(fakeApi.getRequests('DELETE /me/lessons/lesson-1')).toHaveLength(1);
});

test('disables every action offline', async () => {
  await openActions(summary, false);

  for (const name of [/Assign to a class/, /Make a copy/, /Archive/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('a learner cannot start a lesson', async () => {
  await renderScreen(<MyLessonsScreen />);

  expect(screen.getByText('For educators')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'New lesson' })).toBeNull();
});
