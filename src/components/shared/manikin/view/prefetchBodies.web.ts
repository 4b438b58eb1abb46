import { Asset } from 'expo-asset';
import { Image } from 'expo-image';

import { manikinArtwork } from './artwork';

/**
 * Puts the bodies in the browser's cache, so that a manikin first opened offline is not blank. The
 * overlays are optional and seven times the size, so they load on demand.
 */
export function prefetchBodies(): void {
  const views = Object.values(manikinArtwork).flatMap((sexViews) => Object.values(sexViews));
  void Image.prefetch(views.map(({ body }) => Asset.fromModule(body).uri));
}
