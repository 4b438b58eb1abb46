import { z } from 'zod';

import type { api } from '../api';

type Endpoints = typeof api.endpoints;

/** The kinds of submission: every mutation of the API. A queued one must be idempotent. */
export type MutationName = {
  [Name in keyof Endpoints]: Endpoints[Name]['Types'] extends { MutationDefinition: unknown }
    ? Name
    : never;
}[keyof Endpoints];

export type MutationArgs<Name extends MutationName> = Endpoints[Name]['Types']['QueryArg'];

export const submissionSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  endpoint: z.string(),
  /** Validated by the server, so that a changed schema never discards a user's results. */
  args: z.unknown(),
  key: z.string(),
  title: z.string(),
  /** ISO 8601, on the server's clock. */
  createdAt: z.string(),
  failureCount: z.number(),
  /** Epoch milliseconds on the device's clock, or null to wait for Retry or the next sign-in. */
  sendAt: z.number().nullable(),
  /** Set while the submission is failed, and null while it is pending. */
  failure: z.object({ status: z.number(), message: z.string() }).nullable(),
});

export type Submission<Name extends MutationName | unknown = unknown> = z.infer<
  typeof submissionSchema
> & {
  args: Name extends MutationName ? MutationArgs<Name> : unknown;
};
