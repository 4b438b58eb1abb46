import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { selectIsEducator } from '@/src/data/session/sessionSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const isEducator = useAppSelector(selectIsEducator);
  if (isOnline) return null;
  const message = isEducator
    ? 'You’re offline. Downloads still play. Reconnect to make changes.'
    : 'You’re offline. Downloads still play, and results sync later.';
  return <Banner family="warning" icon="cloud-off-outline" message={message} />;
}
