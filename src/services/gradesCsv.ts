import { format } from 'date-fns/format';
import kebabCase from 'lodash/kebabCase';
import Papa from 'papaparse';

import type { Assignment, ClassProgress, RosterStatus, StudentProgress } from '@/src/data/api';

import { describeResult, summarizeResults } from './classResults';

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a cell with a line break or a leading space. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const rosterStatusNames: Record<RosterStatus, string> = {
  active: 'Joined',
  unconfirmed: 'Joined, email not confirmed',
  invited: 'Invited',
};

type Cell = string | number | null | undefined;

function buildRow(student: StudentProgress, assignments: Assignment[], now: Date): Cell[] {
  const { studentId, name, email, groupName, status, results } = student;
  const resultCells = results.flatMap((result, index) => [
    result.score,
    status === 'invited' ? null : describeResult(result, assignments[index], now),
  ]);
  return [
    studentId,
    name,
    email,
    groupName,
    rosterStatusNames[status],
    summarizeResults(results).average,
    ...resultCells,
  ];
}

/** One row for each student, with a score and a status for each assignment. */
export function buildGradesCsv({ assignments, students }: ClassProgress, now: Date): string {
  const assignmentFields = assignments.flatMap(({ lessonTitle, dueAt }) => {
    const title = `${lessonTitle} (due ${format(dueAt, 'yyyy-MM-dd')})`;
    return [`${title} score`, `${title} status`];
  });
  const fields = [
    'Student ID',
    'Name',
    'Email',
    'Group',
    'Roster status',
    'Average',
    ...assignmentFields,
  ];
  const data = students.map((student) => buildRow(student, assignments, now));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

export function buildGradesFileName(title: string, now: Date): string {
  return `${kebabCase(`${title.slice(0, 60)} grades`)}-${format(now, 'yyyy-MM-dd')}.csv`;
}
