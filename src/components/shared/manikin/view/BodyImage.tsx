import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type ImageRequireSource, StyleSheet } from 'react-native';

import type { Category, ManikinSex, ManikinView } from '@/src/data/api';

import { manikinArtwork } from './artwork';

export type Overlays = {
  /** The body system whose organs are drawn. */
  organs?: Category;
  skeleton?: boolean;
};

type Props = { sex: ManikinSex; view: ManikinView; overlays: Overlays };

const FADE_DURATION_MS = 150;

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
      {layers.map(
        (source, index) =>
          source !== undefined && (
            // Downscaling to the layout size would blur the image when a transform enlarges it.
            <Image
              key={index}
              source={source}
              accessibilityLabel=""
              allowDownscaling={false}
              transition={FADE_DURATION_MS}
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
    </>
  );
}
