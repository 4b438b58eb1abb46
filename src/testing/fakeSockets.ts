export type FakeSocket = {
  url: string;
  protocols: string[];
  close: jest.Mock;
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: () => void;
};

/** Replaces WebSocket, and returns the list that each new socket is added to. */
export function installFakeSockets(): FakeSocket[] {
  const sockets: FakeSocket[] = [];
  const WebSocket = jest.fn((url: string, protocols: string[]) => {
    sockets.push({ url, protocols, close: jest.fn() });
    return sockets.at(-1);
  });
  Object.assign(globalThis, { WebSocket });
  return sockets;
}
