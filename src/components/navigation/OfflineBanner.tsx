import type { ReactElement } from 'react';

import { useIsShortLayout } from '@/src/components/shared/manikin/useIsShortLayout';
import { Banner } from '@/src/components/ui';
import { selectIsEducator } from '@/src/data/session/sessionSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';
import { useIsLargeText } from '@/src/theme';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const isEducator = useAppSelector(selectIsEducator);
  const isLargeText = useIsLargeText();
  const isShort = useIsShortLayout();
  if (isOnline) return null;

  // The banner does not scroll, so it has one line if `isLargeText` or `isShort`.
  function getMessage(): string {
    if (isLargeText) return 'You’re offline.';
    if (isShort) return 'You’re offline. Downloads still play.';
    return isEducator
      ? 'You’re offline. Downloads still play. Reconnect to make changes.'
      : 'You’re offline. Downloads still play, and results sync later.';
  }

  return <Banner family="neutral" icon="cloud-off-outline" message={getMessage()} />;
}
