import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type ImageRequireSource, StyleSheet } from 'react-native';

import type { Category, ManikinSex, ManikinView } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { manikinArtwork } from './artwork';

export type Overlays = {
  /** The body system whose organs are drawn. */
  organs?: Category;
  skeleton?: boolean;
};

type Props = { sex: ManikinSex; view: ManikinView; overlays: Overlays };

const FADE_DURATION_MS = 150;

function Layer({ source }: { source: ImageRequireSource }): ReactElement {
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // A browser does not request a failed image again, so reconnection remounts it.
      key={String(hasFailed && isOnline)}
      source={source}
      accessibilityLabel=""
      // Downscaling to the layout size would blur the image when a transform enlarges it.
      allowDownscaling={false}
      transition={FADE_DURATION_MS}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The body and its overlays, which fill the parent view. */
export function BodyImage({ sex, view, overlays }: Props): ReactElement {
  const { body, organs, skeleton } = manikinArtwork[sex][view];
  const layers: (ImageRequireSource | undefined)[] = [
    body,
    overlays.organs && organs[overlays.organs],
    overlays.skeleton ? skeleton : undefined,
  ];
  return (
    <>
      {layers.map((source, index) => source !== undefined && <Layer key={index} source={source} />)}
    </>
  );
}
