import kebabCase from 'lodash/kebabCase';
import noop from 'lodash/noop';

import { modelProfiles, SIMULATOR_MODELS } from '@/src/data/simulator/models';
import type { SimulatorTransport } from '@/src/services/simulator/SimulatorTransport';

import { VirtualManikin } from './VirtualManikin';

const SILENT_HOSTNAME = 'silent.test';

/** DNS never resolves the reserved `.test` domain, so no real manikin has such an address. */
export function isFakeHost(host: string): boolean {
  return host.includes('.test:');
}

/** Asynchronous like a socket's events, but without a timer that a test would have to advance. */
function deliverEvent(listener: () => void): void {
  void Promise.resolve().then(listener);
}

/**
 * In-memory manikins: one for each model, such as `adult-plus.test`, and `silent.test`, which
 * connects and sends heartbeats but answers no command. Any other host is unreachable.
 */
export function createFakeTransport(): SimulatorTransport {
  const manikins = new Map<string, VirtualManikin>(
    SIMULATOR_MODELS.map((model) => [
      `${kebabCase(model)}.test`,
      new VirtualManikin(`Demo ${modelProfiles[model].name}`, model),
    ]),
  ).set(SILENT_HOSTNAME, new VirtualManikin('Silent manikin', 'adult_basic'));

  return {
    isAvailable: true,
    open(host, { onMessage, onClose }) {
      const [hostname] = host.split(':');
      const manikin = manikins.get(hostname);
      if (!manikin) {
        deliverEvent(onClose);
        return { send: noop, close: noop };
      }
      const socket = manikin.acceptController((text) => deliverEvent(() => onMessage(text)));
      return hostname === SILENT_HOSTNAME ? { ...socket, send: noop } : socket;
    },
  };
}
