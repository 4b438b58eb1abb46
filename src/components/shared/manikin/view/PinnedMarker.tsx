import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Camera, type Point, toViewportPoint } from './geometry';
import { Marker, MARKER_BOX_SIZE, type MarkerAppearance } from './Marker';

type Props = {
  /** An artwork point, fixed or moving. */
  point: Point | SharedValue<Point>;
  camera: SharedValue<Camera>;
  appearance: MarkerAppearance;
  testID: string;
};

/** A marker that follows its point through every zoom and pan, and keeps its size. */
export function PinnedMarker({ point, camera, appearance, testID }: Props): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewportPoint('x' in point ? point : point.get(), camera.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID={testID} style={[styles.marker, positionStyle]}>
      <Marker {...appearance} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -MARKER_BOX_SIZE / 2, top: -MARKER_BOX_SIZE / 2 },
});
