import { readPoint, startsSubpath, type StrokePoint } from '../../src/model/geometry';
import { VALUES_PER_POINT } from '../../src/model/records';
import {
  getAngleDeg,
  getDistance,
  normalizeSignedAngleDeg,
  ORIGIN,
} from '../../src/model/transform';

export function readSubpaths(values: ArrayLike<number>): StrokePoint[][] {
  const points = Int16Array.from(values);
  const subpaths: StrokePoint[][] = [];
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    if (startsSubpath(points, offset)) subpaths.push([]);
    subpaths.at(-1)!.push(readPoint(points, offset));
  }
  return subpaths;
}

export function readPoints(values: ArrayLike<number>): StrokePoint[] {
  return readSubpaths(values).flat();
}

export function getRadii(points: readonly StrokePoint[]): number[] {
  return points.map((point) => getDistance(ORIGIN, point));
}

/** The signed angle that the points cover around the center, which can exceed 360°. */
export function getSweptAngleDeg(points: readonly StrokePoint[]): number {
  const anglesDeg = points.map((point) => getAngleDeg(ORIGIN, point));
  return anglesDeg
    .slice(1)
    .reduce(
      (sum, angleDeg, index) => sum + normalizeSignedAngleDeg(angleDeg - anglesDeg[index]!),
      0,
    );
}
