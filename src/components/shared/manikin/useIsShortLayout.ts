import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText, useIsWideLayout } from '@/src/theme';

/** The safe-area height, in points, in which the manikin and the full-size controls fit. */
const MIN_REGULAR_HEIGHT = 750;

/** Whether a phone needs the smaller controls to avoid scrolling. Large text scrolls regardless. */
export function useIsShortLayout(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  return height - top - bottom < MIN_REGULAR_HEIGHT && !isWide && !isLargeText;
}
