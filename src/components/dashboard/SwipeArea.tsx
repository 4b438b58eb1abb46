import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 24;
const CLICK_DELAY_MS = 50;

type Props = {
  /** Receives 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (direction: number) => void;
  style: StyleProp<ViewStyle>;
  /** A browser clicks the child on which a mouse swipe ends, so ignore presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
};

export function SwipeArea({ onSwipe, style, children }: Props): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onEnd(({ translationX }) => onSwipe(-Math.sign(translationX)))
    .onFinalize(() => void setTimeout(() => setIsSwiping(false), CLICK_DELAY_MS));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children(isSwiping)}
      </View>
    </GestureDetector>
  );
}
