import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './geometry';

/** Returns a view's last nonzero size, and its `onLayout` handler. A hidden tab measures zero on the web. */
export function useLayoutSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
