import { closeSocket } from '../closeSocket';
import { isCleartextAllowed } from './isCleartextAllowed';
import type { SimulatorTransport } from './SimulatorTransport';

export const webSocketTransport: SimulatorTransport = {
  isAvailable: isCleartextAllowed,
  open(host, { onMessage, onClose }) {
    const socket = new WebSocket(`ws://${host}/`);
    socket.onmessage = ({ data }) => onMessage(data);
    socket.onerror = onClose;
    socket.onclose = onClose;
    return { send: (text) => socket.send(text), close: () => closeSocket(socket) };
  },
};
