import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, StackScreen } from '@/src/components/ui';
import { radii, spacing } from '@/src/theme';

type Props = { title?: string };

/** The loading state of a StepScreen. */
export function StepSkeleton({ title = '' }: Props): ReactElement {
  return (
    <StackScreen title={title} modal subheader={<Skeleton height={8} />}>
      <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
        <Skeleton width="70%" height={27} />
        <Skeleton height={84} radius={radii.card} />
        {range(4).map((index) => (
          <Skeleton key={index} height={56} radius={radii.card} />
        ))}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, paddingTop: spacing.sm },
});
