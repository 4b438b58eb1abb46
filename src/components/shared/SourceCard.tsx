import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup, Text } from '@/src/components/ui';
import type { Credit } from '@/src/data/api';
import { type FamilyName, spacing } from '@/src/theme';

type Props = {
  credit: Credit | null | undefined;
  /** Shown when there is no `credit`. */
  simulationNote: string;
  family: FamilyName;
};

const REVIEW_NOTE = 'No clinician has reviewed this content. It is for education, not diagnosis.';

export function SourceCard({ credit, simulationNote, family }: Props): ReactElement {
  return (
    <RowGroup>
      <View style={styles.notes}>
        <Text variant="caption" tone="secondary">
          {credit?.text ?? simulationNote}
        </Text>
        <Text variant="caption" tone="secondary">
          {REVIEW_NOTE}
        </Text>
      </View>
      {credit && (
        <ListRow
          title="Published by"
          detail={credit.source}
          trailingIcon="open-in-new"
          family={family}
          onPress={() => openURL(credit.sourceUrl)}
        />
      )}
      {credit && (
        <ListRow
          title="License"
          detail={credit.license}
          trailingIcon="open-in-new"
          family={family}
          onPress={() => openURL(credit.licenseUrl)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, padding: spacing.lg },
});
