import kebabCase from 'lodash/kebabCase';

import type { Assignment, AssignmentResult, Class, StudentProgress } from '@/src/data/api';

const PASS_MARK = 70;

export const nursingClass: Class = {
  id: 'class-1',
  name: 'Nursing year 2',
  educatorId: 'educator-1',
  institutionId: 'institution-1',
  joinCode: 'ABCD2345',
  joinUrl: 'https://bellside.example/join?code=ABCD2345',
  joinOpen: true,
  archived: false,
  licenseEnded: false,
  studentCount: 2,
  openAssignmentCount: 1,
  nextDueAt: null,
};

/** By default, a quiz that is open. */
export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: 'assignment-1',
    classId: nursingClass.id,
    lessonId: 'murmurs-quiz',
    lessonVersionId: 'version-1',
    lessonTitle: 'Murmurs',
    lessonType: 'quiz',
    passMark: PASS_MARK,
    timeLimitMin: null,
    opensAt: '2020-01-01T12:00:00Z',
    dueAt: '2999-01-01T12:00:00Z',
    maxAttempts: 1,
    archived: false,
    ...overrides,
  };
}

/** An active student, whose user ID and address derive from `name`. */
export function buildStudent(
  name: string,
  results: AssignmentResult[] = [],
  overrides: Partial<StudentProgress> = {},
): StudentProgress {
  const userId = kebabCase(name);
  return {
    status: 'active',
    userId,
    invitationId: null,
    name,
    email: `${userId}@example.edu`,
    studentId: null,
    groupName: null,
    results,
    ...overrides,
  };
}

export function buildInvitedStudent(
  name: string,
  results: AssignmentResult[] = [],
): StudentProgress {
  return buildStudent(name, results, {
    status: 'invited',
    userId: null,
    invitationId: 'invitation-1',
  });
}

export function buildScore(score: number): AssignmentResult {
  return { status: 'submitted', score, belowPassMark: score < PASS_MARK };
}
