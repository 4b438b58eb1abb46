import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** Returns a view's last nonzero size, and its `onLayout` handler. A hidden tab measures zero on the web. */
export function useLayoutSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
