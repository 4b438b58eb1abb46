import { once } from 'node:events';
import WebSocket from 'ws';

import { listPresets } from '@/src/data/simulator/presets';
import { SimulatorConnection } from '@/src/services/simulator/SimulatorConnection';
import { webSocketTransport } from '@/src/services/simulator/webSocketTransport';

import { startManikinServer } from '../manikinServer';

// Node 20 has no WebSocket, and React Native's needs its native module.
globalThis.WebSocket = WebSocket;

const { id, ...scenario } = listPresets('adult_pat')[1];
const onHello = jest.fn();
let server, host, connection;

function waitForStatus(status) {
  return new Promise((resolve) =>
    connection.subscribe(() => connection.getState().status === status && resolve()),
  );
}

async function connectToServer() {
  connection.connect(host);
  await waitForStatus('connected');
}

beforeEach(async () => {
  // Only the timers are fake, so that a slow machine cannot cause a protocol timeout.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server = startManikinServer(0);
  await once(server, 'listening');
  host = `127.0.0.1:${server.address().port}`;
  connection = new SimulatorConnection(webSocketTransport, onHello);
  await connectToServer();
});

afterEach(async () => {
  connection.disconnect();
  await new Promise((resolve) => server.close(resolve));
});

test('learns the model from hello', () => {
  expect(onHello).toHaveBeenLastCalledWith(host, expect.objectContaining({ model: 'adult_pat' }));
});

test('applies a scenario and stops it', async () => {
  await connection.sendCommand({ type: 'apply', scenario });
  expect(connection.getState().playing.name).toBe('Heart failure');

  await connection.sendCommand({ type: 'stop' });
  expect(connection.getState().playing).toBeNull();
});

test('reports the refusal of an unknown site', async () => {
  const settings = [{ siteId: 'elbow', soundId: 'normal-heart', volume: 5 }];

  const result = await connection.sendCommand({
    type: 'apply',
    scenario: { ...scenario, settings },
  });

  expect(result).toEqual({ outcome: 'refused', code: 'unknown_site' });
});

test('a drop in mid-command interrupts it, and a reconnect shows that it took effect', async () => {
  server.clients.forEach((client) => client.prependListener('message', () => client.terminate()));

  const result = await connection.sendCommand({ type: 'apply', scenario });
  expect(result).toEqual({ outcome: 'interrupted' });
  expect(connection.getState().failure).toBe('dropped');

  await connectToServer();
  expect(connection.getState().playing).toEqual(scenario);
});

test('a server that refuses the handshake is unreachable', async () => {
  server.shouldHandle = () => false;

  connection.connect(host);
  await waitForStatus('error');

  expect(connection.getState().failure).toBe('unreachable');
});
