import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBlock } from '@/src/data/authoring/lessonContent';
import { selectLessonEdit } from '@/src/data/authoring/lessonEditsSlice';
import { uploadFile } from '@/src/data/authoring/uploadFile';
import { buildOwnLesson, createLessonRoutes, LESSON_ID } from '@/src/testing/authoringFixtures';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator } from '@/src/testing/testStore';

import { LessonBuilderScreen } from '../LessonBuilderScreen';

const file = { name: 'a.pdf', sizeBytes: 1000, part: { uri: 'file:///cache/a.pdf' } };
const media = { id: 'media-1', url: '/media/media-1.pdf', mime: 'application/pdf' };

async function discardDuringUpload() {
  let finishUpload;
  const response = new Promise((resolve) => (finishUpload = () => resolve(media)));
  const lesson = buildOwnLesson([{ ...createBlock('file'), id: 'b' }]);
  const { store } = await renderScreen(<LessonBuilderScreen />, {
    user: educator,
    routes: { ...createLessonRoutes(lesson), 'POST /media': () => response },
    path: 'lesson-builder/[id]',
    url: `/lesson-builder/${LESSON_ID}`,
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Gallops');
  act(() => void store.dispatch(uploadFile({ lessonId: LESSON_ID, blockId: 'b' }, file)));
  await pressControl('Discard unsaved changes');
  await pressControl('Discard');
  await flushFrames();
  return { store, finishUpload };
}

test('discarding changes during an upload enables Publish', async () => {
  await discardDuringUpload();

  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('a discarded upload does not reach its block', async () => {
  const { store, finishUpload } = await discardDuringUpload();

  finishUpload();
  await flushFrames();

  expect(selectLessonEdit(store.getState(), LESSON_ID)).toBeUndefined();
});
