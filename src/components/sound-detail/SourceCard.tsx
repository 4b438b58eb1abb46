import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup, Text } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { spacing } from '@/src/theme';

type Props = { sound: Sound };

const SIMULATION_NOTE =
  'Simulated by Bellside. Simulated sounds are checked by measurement of their timing and pitch.';
const REVIEW_NOTE = 'No clinician has reviewed this content. It is for education, not diagnosis.';

export function SourceCard({ sound }: Props): ReactElement {
  const credit = sound.recording?.credit;
  return (
    <RowGroup>
      <View style={styles.notes}>
        <Text variant="caption" tone="secondary">
          {credit?.text ?? SIMULATION_NOTE}
        </Text>
        <Text variant="caption" tone="secondary">
          {REVIEW_NOTE}
        </Text>
      </View>
      {credit && (
        <ListRow
          title="Data set"
          detail={credit.source}
          trailingIcon="open-in-new"
          family={sound.category}
          onPress={() => openURL(credit.sourceUrl)}
        />
      )}
      {credit && (
        <ListRow
          title="License"
          detail={credit.license}
          trailingIcon="open-in-new"
          family={sound.category}
          onPress={() => openURL(credit.licenseUrl)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, padding: spacing.lg },
});
