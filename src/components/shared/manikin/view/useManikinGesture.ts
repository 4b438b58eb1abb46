import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { AuscultationSite } from '@/src/data/api';

import {
  findNearestSite,
  getDistance,
  getSitePoint,
  panCamera,
  type Point,
  type Size,
  toArtworkPoint,
  toViewportPoint,
  zoomCamera,
} from './geometry';
import type { CameraControls } from './useCamera';

export type SiteHandlers = {
  /** Called for a tap on a site, and when the dragged stethoscope reaches another site. */
  onSitePress: (site: AuscultationSite) => void;
  /**
   * Receives the artwork point of a tap on no site. With this handler every tap counts, so each
   * waits until it cannot become a double tap.
   */
  onMiss?: (point: Point) => void;
};

type Options = SiteHandlers & {
  sites: AuscultationSite[];
  stethoscopeSite: AuscultationSite | undefined;
  controls: CameraControls;
  viewport: Size;
};

type ManikinGesture = { gesture: ComposedGesture; stethoscopePoint: SharedValue<Point> };

/** Distances are in viewport points. */
const GRAB_DISTANCE = 28;
const DOUBLE_TAP_DISTANCE = 24;
/** Below a scroll view's own threshold, so that a drag on the manikin does not scroll the page. */
const PAN_DISTANCE = 7;
const DOUBLE_TAP_DELAY_MS = 250;
const SNAP_TIMING = { duration: 140 };

/** Every callback here is a worklet: only a change of site reaches the JavaScript thread. */
export function useManikinGesture({
  sites,
  stethoscopeSite,
  controls,
  viewport,
  onSitePress,
  onMiss,
}: Options): ManikinGesture {
  const { camera, toggleZoom } = controls;
  const hasStethoscope = stethoscopeSite !== undefined;
  const stethoscopeSiteId = stethoscopeSite?.id;
  const { x: restX, y: restY } = stethoscopeSite ? getSitePoint(stethoscopeSite) : { x: 0, y: 0 };
  const stethoscopePoint = useSharedValue({ x: restX, y: restY });
  const isGrabbed = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const draggedSiteId = useSharedValue<string | undefined>(undefined);

  useEffect(() => {
    if (!isDragging.get()) stethoscopePoint.set(withTiming({ x: restX, y: restY }, SNAP_TIMING));
  }, [isDragging, stethoscopePoint, restX, restY]);

  const pan = Gesture.Pan()
    .withTestId('manikin-pan')
    .minDistance(PAN_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const distance = getDistance({ x, y }, toViewportPoint(stethoscopePoint.get(), camera.get()));
      isGrabbed.set(hasStethoscope && distance <= GRAB_DISTANCE);
    })
    .onStart(({ numberOfPointers }) => {
      isDragging.set(isGrabbed.get() && numberOfPointers === 1);
      draggedSiteId.set(stethoscopeSiteId);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      if (!isDragging.get()) {
        camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, viewport));
        return;
      }
      const point = toArtworkPoint({ x, y }, camera.get());
      stethoscopePoint.set(point);
      const site = findNearestSite(sites, point);
      if (site && site.id !== draggedSiteId.get()) {
        draggedSiteId.set(site.id);
        scheduleOnRN(onSitePress, site);
      }
    })
    .onEnd(() => {
      const site = sites.find(({ id }) => id === draggedSiteId.get());
      if (isDragging.get() && site)
        stethoscopePoint.set(withTiming(getSitePoint(site), SNAP_TIMING));
      isDragging.set(false);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });

  const tap = Gesture.Tap()
    .withTestId('manikin-tap')
    .maxDistance(PAN_DISTANCE)
    .onStart(({ x, y }) => {
      const point = toArtworkPoint({ x, y }, camera.get());
      const site = findNearestSite(sites, point);
      if (site) scheduleOnRN(onSitePress, site);
      else if (onMiss) scheduleOnRN(onMiss, point);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoom({ x, y }));

  const taps = onMiss ? Gesture.Exclusive(doubleTap, tap) : Gesture.Simultaneous(doubleTap, tap);
  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), taps), stethoscopePoint };
}
