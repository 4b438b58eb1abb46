import { randomUUID } from 'node:crypto';

import type { Session } from '@/src/data/api';

import { SERVER_URL } from './settings';

export const PASSWORD = 'stethoscope';

/** Calls the real API, as `session` if given, and returns the JSON body. Throws unless 2xx. */
export async function callApi<Body = unknown>(
  session: Session | null,
  method: string,
  path: string,
  body?: unknown,
): Promise<Body> {
  const response = await fetch(`${SERVER_URL}/api${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.edu`;
}

/** Signs up a learner who has no entitlement. */
export function createLearner(displayName = 'Test Learner'): Promise<Session> {
  return callApi(null, 'POST', '/auth/signup', {
    email: createEmailAddress(),
    password: PASSWORD,
    displayName,
  });
}

/** Signs up a learner who has a monthly subscription. */
export async function createSubscriber(displayName?: string): Promise<Session> {
  const session = await createLearner(displayName);
  await callApi(session, 'POST', '/subscriptions', { receipt: `fake:monthly:${randomUUID()}` });
  return session;
}

/** Starts a session of a seeded account. Tests that run in parallel share these accounts. */
export function createDemoSession(role: 'admin' | 'educator' | 'student'): Promise<Session> {
  return callApi(null, 'POST', '/auth/signin', {
    email: `${role}@example.edu`,
    password: PASSWORD,
  });
}
