import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { Skeleton } from '@/src/components/ui';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';
import { MIN_TOUCH_SIZE, radii, useTheme } from '@/src/theme';

import { ManikinLayout } from './ManikinLayout';

type Props = { catalog: SoundCatalog };

const PLAYER_HEIGHT = 96;

/** Replaces a manikin while the device has no copy of the sounds and sites. */
export function CatalogFallback({ catalog }: Props): ReactElement {
  const backgroundColor = useTheme().colors.track;
  if (catalog.status === 'error') {
    return (
      <LoadFailure
        title="The manikin didn’t load"
        error={catalog.error}
        onRetry={catalog.refetch}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.grow}>
      <ManikinLayout
        controls={<Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />}
        manikin={<View style={[styles.grow, { backgroundColor }]} />}
        panel={
          <>
            <Skeleton width="60%" />
            <Skeleton width="85%" height={12} />
            <Skeleton height={PLAYER_HEIGHT} radius={radii.control} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
