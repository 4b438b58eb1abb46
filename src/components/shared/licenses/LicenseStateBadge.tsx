import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/src/components/ui';
import type { LicenseState } from '@/src/data/api';

type Props = { state: LicenseState };

const BADGES: Record<LicenseState, ComponentProps<typeof Badge>> = {
  trial: { label: 'Trial', family: 'warning' },
  active: { label: 'Active', family: 'success' },
  expired: { label: 'Ended', family: 'error' },
};

/** The state of a license or a subscription. */
export function LicenseStateBadge({ state }: Props): ReactElement {
  return <Badge {...BADGES[state]} />;
}
