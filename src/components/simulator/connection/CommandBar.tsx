import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '@/src/components/ui';
import { restrictSetup } from '@/src/data/simulator/setup';
import type { Command, NamedSetup } from '@/src/services/simulator/protocol';
import { spacing } from '@/src/theme';

import type { Editor } from '../useEditor';
import { describeRefusal, failureNotices } from './connectionText';
import { PlayingStatus } from './PlayingStatus';
import type { Simulator } from './useSimulator';

type Props = { simulator: Simulator; editor: Editor; onPair: () => void };

/** The next step is always in the same position, under the thumb. */
export function CommandBar({ simulator, editor, onPair }: Props): ReactElement {
  const { state } = simulator;
  return (
    <View style={styles.bar}>
      {state.status === 'disconnected' && (
        <Button label="Connect a manikin" icon="access-point" onPress={onPair} />
      )}
      {state.status === 'connecting' && <Button label="Connecting" loading onPress={onPair} />}
      {state.status === 'error' && (
        <>
          <Banner family="error" {...failureNotices[state.failure]} />
          <Button label="Reconnect" icon="refresh" onPress={() => simulator.connect(state.host)} />
        </>
      )}
      {state.status === 'connected' && (
        <Commands playing={state.playing} editor={editor} sendCommand={simulator.sendCommand} />
      )}
    </View>
  );
}

type CommandsProps = Pick<Simulator, 'sendCommand'> & {
  playing: NamedSetup | null;
  editor: Editor;
};

function Commands({ playing, editor, sendCommand }: CommandsProps): ReactElement {
  const [pendingCommands, setPendingCommands] = useState({ apply: false, stop: false });
  const [refusalCode, setRefusalCode] = useState<string | null>(null);
  // Locking the phone would close the socket.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function runCommand(command: Command): Promise<void> {
    setPendingCommands((current) => ({ ...current, [command.type]: true }));
    const result = await sendCommand(command);
    setPendingCommands((current) => ({ ...current, [command.type]: false }));
    setRefusalCode(result.outcome === 'refused' ? result.code : null);
    const { Success, Error } = NotificationFeedbackType;
    void notificationAsync(result.outcome === 'acknowledged' ? Success : Error);
  }

  const scenario = { name: editor.name, ...restrictSetup(editor.setup, editor.siteIds) };
  return (
    <>
      {refusalCode !== null && (
        <Banner
          family="error"
          message={describeRefusal(refusalCode)}
          onDismiss={() => setRefusalCode(null)}
        />
      )}
      <PlayingStatus playing={playing} editor={editor} />
      <View style={styles.buttons}>
        <Button
          label="Stop"
          icon="stop"
          variant="secondary"
          family="error"
          loading={pendingCommands.stop}
          onPress={() => runCommand({ type: 'stop' })}
          style={styles.stopButton}
        />
        <Button
          label="Send"
          icon="send"
          loading={pendingCommands.apply}
          onPress={() => runCommand({ type: 'apply', scenario })}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  stopButton: { flexGrow: 1 },
  sendButton: { flexGrow: 3 },
});
