import { installFakeSockets } from '@/src/testing/fakeSockets';

import { webSocketTransport } from '../webSocketTransport';

test('closes a socket that Android opens after the call to close', () => {
  const sockets = installFakeSockets();
  webSocketTransport.open('manikin.local:8765', { onMessage() {}, onClose() {} }).close();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
