import maxBy from 'lodash/maxBy';
import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { useEntitlement } from '@/src/hooks/useEntitlement';

/** Tells a user without Premium why content that used to be open is locked. */
export function EndedAccessBanner(): ReactElement | null {
  const { subscription, licenses = [] } = useEntitlement().entitlement ?? {};
  const endedGrants = [
    ...licenses
      .filter(({ active }) => !active)
      .map(({ institutionName, endsAt }) => ({
        endsAt,
        title: 'Your school’s license has ended',
        message: `Ask ${institutionName} about renewing it, or subscribe yourself.`,
      })),
    ...(subscription && !subscription.active
      ? [
          {
            endsAt: subscription.expiresAt,
            title: 'Your subscription has ended',
            message: 'Your results and progress are kept.',
          },
        ]
      : []),
  ];
  const latestGrant = maxBy(endedGrants, ({ endsAt }) => Date.parse(endsAt));
  if (!latestGrant) return null;
  return (
    <Banner
      family="error"
      icon="calendar-remove-outline"
      title={latestGrant.title}
      message={latestGrant.message}
    />
  );
}
