import mean from 'lodash/mean';

import type { Assignment, AssignmentResult, ClassProgress, StudentProgress } from '@/src/data/api';

export type Outcome =
  'not_started' | 'missed' | 'started' | 'expired' | 'completed' | 'passed' | 'below_pass_mark';

export const outcomeNames: Record<Outcome, string> = {
  not_started: 'Not started',
  missed: 'Missed',
  started: 'Started',
  expired: 'Expired',
  completed: 'Done',
  passed: 'Passed',
  below_pass_mark: 'Not passed',
};

export function getOutcome(
  { status, score, belowPassMark, dueAt }: AssignmentResult,
  assignment: Assignment,
  now: Date,
): Outcome {
  if (status === 'not_started')
    return now > new Date(dueAt ?? assignment.dueAt) ? 'missed' : status;
  if (status === 'in_progress') return 'started';
  if (status === 'expired') return status;
  // A lesson counts when it is finished, whatever its questions scored.
  if (score === undefined || assignment.lessonType === 'lesson') return 'completed';
  return belowPassMark ? 'below_pass_mark' : 'passed';
}

/** Says in words what a cell of the dashboard shows in color and icons. */
export function describeResult(
  result: AssignmentResult,
  assignment: Assignment,
  now: Date,
): string {
  const phrases = [
    outcomeNames[getOutcome(result, assignment, now)],
    result.arrivedLate && 'arrived after the due date',
    result.hasLateAnswers && 'late answers to review',
  ];
  return phrases.filter(Boolean).join(', ');
}

/** `average` is null when no result has a score. */
export type ResultSummary = { average: number | null; submittedCount: number };

/** Covers submitted work only: missing work does not count as zero. */
export function summarizeResults(results: AssignmentResult[]): ResultSummary {
  const scores = results.map(({ score }) => score).filter((score) => score !== undefined);
  return {
    average: scores.length > 0 ? Math.round(mean(scores)) : null,
    submittedCount: results.filter(({ status }) => status === 'submitted').length,
  };
}

export type ClassSummary = {
  average: number | null;
  /** Students who have joined. */
  studentCount: number;
  /** Students who have handed in anything. */
  submitterCount: number;
  workingCount: number;
  /** Of the assignments that have opened. Null when there are none, or no students. */
  handedInPercent: number | null;
  /** One for each assignment. */
  columns: ResultSummary[];
};

export function hasOpened({ opensAt }: Assignment, now: Date): boolean {
  return Date.parse(opensAt) <= now.getTime();
}

export function summarizeClass({ assignments, students }: ClassProgress, now: Date): ClassSummary {
  const rows = students.filter(({ status }) => status !== 'invited').map(({ results }) => results);
  const columns = assignments.map((_, index) => summarizeResults(rows.map((row) => row[index])));
  const openedColumns = columns.filter((_, index) => hasOpened(assignments[index], now));
  const hasWork = openedColumns.length > 0 && rows.length > 0;
  const meanSubmittedCount = mean(openedColumns.map(({ submittedCount }) => submittedCount));
  return {
    average: summarizeResults(rows.flat()).average,
    studentCount: rows.length,
    submitterCount: rows.filter((row) => row.some(({ status }) => status === 'submitted')).length,
    workingCount: rows.filter((row) => row.some(({ hasOpenAttempt }) => hasOpenAttempt)).length,
    handedInPercent: hasWork ? Math.floor((100 * meanSubmittedCount) / rows.length) : null,
    columns,
  };
}

export function listGroupNames(students: StudentProgress[]): string[] {
  const groupNames = new Set(students.flatMap(({ groupName }) => groupName ?? []));
  return [...groupNames].sort((a, b) => a.localeCompare(b, 'en-US', { numeric: true }));
}
