import { screen } from 'expo-router/testing-library';

import type { Question } from '@/src/data/api';
import { createBlock } from '@/src/data/authoring/lessonContent';
import { buildOwnLesson, createLessonRoutes, LESSON_ID } from '@/src/testing/authoringFixtures';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator } from '@/src/testing/testStore';

import { BlockEditorScreen } from '../BlockEditorScreen';

const identifyQuestion: Question = {
  type: 'identify_sound',
  prompt: 'What do you hear?',
  clip: { soundId: 'aortic-stenosis' },
  choices: ['Aortic stenosis', 'Fine crackles'],
  choiceSoundIds: ['aortic-stenosis', 'fine-crackles'],
  correctIndexes: [0],
  explanation: '',
};

async function renderQuestion(question = identifyQuestion) {
  const lesson = buildOwnLesson([{ ...createBlock('question'), id: 'b', question }]);
  await renderScreen(<BlockEditorScreen />, {
    user: educator,
    routes: createLessonRoutes(lesson),
    path: 'lesson-builder/[id]/blocks/[blockId]',
    url: `/lesson-builder/${LESSON_ID}/blocks/b`,
  });
  await screen.findByText('Remove this sound');
}

const getFirstMark = () => screen.getByLabelText('Choice 1 is correct');

test('removing the sound empties its Library choices, so that they can be typed', async () => {
  await renderQuestion();

  await pressControl('Remove this sound');

  expect(screen.getByLabelText('Choice 1')).toHaveDisplayValue('');
  expect(getFirstMark()).not.toBeChecked();
});

test('removing the sound to identify clears the answer key after a change of type', async () => {
  await renderQuestion();
  await pressControl('Single', 'radio');
  await pressControl('Identify', 'radio');

  await pressControl('Remove this sound');

  expect(getFirstMark()).not.toBeChecked();
});

test('removing the sound of a single-choice question clears a key that names it', async () => {
  await renderQuestion();
  await pressControl('Single', 'radio');

  await pressControl('Remove this sound');

  expect(getFirstMark()).not.toBeChecked();
});

test('removing an optional sound keeps a key that does not name it', async () => {
  const typedChoices = { choices: ['Systole', 'Diastole'], choiceSoundIds: [] };
  await renderQuestion({ ...identifyQuestion, ...typedChoices, type: 'single_choice' });

  await pressControl('Remove this sound');

  expect(getFirstMark()).toBeChecked();
});
