import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/src/components/ui';
import { spacing, type IconName } from '@/src/theme';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'waveform', text: 'More than 100 sounds' },
  { icon: 'stethoscope', text: 'Every finding on the manikin' },
  { icon: 'school-outline', text: 'Lessons, cases and videos' },
];

export function PremiumBenefits(): ReactElement {
  return (
    <Card family="brand" solid style={styles.card}>
      <Text variant="title" tone="onSolid" role="heading" aria-level={2}>
        Hear everything
      </Text>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} tone="onSolid" />
          <Text tone="onSolid" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
