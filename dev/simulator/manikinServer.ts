import { WebSocketServer } from 'ws';

import { LOOPBACK_ADDRESS } from '../scripts/standIns';
import { VirtualManikin } from './VirtualManikin';

/** Serves one Adult PAT manikin to any number of controllers. */
export function startManikinServer(port: number, host: string = LOOPBACK_ADDRESS): WebSocketServer {
  const manikin = new VirtualManikin('Skills lab bay 1', 'adult_pat');
  return new WebSocketServer({ host, port }).on('connection', (webSocket) => {
    const socket = manikin.acceptController((text) => webSocket.send(text));
    webSocket.on('message', (data) => socket.send(String(data)));
    webSocket.on('close', socket.close);
    webSocket.on('error', console.error);
  });
}
