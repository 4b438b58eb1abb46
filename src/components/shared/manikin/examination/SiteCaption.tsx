import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type Tone } from '@/src/components/ui';

type Props = { text: string; longestText: string; tone: Tone };

/**
 * Shows `text` whole, at the height of `longestText`. A constant height keeps the manikin still
 * while the stethoscope moves between sites.
 */
export function SiteCaption({ text, longestText, tone }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" tone={tone} style={styles.caption}>
        {text}
      </Text>
      <Text variant="caption" aria-hidden style={[styles.caption, styles.spacer]}>
        {longestText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  caption: { width: '100%', flexShrink: 0 },
  spacer: { opacity: 0 },
});
