import { randomUUID } from 'node:crypto';

import type { Class, Session } from '@/src/data/api';

import { callApi, createDemoSession } from './api';

const DAY_MS = 24 * 60 * 60_000;

export type TestClass = Class & { educator: Session };

/** Tests share the demo educator, so each class gets a name of its own. */
export function createClassName(): string {
  return `Class ${randomUUID().slice(0, 8)}`;
}

export async function createClass(): Promise<TestClass> {
  const educator = await createDemoSession('educator');
  const createdClass = await callApi<Class>(educator, 'POST', '/classes', {
    name: createClassName(),
  });
  return { ...createdClass, educator };
}

export async function joinClass({ joinCode }: Class, learner: Session): Promise<void> {
  await callApi(learner, 'POST', '/classes/join', { code: joinCode });
}

/** The assignment opened a day ago and is due in a day. */
export async function assignLesson({ id, educator }: TestClass, lessonId: string): Promise<void> {
  const [opensAt, dueAt] = [Date.now() - DAY_MS, Date.now() + DAY_MS].map((time) => new Date(time));
  await callApi(educator, 'POST', `/classes/${id}/assignments`, {
    lessonId,
    opensAt,
    dueAt,
    maxAttempts: 1,
  });
}
