import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useIsLargeText } from '@/src/theme';

import { type RangeProps, StepButton } from './StepButton';
import { Text } from './Text';

export function Stepper(props: RangeProps): ReactElement {
  const { label, value, formatValue = String } = props;
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="bodyStrong" style={isLargeText ? styles.labelAbove : styles.label}>
        {label}
      </Text>
      <StepButton direction={-1} {...props} />
      <Text variant="bodyStrong" align="center" tabular aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <StepButton direction={1} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  labelAbove: { width: '100%' },
  value: { minWidth: MIN_TOUCH_SIZE },
});
