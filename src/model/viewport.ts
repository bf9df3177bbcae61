import { DISC_RADIUS_PT, type Point } from './records';
import { getDistance, ORIGIN } from './transform';

/** The part of view space that fills the paint area. The rim frames it like a lens. */
export interface Viewport {
  readonly zoom: number;
  readonly center: Point;
}

export const FULL_VIEWPORT: Viewport = { zoom: 1, center: ORIGIN };

/** The paint radius as a fraction of the rim's outer radius. */
export const PAINT_RADIUS_FRACTION = 0.92;

export function clampToCircle(point: Point, radius: number): Point {
  const distance = getDistance(ORIGIN, point);
  if (distance <= radius) return point;
  return { x: (point.x * radius) / distance, y: (point.y * radius) / distance };
}

/** Keeps the center on the disc, and at the disc's center when `zoom` is 1. */
export function clampViewport({ zoom, center }: Viewport): Viewport {
  return { zoom, center: clampToCircle(center, DISC_RADIUS_PT * (1 - 1 / zoom ** 2)) };
}

/** Screen pt per pt of view space. */
export function getViewScale(viewport: Viewport, paintRadius: number): number {
  return (paintRadius * viewport.zoom) / DISC_RADIUS_PT;
}

/** `position` is in screen pt from the center of the canvas. */
export function convertToViewPoint(
  position: Point,
  viewport: Viewport,
  paintRadius: number,
): Point {
  const scale = getViewScale(viewport, paintRadius);
  return { x: position.x / scale + viewport.center.x, y: position.y / scale + viewport.center.y };
}
