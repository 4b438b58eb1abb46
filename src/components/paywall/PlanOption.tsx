import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_NAMES } from '@/src/components/shared/licenses/planNames';
import { Badge, Card, Icon, Text } from '@/src/components/ui';
import type { Plan } from '@/src/services/billing/BillingService';
import { spacing, useTheme } from '@/src/theme';

import { describeBilling, formatPrice } from './planText';

type Props = { plan: Plan; savingsPercent: number; isSelected: boolean; onSelect: () => void };

export function PlanOption({ plan, savingsPercent, isSelected, onSelect }: Props): ReactElement {
  const { colors, families } = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        { borderColor: isSelected ? families.brand.foreground : colors.surface },
      ]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        tone={isSelected ? 'brand' : 'secondary'}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{PLAN_NAMES[plan.id]}</Text>
          {savingsPercent > 0 && <Badge label={`Save ${savingsPercent}%`} family="success" />}
          <Text variant="bodyStrong" tabular style={styles.price}>
            {formatPrice(plan)}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {describeBilling(plan)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
  },
  text: { flex: 1, gap: 2 },
  price: { marginLeft: 'auto' },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
