import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonRows } from '@/src/components/ui';
import { CATEGORIES, MIN_TOUCH_SIZE, radii, spacing, useIsWideLayout } from '@/src/theme';

export function LibrarySkeleton(): ReactElement {
  const flexBasis = useIsWideLayout() ? '20%' : '40%';
  return (
    <>
      <Skeleton height={48} radius={radii.control} />
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <View key={category} style={{ flexGrow: 1, flexBasis }}>
            <Skeleton height={125} radius={radii.card} />
          </View>
        ))}
      </View>
      <Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
