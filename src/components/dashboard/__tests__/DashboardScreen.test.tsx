import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import range from 'lodash/range';

import {
  buildAssignment,
  buildScore,
  buildStudent,
  nursingClass,
} from '@/src/testing/classFixtures';
import { networkError } from '@/src/testing/fakeApi';
import { fakeFiles } from '@/src/testing/fakeFileSystem';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { renderClassScreen } from '@/src/testing/renderClassScreen';

import { DashboardScreen } from '../DashboardScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PROGRESS = 'GET /classes/class-1/progress';
const progress = {
  assignments: [buildAssignment()],
  students: [
    buildStudent('Ana', [buildScore(90)], { groupName: 'Lab A' }),
    buildStudent('Ben', [{ ...buildScore(50), arrivedLate: true }], { groupName: 'Lab B' }),
  ],
};

function renderDashboard(routes = {}) {
  return renderClassScreen(<DashboardScreen />, { [PROGRESS]: progress, ...routes });
}

function buildLargeClass(studentCount) {
  return {
    assignments: range(20).map((index) =>
      buildAssignment({ id: `a${index}`, lessonTitle: `Quiz ${index}` }),
    ),
    students: range(studentCount).map((index) =>
      buildStudent(`Student ${index}`, range(20).map(buildScore)),
    ),
  };
}

test('a row says in words what its colors and icons show', async () => {
  await renderDashboard();

  expect(
    screen.getByLabelText('Ben. Murmurs: 50, Not passed, arrived after the due date'),
  ).toBeOnTheScreen();
});

test('the group filter narrows the rows and the average', async () => {
  await renderDashboard();

  await pressControl('Lab A', 'radio');

  expect(screen.queryByText('Ben')).toBeNull();
  expect(screen.getByLabelText('Murmurs: average 90, from 1 student')).toBeOnTheScreen();
});

test('renders only the visible rows of 2,000 students', async () => {
  await renderDashboard({ [PROGRESS]: buildLargeClass(2000) });

  expect(screen.getAllByText(/^Student \d/).length).toBeLessThan(50);
});

test('starts on the latest assignments and pages to earlier ones', async () => {
  await renderDashboard({ [PROGRESS]: buildLargeClass(1) });
  expect(screen.getByText('Quiz 19')).toBeOnTheScreen();

  await pressControl('Earlier assignments');

  expect(screen.queryByText('Quiz 19')).toBeNull();
  expect(screen.getByRole('button', { name: 'Later assignments' })).toBeEnabled();
});

test('a failed poll keeps the grid and drops the Live badge', async () => {
  const { fakeApi } = await renderDashboard();

  fakeApi.routes[PROGRESS] = networkError;
  act(() => jest.advanceTimersByTime(3000));
  await flushFrames();

  expect(screen.getByText('Not updating')).toBeOnTheScreen();
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('exports the filtered group to the share sheet', async () => {
  shareAsync.mockResolvedValue();
  await renderDashboard();
  await pressControl('Lab B', 'radio');

  await pressControl('Export grades');

  const { content } = fakeFiles.get(shareAsync.mock.lastCall[0]);
  expect(content).toContain('ben@example.edu');
  expect(content).not.toContain('ana@example.edu');
});

test('a question shows its right answers and its commonest wrong one', async () => {
  const question = { prompt: 'What do you hear?', choices: ['S3', 'S4'], correctIndexes: [0] };
  const commonestWrongAnswer = { selectedIndexes: [1], studentCount: 2 };
  await renderDashboard({
    'GET /classes/class-1/assignments/assignment-1/questions': [
      { question, number: 1, studentCount: 5, correctCount: 3, commonestWrongAnswer },
    ],
  });

  await pressControl('Questions', 'radio');

  expect(screen.getByText('3 of 5 right')).toBeOnTheScreen();
  expect(screen.getByText('2 chose: S4')).toBeOnTheScreen();
});

test('an archived class is not shown as live', async () => {
  await renderDashboard({ 'GET /classes/class-1': { ...nursingClass, archived: true } });

  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
});

test('a class without students offers its QR code instead of an empty grid', async () => {
  await renderDashboard({ [PROGRESS]: { ...progress, students: [] } });

  expect(screen.getByRole('button', { name: 'Show QR code' })).toBeOnTheScreen();
  expect(screen.queryByText('Class average')).toBeNull();
});
