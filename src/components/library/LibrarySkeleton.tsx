import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonRows, TabScreen } from '@/src/components/ui';
import { CATEGORIES, MIN_TOUCH_SIZE, radii, spacing, useIsSidebarLayout } from '@/src/theme';

import { useTileColumnCount } from './useTileColumnCount';

/** The whole Library screen while it loads. */
export function LibrarySkeleton(): ReactElement {
  const hasSidebar = useIsSidebarLayout();
  const flexBasis = useTileColumnCount() === 4 ? '20%' : '40%';
  const filters = (
    <>
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <View key={category} style={{ flexGrow: 1, flexBasis }}>
            <Skeleton height={125} radius={radii.card} />
          </View>
        ))}
      </View>
      <Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />
      <Skeleton width="40%" height={20} />
    </>
  );
  return (
    <TabScreen title="Library" sidebar={hasSidebar ? filters : undefined}>
      <Skeleton height={48} radius={radii.control} />
      {!hasSidebar && filters}
      <Skeleton width="55%" />
      <SkeletonRows />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
