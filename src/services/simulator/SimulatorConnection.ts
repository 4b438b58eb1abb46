import isEqual from 'lodash/isEqual';

import { ObservableState } from '../ObservableState';
import {
  type Command,
  COMMAND_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  type Hello,
  HELLO_TIMEOUT_MS,
  type NamedSetup,
  parseMessage,
} from './protocol';
import type { SimulatorSocket, SimulatorTransport } from './SimulatorTransport';

export type ConnectionFailure =
  'unreachable' | 'timeout' | 'dropped' | 'malformed' | 'unsupported_version';

export type ConnectionState =
  | { status: 'disconnected' }
  | { status: 'connecting'; host: string }
  | { status: 'connected'; host: string; siteIds: string[]; playing: NamedSetup | null }
  | { status: 'error'; host: string; failure: ConnectionFailure };

/** `interrupted` means that the connection ended first, so the command's effect is unknown. */
type CommandResult =
  | { outcome: 'acknowledged' | 'not_connected' | 'interrupted' }
  | { outcome: 'refused'; code: string };

type Timer = ReturnType<typeof setTimeout>;
type PendingCommand = { timer: Timer; resolve: (result: CommandResult) => void };

/** The controller's side of the protocol, for one manikin at a time. Every failure closes the socket. */
export class SimulatorConnection extends ObservableState<ConnectionState> {
  private socket: SimulatorSocket | undefined;
  private idleTimer: Timer | undefined;
  private lastCommandId = 0;
  private readonly pendingCommands = new Map<number, PendingCommand>();

  constructor(
    private readonly transport: SimulatorTransport,
    private readonly onHello: (host: string, hello: Hello) => void,
  ) {
    super({ status: 'disconnected' }, isEqual);
  }

  connect = (host: string): void => {
    this.closeSocket();
    // A replaced socket can still deliver events, such as a reply that missed its timeout.
    const socket = this.transport.open(host, {
      onMessage: (data) => socket === this.socket && this.handleMessage(host, data),
      onClose: () => socket === this.socket && this.handleLoss(host),
    });
    this.socket = socket;
    this.restartIdleTimer(host, HELLO_TIMEOUT_MS);
    this.setState({ status: 'connecting', host });
  };

  disconnect = (): void => {
    this.closeSocket();
    this.setState({ status: 'disconnected' });
  };

  /** Never rejects, and never queues: a command must not take effect long after it was given. */
  sendCommand = (command: Command): Promise<CommandResult> => {
    if (this.state.status !== 'connected') return Promise.resolve({ outcome: 'not_connected' });
    const { host } = this.state;
    const id = ++this.lastCommandId;
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.reportFailure(host, 'timeout'), COMMAND_TIMEOUT_MS);
      this.pendingCommands.set(id, { timer, resolve });
      this.socket?.send(JSON.stringify({ ...command, id }));
    });
  };

  private handleMessage(host: string, data: unknown): void {
    const message = parseMessage(data);
    if (message.type === 'invalid') return this.reportFailure(host, message.reason);
    this.restartIdleTimer(host, HEARTBEAT_TIMEOUT_MS);

    if (message.type === 'hello') {
      this.onHello(host, message);
      const { siteIds, playing } = message;
      return this.setState({ status: 'connected', host, siteIds, playing });
    }
    if (this.state.status !== 'connected') return this.reportFailure(host, 'malformed');

    if (message.type === 'heartbeat') {
      this.setState({ ...this.state, playing: message.playing });
    } else if (message.type === 'error') {
      this.settleCommand(message.id, { outcome: 'refused', code: message.code });
    } else if (this.pendingCommands.has(message.id)) {
      this.setState({ ...this.state, playing: message.playing });
      this.settleCommand(message.id, { outcome: 'acknowledged' });
    }
  }

  private handleLoss(host: string): void {
    this.reportFailure(host, this.state.status === 'connected' ? 'dropped' : 'unreachable');
  }

  private reportFailure(host: string, failure: ConnectionFailure): void {
    this.closeSocket();
    this.setState({ status: 'error', host, failure });
  }

  private settleCommand(id: number, result: CommandResult): void {
    const command = this.pendingCommands.get(id);
    this.pendingCommands.delete(id);
    clearTimeout(command?.timer);
    command?.resolve(result);
  }

  private restartIdleTimer(host: string, timeoutMs: number): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.handleLoss(host), timeoutMs);
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = undefined;
    socket?.close();
    clearTimeout(this.idleTimer);
    for (const id of this.pendingCommands.keys())
      this.settleCommand(id, { outcome: 'interrupted' });
  }
}
