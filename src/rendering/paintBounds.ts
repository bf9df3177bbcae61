import { getBrushPasses, getPassWidthPt } from '../model/brushPasses';
import { getGeometryBounds, getStrokeBounds, type Circle } from '../model/geometry';
import type { Stroke, Transform } from '../model/records';
import { applyTransform } from '../model/transform';

const paintBoundsCache = new WeakMap<Stroke, Circle>();

/** A circle around every pass of the stroke, a Glow halo included, in layer space. */
export function getPaintBounds(stroke: Stroke): Circle {
  const cachedBounds = paintBoundsCache.get(stroke);
  if (cachedBounds) return cachedBounds;

  const { x, y, radius } = getStrokeBounds(stroke);
  const { maxWidthPt } = getGeometryBounds(stroke.geometry);
  // The first pass is the widest.
  const haloPt = (getPassWidthPt(getBrushPasses(stroke)[0]!, maxWidthPt) - maxWidthPt) / 2;
  const bounds = { x, y, radius: radius + haloPt * stroke.transform.scale };
  paintBoundsCache.set(stroke, bounds);
  return bounds;
}

export function areCirclesOverlapping(first: Circle, second: Circle): boolean {
  const dx = first.x - second.x;
  const dy = first.y - second.y;
  const reach = first.radius + second.radius;
  return dx * dx + dy * dy < reach * reach;
}

/** False if the copy is outside the square that a raster of `region` shows. */
export function isCopyInRegion(
  stroke: Stroke,
  symmetryTransform: Transform,
  region: Circle,
): boolean {
  const bounds = getPaintBounds(stroke);
  const center = applyTransform(symmetryTransform, bounds);
  return areCirclesOverlapping(
    { ...center, radius: bounds.radius },
    { ...region, radius: region.radius * Math.SQRT2 },
  );
}
