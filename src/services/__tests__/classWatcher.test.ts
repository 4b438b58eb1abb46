import { installFakeSockets } from '@/src/testing/fakeSockets';

import { watchClass } from '../classWatcher';

beforeEach(() => jest.useFakeTimers());

async function startWatching(refresh = jest.fn()) {
  const sockets = installFakeSockets();
  const stop = watchClass({ classId: 'class-1', token: 'secret', refresh });
  await jest.advanceTimersByTimeAsync(0);
  return { sockets, refresh, stop };
}

test('sends the token as a subprotocol, not in the URL', async () => {
  const { sockets } = await startWatching();

  expect(sockets[0].url).toMatch(/^ws.*\/api\/classes\/class-1\/changes$/);
  expect(sockets[0].protocols).toContain('bearer.secret');
});

test('polls every 3 s', async () => {
  const { refresh } = await startWatching();

  await jest.advanceTimersByTimeAsync(6000);

  expect(refresh).toHaveBeenCalledTimes(3);
});

test('changes during a refresh cause exactly one more', async () => {
  const { sockets, refresh } = await startWatching(
    jest.fn(() => new Promise((resolve) => setTimeout(resolve, 500))),
  );

  sockets[0].onmessage();
  sockets[0].onmessage();
  await jest.advanceTimersByTimeAsync(2000);

  expect(refresh).toHaveBeenCalledTimes(2);
});

test('reopens a closed socket at the next poll', async () => {
  const { sockets } = await startWatching();

  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(3000);

  expect(sockets).toHaveLength(2);
});

test('stopping closes the socket and ends the poll', async () => {
  const { sockets, refresh, stop } = await startWatching();

  stop();
  await jest.advanceTimersByTimeAsync(6000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('closes a socket that Android opens after the stop', async () => {
  const { sockets, stop } = await startWatching();
  stop();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
