import { API_URL } from '@/src/data/apiUrl';

import { closeSocket } from './closeSocket';

const POLL_INTERVAL_MS = 3000;

type Options = {
  classId: string;
  token: string;
  refresh: () => Promise<unknown>;
};

/**
 * Calls `refresh` now, when the server reports a change and every 3 s, one call at a time.
 * Returns the function that stops it.
 */
export function watchClass({ classId, token, refresh }: Options): () => void {
  let socket: WebSocket | null = null;
  let isRefreshing = false;
  let isStale = false;

  // A change that arrives during a request may be missing from its response.
  async function requestRefresh(): Promise<void> {
    isStale = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale) {
      isStale = false;
      await refresh();
    }
    isRefreshing = false;
  }

  function openSocket(): WebSocket {
    const url = `${API_URL.replace(/^http/, 'ws')}/classes/${encodeURIComponent(classId)}/changes`;
    // The token travels as a subprotocol, because URLs end up in proxy logs.
    const newSocket = new WebSocket(url, ['bellside.changes', `bearer.${token}`]);
    newSocket.onmessage = requestRefresh;
    newSocket.onclose = () => (socket = null);
    return newSocket;
  }

  function poll(): void {
    socket ??= openSocket();
    void requestRefresh();
  }

  poll();
  const timer = setInterval(poll, POLL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    isStale = false;
    if (socket) closeSocket(socket);
  };
}
