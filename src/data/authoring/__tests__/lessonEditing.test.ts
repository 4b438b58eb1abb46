import { buildOwnLesson, createLessonRoutes, LESSON_ID } from '@/src/testing/authoringFixtures';
import { createTestStore, educator } from '@/src/testing/testStore';

import { editLesson, fetchOwnLesson, saveLesson, startLesson } from '../lessonEditing';
import { selectLessonEdits } from '../lessonEditsSlice';

const setTitle = (title: string) => editLesson(LESSON_ID, (content) => ({ ...content, title }));

beforeEach(() => jest.useFakeTimers());

test('text typed during a save stays unsaved, on the new revision', async () => {
  const routes = createLessonRoutes(buildOwnLesson([]));
  const { store } = await createTestStore({ user: educator, routes });
  await store.dispatch(fetchOwnLesson(LESSON_ID));
  store.dispatch(setTitle('Gal'));

  const save = store.dispatch(saveLesson(LESSON_ID));
  store.dispatch(setTitle('Gallops'));
  await save;

  expect(selectLessonEdits(store.getState())[LESSON_ID]).toMatchObject({
    baseRevision: 4,
    content: { title: 'Gallops' },
  });
});

test('starting a lesson drops an earlier one that was left empty', async () => {
  const { store } = await createTestStore({ user: educator });
  store.dispatch(startLesson('quiz'));

  const lessonId = store.dispatch(startLesson('lesson'));

  expect(Object.keys(selectLessonEdits(store.getState()))).toEqual([lessonId]);
});
