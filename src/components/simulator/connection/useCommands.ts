import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import type { Command } from '@/src/services/simulator/protocol';

import type { Simulator } from './useSimulator';

export type Commands = {
  isPending: Record<Command['type'], boolean>;
  /** Why the manikin refused the last command. Null once it is dismissed or the connection ends. */
  refusalCode: string | null;
  runCommand: (command: Command) => Promise<void>;
  dismissRefusal: () => void;
};

/** Sends commands and tracks their outcome. Call it above the layout, which remounts on rotation. */
export function useCommands({ state, sendCommand }: Simulator): Commands {
  const [isPending, setIsPending] = useState({ apply: false, stop: false });
  const [refusalCode, setRefusalCode] = useState<string | null>(null);
  if (refusalCode !== null && state.status !== 'connected') setRefusalCode(null);

  async function runCommand(command: Command): Promise<void> {
    setIsPending((current) => ({ ...current, [command.type]: true }));
    const result = await sendCommand(command);
    setIsPending((current) => ({ ...current, [command.type]: false }));
    setRefusalCode(result.outcome === 'refused' ? result.code : null);
    const { Success, Error } = NotificationFeedbackType;
    void notificationAsync(result.outcome === 'acknowledged' ? Success : Error);
  }

  return { isPending, refusalCode, runCommand, dismissRefusal: () => setRefusalCode(null) };
}
