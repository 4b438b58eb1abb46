import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  navigateBack,
  RowGroup,
  SectionLabel,
  showToast,
  StackScreen,
  Text,
} from '@/src/components/ui';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { PlanId } from '@/src/services/billing/BillingService';

import { EndedAccessBanner } from './EndedAccessBanner';
import { PlanPicker } from './PlanPicker';
import { formatPrice, PLAN_PERIODS } from './planText';
import { PremiumBenefits } from './PremiumBenefits';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

const TITLE = 'Bellside Premium';

export function PaywallScreen(): ReactElement {
  const { welcome } = useLocalSearchParams<{ welcome?: string }>();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { hasPremium } = useEntitlement();
  const { status, plans, reloadPlans } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('annual');
  const { pendingAction, errorMessage, purchasePlan, restorePurchase } = usePurchase(() => {
    showToast('Premium is unlocked');
    // A slow store can answer after the user has left.
    if (navigation.isFocused()) navigateBack();
  });

  if (hasPremium && !pendingAction) {
    return (
      <StackScreen title={TITLE} modal width="narrow">
        <EmptyState
          icon="check-decagram"
          title="You have full access"
          message="Every sound, lesson and case is open to you."
          action={{ label: 'Continue', onPress: navigateBack }}
        />
      </StackScreen>
    );
  }

  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0);
  const footer = (plan || welcome) && (
    <>
      {errorMessage && <Banner family="error" message={errorMessage} />}
      {plan && (
        <Button
          label={`Subscribe for ${formatPrice(plan)} a ${PLAN_PERIODS[plan.id]}`}
          loading={pendingAction === 'purchase'}
          disabled={!isOnline || pendingAction === 'restore'}
          onPress={() => purchasePlan(plan.id)}
        />
      )}
      {welcome && (
        <Button label="Continue with free sounds" variant="plain" compact onPress={navigateBack} />
      )}
    </>
  );

  return (
    <StackScreen title={TITLE} modal width="narrow" footer={footer}>
      <EndedAccessBanner />
      <PremiumBenefits />
      <PlanPicker
        status={status}
        plans={plans}
        selectedPlanId={plan?.id}
        onSelect={setSelectedPlanId}
        onRetry={reloadPlans}
      />
      {plan && (
        <Text variant="caption" tone="secondary" align="center">
          A subscription renews automatically until you cancel it in your store account.
        </Text>
      )}
      <SectionLabel>Through your school</SectionLabel>
      <RowGroup>
        <ListRow icon="qrcode-scan" title="Join a class" onPress={() => router.replace('/join')} />
        <ListRow
          icon="key-outline"
          title="Enter a license code"
          onPress={() => router.replace('/license-code')}
        />
      </RowGroup>
      {plan && (
        <Button
          label="Restore purchase"
          variant="plain"
          loading={pendingAction === 'restore'}
          disabled={!isOnline || pendingAction === 'purchase'}
          onPress={restorePurchase}
        />
      )}
    </StackScreen>
  );
}
