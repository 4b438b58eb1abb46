import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  frameSites,
  getSitePoint,
  type Point,
  toViewportPoint,
} from '@/src/components/shared/manikin/view/geometry';
import type { AuscultationSite } from '@/src/data/api';

import { maleSites } from './manikinFixtures';

const VIEWPORT = { width: 360, height: 400 };

export async function layOutManikin(): Promise<void> {
  fireEvent(await screen.findByTestId('manikin'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Returns where `site` is drawn while the camera fits `framedSites`. */
export function getFramedSitePoint(site: AuscultationSite, framedSites: AuscultationSite[]): Point {
  return toViewportPoint(getSitePoint(site), frameSites(framedSites, VIEWPORT));
}

/** Returns where a heart site is drawn in the opening frame. */
export function getHeartSitePoint(siteId: string): Point {
  const heartSites = maleSites.filter((site) => site.categories.includes('cardiac'));
  const [site] = heartSites.filter(({ id }) => id === siteId);
  return getFramedSitePoint(site, heartSites);
}

async function fireManikinGesture(testId: string, points: Point[]): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), points);
    await jest.advanceTimersByTimeAsync(500);
  });
}

export function tapManikin(point: Point): Promise<void> {
  return fireManikinGesture('manikin-tap', [point, point]);
}

export function dragOnManikin(start: Point, end: Point): Promise<void> {
  return fireManikinGesture('manikin-pan', [start, start, end, end]);
}
