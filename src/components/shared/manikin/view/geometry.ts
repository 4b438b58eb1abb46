import type { AuscultationSite } from '@/src/data/api';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Maps the artwork to the viewport: a point is drawn at `point * scale + (x, y)`. */
export type Camera = { x: number; y: number; scale: number };

/** The artwork's size in pixels, which are the unit of an artwork point. */
export const ARTWORK_WIDTH = 1500;
export const ARTWORK_HEIGHT = 2000;

const HIT_DISTANCE_RADII = 1.5;
/** Scales are in viewport points per artwork pixel. */
const MAX_SCALE = 1.4;
/** Keeps the landmarks around a small group of sites in view. */
const MIN_FRAME_SIZE_PX = 640;
/** Viewport points between the outermost site and the edge. The bottom leaves room for a note. */
const FRAME_PADDING = { top: 26, bottom: 44, side: 44 };

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getSitePoint(site: AuscultationSite): Point {
  'worklet';
  return { x: site.x * ARTWORK_WIDTH, y: site.y * ARTWORK_HEIGHT };
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function toViewportPoint(point: Point, camera: Camera): Point {
  'worklet';
  return { x: point.x * camera.scale + camera.x, y: point.y * camera.scale + camera.y };
}

export function toArtworkPoint(point: Point, camera: Camera): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** Returns the nearest of the sites whose center is within 1.5 radii of the artwork point. */
export function findNearestSite(
  sites: AuscultationSite[],
  point: Point,
): AuscultationSite | undefined {
  'worklet';
  let nearestSite: AuscultationSite | undefined;
  let nearestDistance = Infinity;
  for (const site of sites) {
    const distance = getDistance(point, getSitePoint(site));
    if (
      distance <= site.radius * ARTWORK_WIDTH * HIT_DISTANCE_RADII &&
      distance < nearestDistance
    ) {
      nearestSite = site;
      nearestDistance = distance;
    }
  }
  return nearestSite;
}

/** Limits `scale` to the range from the whole body to `MAX_SCALE`. */
function clampScale(scale: number, viewport: Size): number {
  'worklet';
  const minScale = Math.min(viewport.width / ARTWORK_WIDTH, viewport.height / ARTWORK_HEIGHT);
  return clampNumber(scale, minScale, MAX_SCALE);
}

/** Centers content that is shorter than the viewport, and otherwise keeps the viewport covered. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const slack = viewportLength - contentLength;
  return slack > 0 ? slack / 2 : clampNumber(offset, slack, 0);
}

export function panCamera({ x, y, scale }: Camera, change: Point, viewport: Size): Camera {
  'worklet';
  return {
    x: clampOffset(x + change.x, ARTWORK_WIDTH * scale, viewport.width),
    y: clampOffset(y + change.y, ARTWORK_HEIGHT * scale, viewport.height),
    scale,
  };
}

/** Returns the camera that draws the artwork point `point` at the viewport point `target`. */
function alignCamera(point: Point, target: Point, scale: number, viewport: Size): Camera {
  'worklet';
  return panCamera({ x: -point.x * scale, y: -point.y * scale, scale }, target, viewport);
}

/** Multiplies the scale by `factor` around the viewport point `focus`. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, viewport: Size): Camera {
  'worklet';
  const scale = clampScale(camera.scale * factor, viewport);
  return alignCamera(toArtworkPoint(focus, camera), focus, scale, viewport);
}

export function getCenter(viewport: Size): Point {
  'worklet';
  return { x: viewport.width / 2, y: viewport.height / 2 };
}

/** Returns the camera that fits `sites` around the body's midline, or the whole body if there are none. */
export function frameSites(sites: AuscultationSite[], viewport: Size): Camera {
  const points = sites.map(getSitePoint);
  const yValues = points.length > 0 ? points.map(({ y }) => y) : [0, ARTWORK_HEIGHT];
  const top = Math.min(...yValues);
  const bottom = Math.max(...yValues);
  const midline = ARTWORK_WIDTH / 2;
  const width = Math.max(MIN_FRAME_SIZE_PX, ...points.map(({ x }) => 2 * Math.abs(x - midline)));
  const height = Math.max(MIN_FRAME_SIZE_PX, bottom - top);
  const frameHeight = viewport.height - FRAME_PADDING.top - FRAME_PADDING.bottom;
  const scale = Math.min((viewport.width - 2 * FRAME_PADDING.side) / width, frameHeight / height);
  const center = { x: midline, y: (top + bottom) / 2 };
  const target = { x: viewport.width / 2, y: FRAME_PADDING.top + frameHeight / 2 };
  return alignCamera(center, target, clampScale(scale, viewport), viewport);
}
