import { createId } from './createId';
import { UNITS_PER_PT, VALUES_PER_POINT, type Geometry, type Point, type Stroke } from './records';
import { applyTransform } from './transform';

export interface Circle extends Point {
  readonly radius: number;
}

export interface StrokePoint extends Point {
  readonly widthPt: number;
}

export function createGeometry(values: ArrayLike<number>): Geometry {
  return { id: createId(), points: new Int16Array(values) };
}

export function getPointCount(geometry: Geometry): number {
  return geometry.points.length / VALUES_PER_POINT;
}

/** Quantizes one point and appends it to `values` in the layout of `Geometry.points`. */
export function appendPoint(values: number[], point: StrokePoint, startsSubpath: boolean): void {
  const width = Math.max(1, Math.round(point.widthPt * UNITS_PER_PT));
  values.push(
    Math.round(point.x * UNITS_PER_PT),
    Math.round(point.y * UNITS_PER_PT),
    startsSubpath ? -width : width,
  );
}

/** `offset` is the index of the point's x value. */
export function readPoint(points: Int16Array, offset: number): StrokePoint {
  return {
    x: points[offset]! / UNITS_PER_PT,
    y: points[offset + 1]! / UNITS_PER_PT,
    widthPt: Math.abs(points[offset + 2]!) / UNITS_PER_PT,
  };
}

export function startsSubpath(points: Int16Array, offset: number): boolean {
  return points[offset + 2]! < 0;
}

/**
 * Returns a part of a point list as `Geometry.points`. It starts at the point before `startOffset`,
 * so that consecutive parts join.
 */
export function slicePoints(
  values: readonly number[] | Int16Array,
  startOffset: number,
  endOffset?: number,
): Int16Array {
  const points = new Int16Array(
    values.slice(Math.max(0, startOffset - VALUES_PER_POINT), endOffset),
  );
  points[2] = -Math.abs(points[2]!);
  return points;
}

export function interpolatePoints(
  start: StrokePoint,
  end: StrokePoint,
  fraction: number,
): StrokePoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    widthPt: start.widthPt + (end.widthPt - start.widthPt) * fraction,
  };
}

/** The distance from `point` to the painted edge of a segment; negative inside the paint. */
export function getDistanceToPaint(point: Point, start: StrokePoint, end: StrokePoint): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  // The projection is NaN for a segment of length 0.
  const fraction = projection > 0 ? Math.min(1, projection) : 0;
  const offsetX = start.x + dx * fraction - point.x;
  const offsetY = start.y + dy * fraction - point.y;
  const widthPt = start.widthPt + (end.widthPt - start.widthPt) * fraction;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY) - widthPt / 2;
}

interface GeometryBounds extends Circle {
  readonly maxWidthPt: number;
}

const geometryBoundsCache = new WeakMap<Geometry, GeometryBounds>();
const strokeBoundsCache = new WeakMap<Stroke, Circle>();

/** A circle around the geometry's paint, centered on its bounding box. */
export function getGeometryBounds(geometry: Geometry): GeometryBounds {
  const cachedBounds = geometryBoundsCache.get(geometry);
  if (cachedBounds) return cachedBounds;

  const { points } = geometry;
  let [minX, minY, maxX, maxY, maxWidth] = [Infinity, Infinity, -Infinity, -Infinity, 0];
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    const x = points[offset]!;
    const y = points[offset + 1]!;
    const width = Math.abs(points[offset + 2]!);
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (width > maxWidth) maxWidth = width;
  }
  const bounds = {
    x: (minX + maxX) / 2 / UNITS_PER_PT,
    y: (minY + maxY) / 2 / UNITS_PER_PT,
    radius: (Math.hypot(maxX - minX, maxY - minY) + maxWidth) / 2 / UNITS_PER_PT,
    maxWidthPt: maxWidth / UNITS_PER_PT,
  };
  geometryBoundsCache.set(geometry, bounds);
  return bounds;
}

/** A circle around the stroke's paint, in layer space. */
export function getStrokeBounds(stroke: Stroke): Circle {
  const cachedBounds = strokeBoundsCache.get(stroke);
  if (cachedBounds) return cachedBounds;

  const geometryBounds = getGeometryBounds(stroke.geometry);
  const { x, y } = applyTransform(stroke.transform, geometryBounds);
  const bounds = { x, y, radius: geometryBounds.radius * stroke.transform.scale };
  strokeBoundsCache.set(stroke, bounds);
  return bounds;
}

export function getGroupBounds(strokes: readonly Stroke[]): Circle {
  return getEnclosingCircle(strokes.map(getStrokeBounds));
}

/** A circle around `circles`, centered on the mean of their centers. */
export function getEnclosingCircle(circles: readonly Circle[]): Circle {
  const x = circles.reduce((sum, circle) => sum + circle.x, 0) / circles.length;
  const y = circles.reduce((sum, circle) => sum + circle.y, 0) / circles.length;
  const radius = circles.reduce(
    (max, circle) => Math.max(max, Math.hypot(circle.x - x, circle.y - y) + circle.radius),
    0,
  );
  return { x, y, radius };
}
