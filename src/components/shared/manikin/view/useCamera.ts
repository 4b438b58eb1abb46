import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { type Camera, getCenter, type Point, type Size, zoomCamera } from './geometry';

export type CameraControls = {
  camera: SharedValue<Camera>;
  /** Zooms around the viewport's center. */
  zoomBy: (factor: number) => void;
  /** A worklet that zooms in at a viewport point, or returns to the home frame if already zoomed in. */
  toggleZoom: (focus: Point) => void;
};

const TIMING = { duration: 260 };
const DOUBLE_TAP_FACTOR = 2;
const ZOOMED_IN_FACTOR = 1.4;

/** Starts at `home`, and animates to it whenever its values or `resetKey` change. */
export function useCamera(home: Camera, viewport: Size, resetKey: unknown): CameraControls {
  const camera = useSharedValue(home);
  const { x, y, scale } = home;
  useEffect(() => {
    camera.set(withTiming({ x, y, scale }, TIMING));
  }, [camera, x, y, scale, resetKey]);

  function zoomBy(factor: number): void {
    camera.set(withTiming(zoomCamera(camera.get(), factor, getCenter(viewport), viewport), TIMING));
  }

  const toggleZoom = (focus: Point): void => {
    'worklet';
    const isZoomedIn = camera.get().scale > scale * ZOOMED_IN_FACTOR;
    const target = isZoomedIn
      ? { x, y, scale }
      : zoomCamera(camera.get(), DOUBLE_TAP_FACTOR, focus, viewport);
    camera.set(withTiming(target, TIMING));
  };

  return { camera, zoomBy, toggleZoom };
}
