import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeEndDate } from '@/src/components/shared/licenses/describeEndDate';
import { LicenseStateBadge } from '@/src/components/shared/licenses/LicenseStateBadge';
import { PLAN_NAMES } from '@/src/components/shared/licenses/planNames';
import { Banner, ListRow, RowGroup, SkeletonRows } from '@/src/components/ui';
import { useGetEntitlementQuery, type Role } from '@/src/data/api';
import { useEntitlement } from '@/src/hooks/useEntitlement';

type Props = { role: Role };

const planNames: Partial<Record<string, string>> = PLAN_NAMES;

/** The subscription and licenses of the account, and the ways to get more. */
export function AccessRows({ role }: Props): ReactElement {
  const { entitlement, hasPremium, isLoading } = useEntitlement();
  const { refetch } = useGetEntitlementQuery();
  if (isLoading) return <SkeletonRows rowCount={3} />;

  const { subscription, licenses = [] } = entitlement ?? {};
  return (
    <>
      {!entitlement && (
        <Banner
          family="error"
          message="Your subscription and licenses didn’t load."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      <RowGroup>
        {subscription && (
          <ListRow
            icon="star-outline"
            title={`${planNames[subscription.planId] ?? 'Premium'} subscription`}
            detail={describeEndDate(subscription.expiresAt, !subscription.active)}
            trailing={<LicenseStateBadge state={subscription.active ? 'active' : 'expired'} />}
          />
        )}
        {licenses.map(({ institutionName, endsAt, trial, active }, index) => (
          <ListRow
            key={index}
            icon="school-outline"
            title={institutionName}
            detail={describeEndDate(endsAt, !active)}
            trailing={
              <LicenseStateBadge state={!active ? 'expired' : trial ? 'trial' : 'active'} />
            }
          />
        ))}
        {role === 'admin' && (
          <ListRow
            icon="shield-account-outline"
            title="License"
            detail="Seats, educators and the license code"
            onPress={() => router.push('/license')}
          />
        )}
        {entitlement && !hasPremium && (
          <ListRow
            icon="lock-open-outline"
            title="Free plan"
            detail="See plans to unlock everything"
            onPress={() => router.push('/paywall')}
          />
        )}
        <ListRow icon="qrcode-scan" title="Join a class" onPress={() => router.push('/join')} />
        <ListRow
          icon="key-outline"
          title="Enter a license code"
          onPress={() => router.push('/license-code')}
        />
      </RowGroup>
    </>
  );
}
