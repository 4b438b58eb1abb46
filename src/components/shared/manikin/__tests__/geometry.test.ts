import artworkSites from '@/server/content/sites.json';
import { buildSite } from '@/src/testing/soundFixtures';

import { listFramedSites, listSystemSites } from '../siteGroups';
import {
  findNearestSite,
  frameSites,
  getSitePoint,
  panCamera,
  toArtworkPoint,
  toViewportPoint,
  zoomCamera,
} from '../view/geometry';

const viewport = { width: 360, height: 400 };
// 1.5 radii are 45 artwork pixels.
const upperSite = buildSite('upper', 'Upper', { x: 0.5, y: 0.25, radius: 0.02 });
const lowerSite = buildSite('lower', 'Lower', { x: 0.5, y: 0.28, radius: 0.02 });

describe('findNearestSite', () => {
  test('accepts a point 1.5 radii from the center', () => {
    expect(findNearestSite([upperSite], { x: 795, y: 500 })?.id).toBe('upper');
  });

  test.each([
    { x: 796, y: 500 },
    { x: 750, y: 546 },
  ])('rejects %o, which is beyond 1.5 radii', (point) => {
    expect(findNearestSite([upperSite], point)).toBeUndefined();
  });

  test('prefers the nearer of two sites in range', () => {
    expect(findNearestSite([upperSite, lowerSite], { x: 750, y: 531 })?.id).toBe('lower');
  });

  test.each([0.25, 0.5, 1.4])('covers the same area of the body at scale %d', (scale) => {
    const camera = { x: -120, y: -80, scale };
    const findAt = (x: number) =>
      findNearestSite(
        [upperSite],
        toArtworkPoint({ x: x * scale - 120, y: 500 * scale - 80 }, camera),
      )?.id;
    expect([findAt(794), findAt(796)]).toEqual(['upper', undefined]);
  });
});

describe('camera', () => {
  const camera = { x: -200, y: -100, scale: 0.5 };

  test('zooms around the focus', () => {
    expect(zoomCamera(camera, 2, { x: 100, y: 50 }, viewport)).toEqual({
      x: -500,
      y: -250,
      scale: 1,
    });
  });

  test('stops zooming in at the maximum scale', () => {
    expect(zoomCamera(camera, 100, { x: 0, y: 0 }, viewport).scale).toBe(1.4);
  });

  test('stops zooming out at the whole body, centered', () => {
    expect(zoomCamera(camera, 0.01, { x: 0, y: 0 }, viewport)).toEqual({ x: 30, y: 0, scale: 0.2 });
  });

  test('stops panning at the edges of the artwork', () => {
    expect(panCamera(camera, { x: 5000, y: -5000 }, viewport)).toEqual({
      x: 0,
      y: -600,
      scale: 0.5,
    });
  });
});

describe.each(['male', 'female'] as const)('the %s manikin', (sex) => {
  const allSites = artworkSites.map(({ key, ...site }) =>
    buildSite(key, site.name, site as object),
  );

  test.each(['cardiac', 'pulmonary', 'bowel', 'bruit'] as const)(
    'shows and resolves every %s site in its opening frame',
    (category) => {
      const sites = listSystemSites(allSites, sex, category);
      const unreachableSites = sites.filter((site) => {
        const viewSites = sites.filter(({ view }) => view === site.view);
        const camera = frameSites(listFramedSites(viewSites, category, site), viewport);
        const { x, y } = toViewportPoint(getSitePoint(site), camera);
        const isVisible = x > 22 && x < viewport.width - 22 && y > 22 && y < viewport.height - 22;
        return !isVisible || findNearestSite(viewSites, toArtworkPoint({ x, y }, camera)) !== site;
      });

      expect(sites.length).toBeGreaterThanOrEqual(4);
      expect(unreachableSites).toEqual([]);
    },
  );
});
