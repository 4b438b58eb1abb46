import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, SkeletonRows } from '@/src/components/ui';
import type { PlanId } from '@/src/services/billing/BillingService';
import { spacing } from '@/src/theme';

import { PlanOption } from './PlanOption';
import { getSavingsPercent } from './planText';
import type { PlansState } from './usePlans';

type Props = PlansState & {
  selectedPlanId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
  onRetry: () => void;
};

export function PlanPicker({
  status,
  plans,
  selectedPlanId,
  onSelect,
  onRetry,
}: Props): ReactElement {
  if (status === 'loading') return <SkeletonRows rowCount={2} />;
  if (status === 'failed') {
    return (
      <Banner
        family="error"
        title="Plans didn’t load"
        message="The store couldn’t be reached."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        title="Plans are unavailable"
        message="You can still get full access with a class or a license code."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingsPercent={getSavingsPercent(plan, plans)}
          isSelected={plan.id === selectedPlanId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
