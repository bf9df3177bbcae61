import { getDistanceToPaint, getStrokeBounds, readPoint, startsSubpath } from './geometry';
import { VALUES_PER_POINT, type Layer, type Point, type Stroke, type Transform } from './records';
import { getSymmetryTransforms } from './symmetry';
import { applyTransform, getDistance, invertTransform, ORIGIN } from './transform';

export interface StrokeHit {
  readonly stroke: Stroke;
  /** The symmetric copy that was hit. */
  readonly symmetryTransform: Transform;
}

/** `layerPoint` and the result are in layer space. */
export function getDistanceToStroke(stroke: Stroke, layerPoint: Point): number {
  const { points } = stroke.geometry;
  const point = applyTransform(invertTransform(stroke.transform), layerPoint);
  let minDistance = Infinity;
  let previous = readPoint(points, 0);
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    const current = readPoint(points, offset);
    const start = startsSubpath(points, offset) ? current : previous;
    minDistance = Math.min(minDistance, getDistanceToPaint(point, start, current));
    previous = current;
  }
  return minDistance * stroke.transform.scale;
}

/**
 * Returns the topmost stroke whose paint is under `discPoint`, or else the nearest one within
 * `tolerancePt`. Symmetric copies count.
 */
export function findStrokeAt(
  layer: Layer,
  discPoint: Point,
  tolerancePt: number,
): StrokeHit | null {
  if (!layer.isVisible) return null;
  const copies = getSymmetryTransforms(layer).map((symmetryTransform) => ({
    symmetryTransform,
    layerPoint: applyTransform(invertTransform(symmetryTransform), discPoint),
  }));
  const radiusPt = getDistance(ORIGIN, discPoint);
  let nearestHit: StrokeHit | null = null;
  let nearestDistance = tolerancePt;

  for (let index = layer.strokes.length - 1; index >= 0; index -= 1) {
    const stroke = layer.strokes[index]!;
    const bounds = getStrokeBounds(stroke);
    const reachPt = bounds.radius + nearestDistance;
    // Symmetry preserves the distance from the center, so one comparison rules out every copy.
    if (Math.abs(getDistance(ORIGIN, bounds) - radiusPt) > reachPt) continue;
    for (const { symmetryTransform, layerPoint } of copies) {
      if (getDistance(bounds, layerPoint) > reachPt) continue;
      const distance = getDistanceToStroke(stroke, layerPoint);
      if (distance <= 0) return { stroke, symmetryTransform };
      if (distance < nearestDistance) {
        nearestHit = { stroke, symmetryTransform };
        nearestDistance = distance;
      }
    }
  }
  return nearestHit;
}
