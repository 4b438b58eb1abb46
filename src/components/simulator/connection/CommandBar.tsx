import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '@/src/components/ui';
import { restrictSetup } from '@/src/data/simulator/setup';
import type { NamedSetup } from '@/src/services/simulator/protocol';
import { spacing } from '@/src/theme';

import type { ScenarioEditor } from '../useScenarioEditor';
import { describeRefusal, failureNotices } from './connectionText';
import { PlayingStatus } from './PlayingStatus';
import type { Commands } from './useCommands';
import type { Simulator } from './useSimulator';

type Props = {
  simulator: Simulator;
  commands: Commands;
  editor: ScenarioEditor;
  onPair: () => void;
  onShowPlaying: () => void;
};

/** The next step is always in the same position, under the thumb. */
export function CommandBar({
  simulator,
  commands,
  editor,
  onPair,
  onShowPlaying,
}: Props): ReactElement {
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
        <ConnectedControls
          playing={state.playing}
          editor={editor}
          commands={commands}
          onShowPlaying={onShowPlaying}
        />
      )}
    </View>
  );
}

type ConnectedControlsProps = Pick<Props, 'commands' | 'editor' | 'onShowPlaying'> & {
  playing: NamedSetup | null;
};

function ConnectedControls({
  playing,
  editor,
  commands,
  onShowPlaying,
}: ConnectedControlsProps): ReactElement {
  const { isPending, refusalCode, runCommand, dismissRefusal } = commands;
  // Locking the phone would close the socket.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const scenario = { name: editor.name, ...restrictSetup(editor.setup, editor.siteIds) };
  return (
    <>
      {refusalCode !== null && (
        <Banner family="error" message={describeRefusal(refusalCode)} onDismiss={dismissRefusal} />
      )}
      <PlayingStatus playing={playing} editor={editor} onPress={onShowPlaying} />
      <View style={styles.buttons}>
        <Button
          label="Stop"
          icon="stop"
          variant="secondary"
          family="error"
          loading={isPending.stop}
          onPress={() => runCommand({ type: 'stop' })}
          style={styles.stopButton}
        />
        <Button
          label="Send"
          icon="send"
          loading={isPending.apply}
          onPress={() => runCommand({ type: 'apply', scenario })}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stopButton: { flexGrow: 1 },
  sendButton: { flexGrow: 3 },
});
