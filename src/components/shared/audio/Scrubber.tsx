import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, useLayoutWidth } from '@/src/components/ui';
import { type FamilyName, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/src/theme';

import { formatClockTime } from './formatClockTime';
import { PositionBar } from './PositionBar';

type Props = {
  position: SharedValue<number>;
  durationSec: number;
  family: FamilyName;
  onSeek: (positionSec: number) => void;
};

const THUMB_SIZE = 16;
const DRAG_THRESHOLD = 4;
const STEPS_SEC: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** A seek bar for use on a family's solid color. Renders once a second, for the elapsed time. */
export function Scrubber({ position, durationSec, family, onSeek }: Props): ReactElement {
  const thumbColor = useTheme().colors.onSolid;
  const [width, handleLayout] = useLayoutWidth();
  const [elapsedSec, setElapsedSec] = useState(0);
  const draggedSec = useSharedValue<number | null>(null);
  const displayedSec = useDerivedValue(() => draggedSec.get() ?? position.get());

  useAnimatedReaction(
    () => Math.floor(displayedSec.get()),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) scheduleOnRN(setElapsedSec, seconds);
    },
  );

  const secPerPoint = durationSec / Math.max(1, width);
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => draggedSec.set(clamp(x * secPerPoint, 0, durationSec)))
    .onEnd(({ x }) => {
      position.set(clamp(x * secPerPoint, 0, durationSec));
      scheduleOnRN(onSeek, x * secPerPoint);
    })
    .onFinalize(() => draggedSec.set(null));
  const tap = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(onSeek, x * secPerPoint));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: secPerPoint > 0 ? displayedSec.get() / secPerPoint : 0 }],
  }));

  function seekByStep(actionName: string): void {
    const stepSec = STEPS_SEC[actionName];
    if (stepSec) onSeek(position.get() + stepSec);
  }
  // React Native's types omit `onKeyDown`, which react-native-web supports.
  const stepHandlers = {
    onAccessibilityAction: (event: AccessibilityActionEvent) =>
      seekByStep(event.nativeEvent.actionName),
    onKeyDown: (event: { key: string }) => seekByStep(event.key),
  };

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationSec)}
          aria-valuenow={elapsedSec}
          aria-valuetext={`${elapsedSec} of ${Math.round(durationSec)} seconds`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onLayout={handleLayout}
          style={styles.track}
          {...stepHandlers}
        >
          <PositionBar position={displayedSec} durationSec={durationSec} family={family} onSolid />
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text variant="caption" tone="onSolid" tabular>
          {formatClockTime(elapsedSec)}
        </Text>
        <Text variant="caption" tone="onSolid" tabular>
          {formatClockTime(durationSec)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
