import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/src/components/ui';
import type { AuscultationSite, ManikinSex, ManikinView } from '@/src/data/api';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { type FamilyName, useTheme } from '@/src/theme';

import { describeBody } from '../siteGroups';
import { BodyImage, type Overlays } from './BodyImage';
import { FloatingControls } from './FloatingControls';
import {
  ARTWORK_HEIGHT,
  ARTWORK_WIDTH,
  frameSites,
  getCenter,
  type Point,
  type Size,
} from './geometry';
import type { MarkerAppearance } from './Marker';
import { PinnedMarker } from './PinnedMarker';
import { SideMarks } from './SideMarks';
import { useCamera } from './useCamera';
import { type SiteHandlers, useManikinGesture } from './useManikinGesture';

export type ManikinMarker = MarkerAppearance & { id: string; point: Point };

type Props = SiteHandlers & {
  sex: ManikinSex;
  view: ManikinView;
  /** Colors the backdrop and the stethoscope. */
  family: FamilyName;
  overlays: Overlays;
  /** The sites that a tap can resolve to, all of this `sex` and `view`. */
  sites: AuscultationSite[];
  /** The sites that the camera fits. Defaults to `sites`. */
  framedSites?: AuscultationSite[];
  /** A change returns the camera to `framedSites`. */
  frameKey?: string;
  markers: ManikinMarker[];
  /** Shows a draggable stethoscope on this site. */
  stethoscopeSite?: AuscultationSite;
  /** Drawn over the manikin. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const ZOOM_STEP_FACTOR = 1.5;
/** The body is laid out at this scale and then transformed, which bounds its layer's memory. */
const LAYOUT_SCALE = 0.5;
const BODY_SIZE = { width: ARTWORK_WIDTH * LAYOUT_SCALE, height: ARTWORK_HEIGHT * LAYOUT_SCALE };

/** The manikin with pinch, pan, double tap and zoom buttons. Pair it with a SiteList for screen readers. */
export function ZoomableManikin({ children, style, ...props }: Props): ReactElement {
  const backgroundColor = useTheme().families[props.family].tint;
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View
      testID="manikin"
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor }, style]}
    >
      {viewport && <Scene {...props} viewport={viewport} />}
      {children}
    </View>
  );
}

function Scene({
  sex,
  view,
  family,
  overlays,
  sites,
  framedSites = sites,
  frameKey,
  markers,
  stethoscopeSite,
  viewport,
  onSitePress,
  onMiss,
}: Props & { viewport: Size }): ReactElement {
  const controls = useCamera(frameSites(framedSites, viewport), viewport, frameKey);
  const { camera, zoomBy } = controls;

  function handleSitePress(site: AuscultationSite): void {
    void selectionAsync();
    onSitePress(site);
  }

  const { gesture, stethoscopePoint } = useManikinGesture({
    sites,
    stethoscopeSite,
    controls,
    viewport,
    onSitePress: handleSitePress,
    onMiss,
  });

  const bodyStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    // A view scales around its center.
    const center = getCenter(BODY_SIZE);
    const factor = scale / LAYOUT_SCALE;
    return {
      transform: [
        { translateX: x + center.x * (factor - 1) },
        { translateY: y + center.y * (factor - 1) },
        { scale: factor },
      ],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeBody(sex, view)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.layers}>
            <Animated.View testID="manikin-body" style={[styles.body, bodyStyle]}>
              <BodyImage sex={sex} view={view} overlays={overlays} />
            </Animated.View>
            {markers.map(({ id, point, ...appearance }) => (
              <PinnedMarker
                key={id}
                testID={`marker-${id}`}
                point={point}
                camera={camera}
                appearance={appearance}
              />
            ))}
            {stethoscopeSite && (
              <PinnedMarker
                testID="stethoscope"
                point={stethoscopePoint}
                camera={camera}
                appearance={{ family, shape: 'badge', icon: 'stethoscope', hasHalo: true }}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      <SideMarks view={view} />
      <FloatingControls side="right">
        <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP_FACTOR)} />
        <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP_FACTOR)} />
      </FloatingControls>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: 'hidden' },
  layers: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  body: { position: 'absolute', left: 0, top: 0, ...BODY_SIZE },
});
