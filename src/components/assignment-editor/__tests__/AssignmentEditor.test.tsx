import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssignment, buildStudent, nursingClass } from '@/src/testing/classFixtures';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderClassScreen } from '@/src/testing/renderClassScreen';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator } from '@/src/testing/testStore';

import { EditAssignmentScreen } from '../EditAssignmentScreen';
import { NewAssignmentScreen } from '../NewAssignmentScreen';

jest.mock('../DateTimeInput', () => {
  const { View } = require('react-native');
  return { DateTimeInput: ({ label, onChange }) => <View testID={label} onChange={onChange} /> };
});

const CREATE = 'POST /classes/class-1/assignments';
const ACCOMMODATIONS = '/classes/class-1/assignments/assignment-1/accommodations';
const quiz = {
  id: 'murmurs-quiz',
  type: 'quiz',
  title: 'Murmurs',
  summary: '',
  category: 'cardiac',
  curated: true,
  questionCount: 5,
  durationMin: 5,
  timeLimitMin: null,
};

function renderEditor(element, query, routes = {}) {
  return renderClassScreen(
    element,
    {
      'GET /classes': [nursingClass],
      'GET /lessons': [quiz],
      'GET /classes/class-1/assignments': [
        buildAssignment({ lessonType: 'assessment', timeLimitMin: 20 }),
      ],
      'GET /classes/class-1/roster': [buildStudent('Ana')],
      [`GET ${ACCOMMODATIONS}`]: [],
      [CREATE]: buildAssignment(),
      ...routes,
    },
    query,
  );
}

test('assigns the chosen item with its schedule', async () => {
  const { fakeApi } = await renderEditor(<NewAssignmentScreen />, '');
  await pressControl(/Choose what to assign/);
  await pressControl(/Murmurs/);
  fireEvent(screen.getByTestId('Due'), 'change', new Date('2999-01-01T12:00:00Z'));
  await pressControl('Increase attempts');

  await pressControl('Assign');

  expect(fakeApi.getRequests(CREATE)).toMatchObject([
    { body: { lessonId: 'murmurs-quiz', dueAt: '2999-01-01T12:00:00.000Z', maxAttempts: 2 } },
  ]);
});

test('says that assessments are the type for grades', async () => {
  await renderEditor(<NewAssignmentScreen />, 'lessonId=murmurs-quiz');

  expect(screen.getByText(/For grades, assign an assessment/)).toBeVisible();
});

test('refuses a due time before the opening time', async () => {
  await renderEditor(<NewAssignmentScreen />, 'lessonId=murmurs-quiz');
  fireEvent(screen.getByTestId('Due'), 'change', new Date('2020-01-01T12:00:00Z'));

  await pressControl('Assign');

  expect(screen.getByText('Choose a due time after the opening time.')).toBeVisible();
});

test('stays open when the save fails', async () => {
  await renderEditor(<NewAssignmentScreen />, 'lessonId=murmurs-quiz', { [CREATE]: networkError });

  await pressControl('Assign');

  expect(screen.getByText(/can’t be reached/)).toBeVisible();
  expect(screen.getByText('Murmurs')).toBeVisible();
});

test('asks before it discards an edited accommodation', async () => {
  await renderEditor(<EditAssignmentScreen />, 'assignmentId=assignment-1');
  await pressControl(/Add for one student/);
  await pressControl(/Ana/);
  await pressControl('Increase extra minutes');

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('gives one student extra time', async () => {
  const route = `PUT ${ACCOMMODATIONS}/ana`;
  const { fakeApi } = await renderEditor(<EditAssignmentScreen />, 'assignmentId=assignment-1', {
    [route]: null,
  });
  await pressControl(/Add for one student/);
  await pressControl(/Ana/);
  await pressControl('Increase extra minutes');

  await pressControl('Save accommodation');

  expect(fakeApi.getRequests(route)).toMatchObject([
    { body: { dueAt: null, extraTimeMin: 5, extraAttempts: 0 } },
  ]);
});

function renderWithoutClassId(classes) {
  const routes = { 'GET /classes': classes, 'GET /lessons': [quiz] };
  return renderScreen(<NewAssignmentScreen />, { user: educator, routes });
}

test('selects the only class of an educator', async () => {
  await renderWithoutClassId([nursingClass]);

  expect(await screen.findByText('Nursing year 2')).toBeVisible();
});

test('asks for a class instead of showing the form when every class is archived', async () => {
  await renderWithoutClassId([{ ...nursingClass, archived: true }]);

  expect(await screen.findByText('Start a class first')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
});

test('the main action of an archived assignment restores it', async () => {
  const updateRoute = 'PATCH /classes/class-1/assignments/assignment-1';
  const { fakeApi } = await renderEditor(<EditAssignmentScreen />, 'assignmentId=assignment-1', {
    'GET /classes/class-1/assignments': [buildAssignment({ archived: true })],
    [updateRoute]: buildAssignment(),
  });

  await pressControl('Restore assignment');

  expect(fakeApi.getRequests(updateRoute).map(({ body }) => body)).toEqual([{ archived: false }]);
});
