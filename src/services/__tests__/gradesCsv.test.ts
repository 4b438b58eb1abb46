import Papa from 'papaparse';

import { buildAssignment, buildScore, buildStudent } from '@/src/testing/classFixtures';

import { buildGradesCsv, buildGradesFileName } from '../gradesCsv';

const NOW = new Date(2027, 0, 10);

test('has a byte order mark, CRLF line ends and the student ID', () => {
  const assignments = [buildAssignment({ dueAt: new Date(2027, 0, 9).toISOString() })];
  const students = [
    buildStudent('José', [{ ...buildScore(0), arrivedLate: true }], {
      studentId: '001',
      groupName: 'A',
    }),
    buildStudent('Ben', [{ status: 'not_started' }]),
  ];

  expect(buildGradesCsv({ assignments, students }, NOW).split('\r\n')).toEqual([
    '\ufeffStudent ID,Name,Email,Group,Roster status,Average,Murmurs (due 2027-01-09) score,Murmurs (due 2027-01-09) status',
    '001,José,jose@example.edu,A,Joined,0,0,"Not passed, arrived after the due date"',
    ',Ben,ben@example.edu,,Joined,,,Missed',
  ]);
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  [' +1\n2', "' +1\n2"],
  ['@cmd', "'@cmd"],
  ['<b>x</b>', '<b>x</b>'],
])('the name %j stays text', (name, expectedCell) => {
  const csv = buildGradesCsv({ assignments: [], students: [buildStudent(name)] }, NOW);

  expect(Papa.parse(csv).data[1][1]).toBe(expectedCell);
});

test('a title that is a formula stays text in the header', () => {
  const csv = buildGradesCsv(
    { assignments: [buildAssignment({ lessonTitle: '=1+1' })], students: [] },
    NOW,
  );

  expect(csv).toContain(`"'=1+1 (due`);
});

test('the file name has no path characters', () => {
  expect(buildGradesFileName('../Year 2: A/B', NOW)).toBe('year-2-a-b-grades-2027-01-10.csv');
});
