import { fireEvent, screen } from 'expo-router/testing-library';
import range from 'lodash/range';

import { createLessonContent } from '@/src/data/authoring/lessonContent';
import { editLesson, fetchOwnLesson } from '@/src/data/authoring/lessonEditing';
import { lessonEdited } from '@/src/data/authoring/lessonEditsSlice';
import {
  buildOwnLesson,
  buildTextBlock,
  createLessonRoutes,
  LESSON_ID,
  LESSON_PATH,
} from '@/src/testing/authoringFixtures';
import { createErrorResponse, networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { createTestStore, educator } from '@/src/testing/testStore';

import { LessonBuilderScreen } from '../LessonBuilderScreen';

const blocks = [buildTextBlock('First'), buildTextBlock('Second')];
const SAVE_ROUTE = `PUT ${LESSON_PATH}`;

async function renderBuilder(lesson = buildOwnLesson(blocks), options = {}) {
  const context = await renderScreen(<LessonBuilderScreen />, {
    user: educator,
    routes: createLessonRoutes(lesson),
    path: 'lesson-builder/[id]',
    url: `/lesson-builder/${LESSON_ID}`,
    ...options,
  });
  await screen.findByLabelText('Title');
  return context;
}

const typeTitle = (title: string) => fireEvent.changeText(screen.getByLabelText('Title'), title);

test('publishes the revision that it has just saved', async () => {
  const { fakeApi } = await renderBuilder();
  typeTitle('Gallops');

  await pressControl('Publish');

  expect(await screen.findByRole('button', { name: 'Assign to a class' })).toBeVisible();
  expect(fakeApi.getRequests(`POST ${LESSON_PATH}/publish`)[0].body).toEqual({ revision: 4 });
});

test('a problem follows its block when the block moves', async () => {
  await renderBuilder(buildOwnLesson(blocks, { problems: { 'blocks[1]': 'Write some text.' } }));

  fireEvent(screen.getByLabelText('Drag to move block 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(screen.getByText('Block 1: Write some text.')).toBeVisible();
});

test('a problem disappears once its field is edited', async () => {
  await renderBuilder(buildOwnLesson(blocks, { problems: { title: 'Add a title.' } }));
  expect(screen.getAllByText('Add a title.')).toHaveLength(2);

  typeTitle('Gallops');

  expect(screen.queryByText('Add a title.')).toBeNull();
});

test('a failed save keeps the changes', async () => {
  const { fakeApi } = await renderBuilder();
  fakeApi.routes[SAVE_ROUTE] = networkError;
  typeTitle('Gallops');

  await pressControl('Save draft');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gallops');
});

test('a newer draft from another device is replaced only on request', async () => {
  const { fakeApi } = await renderBuilder();
  typeTitle('Gallops');
  fakeApi.routes[`GET ${LESSON_PATH}`] = buildOwnLesson([], { revision: 9 });
  fakeApi.routes[SAVE_ROUTE] = createErrorResponse(409, 'draft_conflict');
  await pressControl('Save draft');
  await screen.findByText(/changed on another device/i);

  await pressControl('Keep this version');

  await screen.findByText(/changed on another device/i);
  expect(fakeApi.getRequests(SAVE_ROUTE).map(({ body }) => body)).toMatchObject([
    { baseRevision: 3 },
    { baseRevision: 9, content: { title: 'Gallops' } },
  ]);
});

test('unsaved work survives a restart, and offline it cannot be sent', async () => {
  const routes = createLessonRoutes(buildOwnLesson(blocks));
  const { store, persistor } = await createTestStore({ user: educator, routes });
  await store.dispatch(fetchOwnLesson(LESSON_ID));
  store.dispatch(editLesson(LESSON_ID, (content) => ({ ...content, title: 'Gallops' })));
  await persistor.flush();

  await renderBuilder(undefined, { user: null, routes: {}, isOnline: false });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gallops');
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('the type of a saved lesson is disabled until the lesson has loaded', async () => {
  const testStore = await createTestStore({ user: educator, isOnline: false });
  const edit = { baseRevision: 3, content: createLessonContent('lesson') };
  testStore.store.dispatch(lessonEdited({ lessonId: LESSON_ID, edit }));

  await renderBuilder(undefined, { testStore });

  expect(screen.getByRole('radio', { name: 'Quiz' })).toBeDisabled();
});

test('a type that differs from the published one can be changed back', async () => {
  const routes = createLessonRoutes(buildOwnLesson(blocks, { published: true }));
  const testStore = await createTestStore({ user: educator, routes });
  const edit = { baseRevision: 3, content: createLessonContent('quiz') };
  testStore.store.dispatch(lessonEdited({ lessonId: LESSON_ID, edit }));
  await renderBuilder(undefined, { testStore });
  await screen.findByText(/can’t change after publishing/);

  await pressControl('Lesson', 'radio');

  expect(screen.getByRole('radio', { name: 'Lesson' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Quiz' })).toBeDisabled();
});

test('a lesson has no pass mark until it becomes a quiz', async () => {
  await renderBuilder();
  expect(screen.queryByText('Pass mark')).toBeNull();

  await pressControl('Quiz', 'radio');

  expect(screen.getByText('Pass mark')).toBeVisible();
});

test('a saved draft with a problem cannot be published until it is edited', async () => {
  await renderBuilder(buildOwnLesson(blocks, { problems: { title: 'Add a title.' } }));
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  typeTitle('Gallops');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('a long lesson renders its later blocks on request', async () => {
  await renderBuilder(
    buildOwnLesson(range(1, 32).map((number) => buildTextBlock(`Step ${number}`))),
  );
  expect(screen.queryByText('Step 31')).toBeNull();

  fireEvent.press(screen.getByText('Show all 31 blocks'));

  expect(screen.getByText('Step 31')).toBeOnTheScreen();
});
