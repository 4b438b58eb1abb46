import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { EmptyState, Skeleton, SkeletonRows, StackScreen } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { radii } from '@/src/theme';

type Props = { children: (sound: Sound) => ReactElement };

/** Renders `children` with the route's sound, or else the loading, error, missing or locked state. */
export function SoundGuard({ children }: Props): ReactElement {
  const { soundId } = useLocalSearchParams<{ soundId: string }>();
  const { soundsById, status, error, refetch } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const sound = soundsById[soundId];
  if (sound && !isLocked(sound)) return children(sound);

  return (
    <StackScreen title="Sound">
      {status === 'loading' && (
        <>
          <Skeleton height={320} radius={radii.card} />
          <SkeletonRows rowCount={3} />
        </>
      )}
      {status === 'error' && (
        <LoadFailure title="This sound didn’t load" error={error} onRetry={refetch} />
      )}
      {status === 'ready' && !sound && (
        <EmptyState
          icon="magnify"
          title="Sound not found"
          message="This link doesn’t match a sound in the Library."
          action={{ label: 'Open the Library', onPress: () => router.dismissTo('/') }}
        />
      )}
      {status === 'ready' && sound && (
        <EmptyState
          icon="lock-outline"
          family={sound.category}
          title={sound.title}
          message="This is a Premium sound. Subscribe, join a class or enter a license code to hear it."
          action={{ label: 'Unlock', onPress: () => router.push('/paywall') }}
        />
      )}
    </StackScreen>
  );
}
