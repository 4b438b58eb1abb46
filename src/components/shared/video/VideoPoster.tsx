import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaUri } from '@/src/hooks/useMediaUri';

type Props = { url: string; contentFit?: 'contain' | 'cover'; blurRadius?: number };

/** Fills its parent. */
export function VideoPoster({
  url,
  contentFit = 'contain',
  blurRadius,
}: Props): ReactElement | null {
  const uri = useMediaUri(url);
  if (!uri) return null;
  return (
    <Image
      source={{ uri, cacheKey: url }}
      contentFit={contentFit}
      blurRadius={blurRadius}
      accessibilityLabel=""
      aria-hidden
      style={StyleSheet.absoluteFill}
    />
  );
}
