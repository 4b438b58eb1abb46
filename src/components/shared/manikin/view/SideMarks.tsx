import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui';
import type { ManikinView } from '@/src/data/api';
import { radii, spacing, useTheme } from '@/src/theme';

type Props = { view: ManikinView };

/** Marks centered in this height are below the FloatingControls. */
const MIN_CONTAINER_HEIGHT = 220;

/** Marks the patient's right and left at the edges of the parent view. */
export function SideMarks({ view }: Props): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  const sides = view === 'anterior' ? ['R', 'L'] : ['L', 'R'];
  return (
    <View aria-hidden style={styles.container}>
      {sides.map((side, index) => (
        <View
          key={side}
          style={[styles.mark, index === 0 ? styles.left : styles.right, { backgroundColor }]}
        >
          <Text variant="captionStrong" tone="secondary" allowFontScaling={false}>
            {side}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFillObject,
    minHeight: MIN_CONTAINER_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mark: {
    position: 'absolute',
    width: 22,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  left: { left: spacing.xs },
  right: { right: spacing.xs },
});
