import attempt from 'lodash/attempt';
import { z } from 'zod';

import type { SimulatorModel } from '@/src/data/api';
import { modelProfiles } from '@/src/data/simulator/models';
import {
  HEARTBEAT_INTERVAL_MS,
  type ManikinMessage,
  type NamedSetup,
  namedSetupSchema,
  PROTOCOL_VERSION,
} from '@/src/services/simulator/protocol';
import type { SimulatorSocket } from '@/src/services/simulator/SimulatorTransport';

const envelopeSchema = z.object({ id: z.int() });
const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('apply'), scenario: namedSetupSchema }),
  z.object({ type: z.literal('stop') }),
]);

/** The manikin's side of docs/simulator-protocol.md. It holds a scenario and makes no sound. */
export class VirtualManikin {
  private playing: NamedSetup | null = null;

  constructor(
    private readonly name: string,
    private readonly model: SimulatorModel,
  ) {}

  /** Sends hello and heartbeats to `deliverFrame`, and returns the controller's end of the socket. */
  acceptController(deliverFrame: (text: string) => void): SimulatorSocket {
    const deliverMessage = (message: ManikinMessage): void => deliverFrame(JSON.stringify(message));
    const { name, model, playing } = this;
    const { siteIds } = modelProfiles[model];
    deliverMessage({ type: 'hello', version: PROTOCOL_VERSION, name, model, siteIds, playing });
    const heartbeatTimer = setInterval(
      () => deliverMessage({ type: 'heartbeat', playing: this.playing }),
      HEARTBEAT_INTERVAL_MS,
    );
    return {
      send: (text) => {
        const json: unknown = attempt(JSON.parse, text);
        const envelope = envelopeSchema.safeParse(json).data;
        if (envelope) deliverMessage(this.runCommand(envelope.id, json));
      },
      close: () => clearInterval(heartbeatTimer),
    };
  }

  private runCommand(id: number, json: unknown): ManikinMessage {
    const command = commandSchema.safeParse(json).data;
    if (!command) return { type: 'error', id, code: 'invalid_command' };
    const scenario = command.type === 'apply' ? command.scenario : null;
    const { siteIds } = modelProfiles[this.model];
    if (scenario?.settings.some(({ siteId }) => !siteIds.includes(siteId))) {
      return { type: 'error', id, code: 'unknown_site' };
    }
    this.playing = scenario;
    return { type: 'ack', id, playing: scenario };
  }
}
