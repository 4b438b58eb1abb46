import { SimulatorConnection } from '../SimulatorConnection';

const HOST = 'bay.test:8765';
const scenario = {
  name: 'Gallop',
  heartRate: 104,
  respRate: 24,
  settings: [{ siteId: 'mitral', soundId: 's3-gallop', volume: 7 }],
};
const apply = { type: 'apply', scenario };
const hello = {
  type: 'hello',
  version: 1,
  name: 'Bay 3',
  model: 'adult_basic',
  siteIds: ['mitral'],
  playing: null,
};

/** Starts connecting over sockets whose manikin side the test plays. */
function startConnection() {
  const sockets = [];
  const open = (_host, listener) => {
    const reply = (message) => listener.onMessage(JSON.stringify(message));
    sockets.push({ ...listener, reply, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  const connection = new SimulatorConnection({ isAvailable: true, open }, jest.fn());
  connection.connect(HOST);
  return { connection, sockets, socket: sockets[0] };
}

function establishConnection() {
  const context = startConnection();
  context.socket.reply(hello);
  return context;
}

beforeEach(() => jest.useFakeTimers());

test('refuses a command while not connected, and does not send it later', async () => {
  const { connection, socket } = startConnection();

  expect(await connection.sendCommand(apply)).toEqual({ outcome: 'not_connected' });

  socket.reply(hello);
  expect(socket.send).not.toHaveBeenCalled();
});

test('an acknowledgment settles its command and reports what is playing', async () => {
  const { connection, socket } = establishConnection();

  const result = connection.sendCommand(apply);
  socket.reply({ type: 'ack', id: 1, playing: scenario });
  jest.advanceTimersByTime(3000);

  expect(JSON.parse(socket.send.mock.lastCall[0])).toEqual({ type: 'apply', id: 1, scenario });
  expect(await result).toEqual({ outcome: 'acknowledged' });
  expect(connection.getState()).toMatchObject({ status: 'connected', playing: scenario });
});

test('a command times out at 3 s, even if heartbeats arrive', () => {
  const { connection, socket } = establishConnection();
  void connection.sendCommand(apply);

  jest.advanceTimersByTime(2999);
  socket.reply({ type: 'heartbeat', playing: null });
  expect(connection.getState().status).toBe('connected');

  jest.advanceTimersByTime(1);
  expect(connection.getState()).toEqual({ status: 'error', host: HOST, failure: 'timeout' });
  expect(socket.close).toHaveBeenCalled();
});

test('ignores a reply that comes after the timeout', async () => {
  const { connection, socket } = establishConnection();
  const result = connection.sendCommand(apply);

  jest.advanceTimersByTime(3000);
  socket.reply({ type: 'ack', id: 1, playing: scenario });

  expect(await result).toEqual({ outcome: 'interrupted' });
  expect(connection.getState()).toMatchObject({ status: 'error', failure: 'timeout' });
});

test('a reply to another command does not settle this one', () => {
  const { connection, socket } = establishConnection();
  void connection.sendCommand(apply);

  socket.reply({ type: 'ack', id: 99, playing: scenario });
  expect(connection.getState().playing).toBeNull();

  jest.advanceTimersByTime(3000);
  expect(connection.getState().failure).toBe('timeout');
});

test('stop does not wait for an unanswered apply', async () => {
  const { connection, socket } = establishConnection();
  void connection.sendCommand(apply);

  const result = connection.sendCommand({ type: 'stop' });
  socket.reply({ type: 'ack', id: 2, playing: null });

  expect(await result).toEqual({ outcome: 'acknowledged' });
});

test('a refusal keeps the connection', async () => {
  const { connection, socket } = establishConnection();

  const result = connection.sendCommand(apply);
  socket.reply({ type: 'error', id: 1, code: 'unknown_sound' });

  expect(await result).toEqual({ outcome: 'refused', code: 'unknown_sound' });
  expect(connection.getState().status).toBe('connected');
});

test.each([
  ['text that is not JSON', '{"type":'],
  ['a binary frame', new ArrayBuffer(4)],
  ['an unknown type', '{"type":"reboot"}'],
  ['an acknowledgment with no ID', '{"type":"ack","playing":null}'],
  ['an oversized frame', `{"type":"ack","id":1,"playing":null}${' '.repeat(70_000)}`],
  [
    'a rate out of range',
    JSON.stringify({ type: 'ack', id: 1, playing: { ...scenario, heartRate: 900 } }),
  ],
])('treats %s as a malformed reply', async (_name, frame) => {
  const { connection, socket } = establishConnection();

  const result = connection.sendCommand(apply);
  socket.onMessage(frame);

  expect(await result).toEqual({ outcome: 'interrupted' });
  expect(connection.getState().failure).toBe('malformed');
});

test('a drop in mid-command fails it at once and cancels its timeout', async () => {
  const { connection, socket } = establishConnection();

  const result = connection.sendCommand(apply);
  socket.onClose();

  expect(await result).toEqual({ outcome: 'interrupted' });
  jest.advanceTimersByTime(3000);
  expect(connection.getState().failure).toBe('dropped');
});

test('a reconnect takes the state from the new hello and ignores the old socket', () => {
  const { connection, sockets } = establishConnection();
  void connection.sendCommand(apply);
  jest.advanceTimersByTime(3000);

  connection.connect(HOST);
  sockets[1].reply({ ...hello, playing: scenario });
  sockets[0].onClose();

  expect(connection.getState()).toMatchObject({ status: 'connected', playing: scenario });
  expect(sockets[1].send).not.toHaveBeenCalled();
});

test('the connection drops 10 s after the last heartbeat', () => {
  const { connection, socket } = establishConnection();
  jest.advanceTimersByTime(9000);
  socket.reply({ type: 'heartbeat', playing: null });

  jest.advanceTimersByTime(9999);
  expect(connection.getState().status).toBe('connected');

  jest.advanceTimersByTime(1);
  expect(connection.getState().failure).toBe('dropped');
});

test('a host that sends no hello in 10 s is unreachable', () => {
  const { connection } = startConnection();

  jest.advanceTimersByTime(10_000);

  expect(connection.getState().failure).toBe('unreachable');
});

test('refuses another protocol version', () => {
  const { connection, socket } = startConnection();

  socket.reply({ type: 'hello', version: 2 });

  expect(connection.getState().failure).toBe('unsupported_version');
});
