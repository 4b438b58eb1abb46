import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CatalogFallback } from '@/src/components/shared/manikin/CatalogFallback';
import { EmptyState, StackScreen } from '@/src/components/ui';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

import { PlacementRound } from './PlacementRound';

/** Placement practice. The optional `soundId` parameter names the round's first sound. */
export function PlacementScreen(): ReactElement {
  const { soundId } = useLocalSearchParams<{ soundId?: string }>();
  const catalog = useSoundCatalog();
  const isLocked = useIsContentLocked();
  // A round is drawn once, so it waits until it is known which sounds are unlocked.
  const isReady = !useEntitlement().isLoading && catalog.status === 'ready';
  const sounds = catalog.sounds.filter((sound) => sound.placementEligible && !isLocked(sound));

  if (isReady && sounds.length > 0)
    return <PlacementRound sounds={sounds} firstSoundId={soundId} catalog={catalog} />;
  return (
    <StackScreen title="Placement" modal width="wide">
      {isReady ? (
        <EmptyState
          icon="lock-outline"
          title="No sounds to practice"
          message="Unlock the full library to practice placing the stethoscope."
          action={{ label: 'Unlock', onPress: () => router.push('/paywall') }}
        />
      ) : (
        <CatalogFallback catalog={catalog} />
      )}
    </StackScreen>
  );
}
