export type SocketListener = {
  /** Receives each frame unparsed. */
  onMessage: (data: unknown) => void;
  /** The socket failed to open, or the manikin or the network closed it. */
  onClose: () => void;
};

export type SimulatorSocket = {
  send: (text: string) => void;
  close: () => void;
};

/** Carries text frames to and from a manikin. SimulatorConnection implements the protocol on it. */
export type SimulatorTransport = {
  /** False where the platform forbids unencrypted connections. */
  isAvailable: boolean;
  /** `host` is `hostname:port`. The listener is never called before `open` returns. */
  open: (host: string, listener: SocketListener) => SimulatorSocket;
};
