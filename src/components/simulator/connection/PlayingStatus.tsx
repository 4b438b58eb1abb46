import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/src/components/ui';
import type { NamedSetup } from '@/src/services/simulator/protocol';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { describeRates } from '../describeSetup';
import type { ScenarioEditor } from '../useScenarioEditor';

type Props = { playing: NamedSetup | null; editor: ScenarioEditor; onPress: () => void };

/** What the manikin last reported, and how far the draft is from it. */
export function PlayingStatus({ playing, editor, onPress }: Props): ReactElement {
  const changeCount = editor.unsentChanges?.count ?? 0;

  if (!playing) {
    return (
      <View style={styles.row}>
        <Summary title="Nothing is playing" detail={`Send starts ${editor.name}`} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Summary title={playing.name} detail={`Playing · ${describeRates(playing)}`} />
      {changeCount > 0 ? (
        <Badge family="warning" label={`${changeCount} unsent`} />
      ) : (
        <Badge family="success" icon="check" label="Up to date" />
      )}
      <Icon name="chevron-up" tone="secondary" />
    </Touchable>
  );
}

function Summary({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.summary}>
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        tabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1 },
});
