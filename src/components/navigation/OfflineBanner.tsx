import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { selectIsEducator } from '@/src/data/session/sessionSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';
import { useIsLargeText } from '@/src/theme';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const isEducator = useAppSelector(selectIsEducator);
  const isLargeText = useIsLargeText();
  if (isOnline) return null;
  const advice = isEducator
    ? 'Downloads still play. Reconnect to make changes.'
    : 'Downloads still play, and results sync later.';
  // The banner does not scroll, and at a large text size the advice would take three lines.
  const message = isLargeText ? 'You’re offline.' : `You’re offline. ${advice}`;
  return <Banner family="warning" icon="cloud-off-outline" message={message} />;
}
