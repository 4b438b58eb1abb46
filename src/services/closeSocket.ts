/** Closes `socket`, also while it is connecting: Android ignores that call and opens the socket. */
export function closeSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onopen = () => socket.close();
  socket.close();
}
