import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { IconName } from '@/src/theme';

import { IS_LICENSE_EDITABLE } from './isLicenseEditable';

type Props = { icon: IconName; label: string; onPress: () => void };

/** A row's button that changes the license: absent on phones, and disabled offline. */
export function EditAction(props: Props): ReactElement | null {
  const isOnline = useIsOnline();
  return IS_LICENSE_EDITABLE ? (
    <IconButton tone="secondary" disabled={!isOnline} {...props} />
  ) : null;
}
