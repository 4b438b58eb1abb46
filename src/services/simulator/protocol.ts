/** The messages of docs/simulator-protocol.md. */
import attempt from 'lodash/attempt';
import { z } from 'zod';

import { SIMULATOR_MODELS } from '@/src/data/simulator/models';
import { setupSchema } from '@/src/data/simulator/setup';

export const PROTOCOL_VERSION = 1;
export const COMMAND_TIMEOUT_MS = 3000;
export const HELLO_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 2000;
export const HEARTBEAT_TIMEOUT_MS = 10_000;

/** In UTF-16 code units. */
const MAX_FRAME_LENGTH = 65_536;
const nameSchema = z.string().min(1).max(200);

export const namedSetupSchema = setupSchema.extend({ name: nameSchema });
const playingSchema = namedSetupSchema.nullable();

const messageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    version: z.literal(PROTOCOL_VERSION),
    name: nameSchema,
    model: z.enum(SIMULATOR_MODELS),
    siteIds: z.array(z.string()).min(1),
    playing: playingSchema,
  }),
  z.object({ type: z.literal('heartbeat'), playing: playingSchema }),
  z.object({ type: z.literal('ack'), id: z.int(), playing: playingSchema }),
  z.object({ type: z.literal('error'), id: z.int(), code: z.string() }),
]);

const otherVersionSchema = z.object({
  type: z.literal('hello'),
  version: z.int().refine((version) => version !== PROTOCOL_VERSION),
});

export type NamedSetup = z.infer<typeof namedSetupSchema>;
export type ManikinMessage = z.infer<typeof messageSchema>;
export type Hello = Extract<ManikinMessage, { type: 'hello' }>;
export type Command = { type: 'apply'; scenario: NamedSetup } | { type: 'stop' };

type InvalidMessage = { type: 'invalid'; reason: 'malformed' | 'unsupported_version' };

export function parseMessage(data: unknown): ManikinMessage | InvalidMessage {
  const isText = typeof data === 'string' && data.length <= MAX_FRAME_LENGTH;
  const json: unknown = isText ? attempt(JSON.parse, data) : undefined;
  if (otherVersionSchema.safeParse(json).success) {
    return { type: 'invalid', reason: 'unsupported_version' };
  }
  return messageSchema.safeParse(json).data ?? { type: 'invalid', reason: 'malformed' };
}
