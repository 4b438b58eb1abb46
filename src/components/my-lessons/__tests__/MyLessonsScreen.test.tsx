import { act, screen } from 'expo-router/testing-library';

import type { OwnLessonSummary } from '@/src/data/api';
import { uploadUpdated } from '@/src/data/authoring/uploadsSlice';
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

test("deleting a draft cancels its uploads, and no other lesson's", async () => {
  const { store } = await openActions({ ...summary, published: false, hasDraft: true });
  for (const lessonId of ['lesson-1', 'lesson-2']) {
    const upload = { lessonId, blockId: 'b', fileName: 'a.pdf', fraction: 0 };
    act(() => void store.dispatch(uploadUpdated(upload)));
  }

  await pressControl(/Delete draft/);
  await pressControl('Delete');

  expect(Object.keys(store.getState().uploads)).toEqual(['lesson-2/b']);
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
