import {
  buildAssignment,
  buildInvitedStudent,
  buildScore,
  buildStudent,
} from '@/src/testing/classFixtures';

import { getOutcome, listGroupNames, summarizeClass } from '../classResults';

const NOW = new Date('2027-01-10T12:00:00Z');
const NOT_STARTED = { status: 'not_started' } as const;
const closedQuiz = buildAssignment({ dueAt: '2027-01-09T12:00:00Z' });

test.each([
  ['missed', NOT_STARTED],
  ['not_started', { ...NOT_STARTED, dueAt: '2027-01-11T12:00:00Z' }],
  ['passed', buildScore(70)],
  ['below_pass_mark', buildScore(69)],
])('the outcome is %s for %j after the class’s due time', (expectedOutcome, result) => {
  expect(getOutcome(result, closedQuiz, NOW)).toBe(expectedOutcome);
});

test('a passed result stays passed after the pass mark is raised', () => {
  expect(getOutcome(buildScore(75), buildAssignment({ passMark: 80 }), NOW)).toBe('passed');
});

test('a lesson is completed with any score', () => {
  expect(getOutcome(buildScore(0), buildAssignment({ lessonType: 'lesson' }), NOW)).toBe(
    'completed',
  );
});

test('averages cover submitted work and count its students', () => {
  const students = [
    buildStudent('A', [buildScore(0)]),
    buildStudent('B', [buildScore(85)]),
    buildStudent('C', [NOT_STARTED]),
  ];

  expect(summarizeClass({ assignments: [closedQuiz], students }, NOW)).toMatchObject({
    average: 43,
    submitterCount: 2,
    columns: [{ average: 43, submittedCount: 2 }],
  });
});

test('the handed-in share omits invited students and scheduled assignments', () => {
  const assignments = [closedQuiz, buildAssignment({ opensAt: '2027-02-01T12:00:00Z' })];
  const students = [
    buildStudent('A', [buildScore(90), NOT_STARTED]),
    buildInvitedStudent('B', [NOT_STARTED, NOT_STARTED]),
  ];

  expect(summarizeClass({ assignments, students }, NOW).handedInPercent).toBe(100);
});

test('an empty class has no average and no handed-in share', () => {
  expect(summarizeClass({ assignments: [closedQuiz], students: [] }, NOW)).toMatchObject({
    average: null,
    handedInPercent: null,
  });
});

test('groups are listed once, in numeric order', () => {
  const students = ['Lab 10', 'Lab 2', null, 'Lab 2'].map((groupName) =>
    buildStudent('A', [], { groupName }),
  );

  expect(listGroupNames(students)).toEqual(['Lab 2', 'Lab 10']);
});
