import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Skeleton } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/src/theme';

type Props = { catalog: SoundCatalog };

/** Replaces a manikin while the device has no copy of the sounds and sites. */
export function CatalogFallback({ catalog }: Props): ReactElement {
  if (catalog.status === 'error') {
    return (
      <ErrorState
        title="The manikin didn’t load"
        message={getErrorMessage(catalog.error)}
        onRetry={catalog.refetch}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />
      <Skeleton height={360} radius={radii.card} />
      <Skeleton width="60%" />
      <Skeleton width="40%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
