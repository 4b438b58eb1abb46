import type { ReactElement, RefObject } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Props = { scrollRef: RefObject<ScrollView | null> };

/** Scrolls to the end once it is laid out, which reveals the content that mounted with it. */
export function ScrollEndAnchor({ scrollRef }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      onLayout={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
      style={styles.anchor}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: 1 },
});
