import { randomUUID } from 'node:crypto';
import maxBy from 'lodash/maxBy';

import type { Class, ClassAttempt, ClassProgress, License, Session } from '@/src/data/api';

import { callApi, createEmailAddress, createLearner } from './api';
import { createDraft } from './lessons';
import { waitForMailLink } from './mail';

/** A visitor is a learner with no entitlement. */
export type Role = 'admin' | 'educator' | 'student' | 'visitor';

export type RouteData = { sessions: Record<Role, Session>; values: Record<string, string> };

const CONTENT_IDS = {
  lessonId: 'sites-and-normal-sounds-quiz',
  soundId: 'aortic-stenosis',
  videoId: 'echo-normal',
};

async function createInvitationToken(admin: Session): Promise<string> {
  const email = createEmailAddress();
  await callApi(admin, 'POST', '/license/invitations', { email });
  return new URL(await waitForMailLink(email, /./)).searchParams.get('token')!;
}

/** Describes the educator's largest class, in which the student must have submitted a quiz. */
async function loadClassValues(educator: Session, student: Session): Promise<RouteData['values']> {
  const classes = await callApi<Class[]>(educator, 'GET', '/classes');
  const { id, name, joinCode } = maxBy(classes, 'studentCount')!;
  const [{ students }, attempts] = await Promise.all([
    callApi<ClassProgress>(educator, 'GET', `/classes/${id}/progress`),
    callApi<ClassAttempt[]>(educator, 'GET', `/classes/${id}/students/${student.user.id}/attempts`),
  ]);
  const attempt = attempts.find(
    ({ lessonType, score }) => lessonType === 'quiz' && score !== null,
  )!;
  return {
    classId: id,
    className: name,
    joinCode,
    firstStudentName: students[0].name,
    studentId: student.user.id,
    assignmentId: attempt.assignmentId!,
    attemptId: attempt.id,
    attemptTitle: attempt.lessonTitle,
  };
}

/** Finds or creates what the route cases refer to, in the institution of these seeded accounts. */
export async function prepareRouteData(
  { admin, educator, student }: Record<Exclude<Role, 'visitor'>, Session>,
  blockCount?: number,
): Promise<RouteData> {
  const draftTitle = `Draft ${randomUUID().slice(0, 8)}`;
  const [visitor, classValues, draft, license, invitationToken] = await Promise.all([
    createLearner(),
    loadClassValues(educator, student),
    createDraft(educator, { type: 'quiz', title: draftTitle, timeLimitMin: null }, blockCount),
    callApi<License>(admin, 'GET', '/license'),
    createInvitationToken(admin),
  ]);
  return {
    sessions: { admin, educator, student, visitor },
    values: {
      ...CONTENT_IDS,
      ...classValues,
      draftId: draft.id,
      draftTitle,
      blockId: draft.content.blocks[0].id,
      institutionName: license.institutionName,
      invitationToken,
    },
  };
}

/** Replaces each `{name}` with that entry of `values`. */
export function fillTemplate(template: string, values: RouteData['values']): string {
  return template.replace(/{(\w+)}/g, (_, name: string) => values[name]);
}
