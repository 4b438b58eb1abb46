import { useEffect, useState, useSyncExternalStore } from 'react';

import {
  deviceConnected,
  deviceDisconnected,
  selectActiveHost,
} from '@/src/data/simulator/simulatorSlice';
import { useAppStore } from '@/src/hooks/useStore';
import { useServices } from '@/src/services/ServicesContext';
import {
  type ConnectionState,
  SimulatorConnection,
} from '@/src/services/simulator/SimulatorConnection';

export type Simulator = Pick<SimulatorConnection, 'connect' | 'disconnect' | 'sendCommand'> & {
  state: ConnectionState;
  isAvailable: boolean;
};

/** Connects to the last manikin while mounted, and remembers each one that says hello. */
export function useSimulator(): Simulator {
  const store = useAppStore();
  const { simulatorTransport } = useServices();
  const [connection] = useState(
    () =>
      new SimulatorConnection(simulatorTransport, (host, { name, model }) =>
        store.dispatch(deviceConnected({ host, name, model })),
      ),
  );

  useEffect(() => {
    const host = selectActiveHost(store.getState());
    if (host) connection.connect(host);
    return connection.disconnect;
  }, [connection, store]);

  return {
    state: useSyncExternalStore(connection.subscribe, connection.getState),
    isAvailable: simulatorTransport.isAvailable,
    connect: connection.connect,
    sendCommand: connection.sendCommand,
    disconnect: () => {
      connection.disconnect();
      store.dispatch(deviceDisconnected());
    },
  };
}
