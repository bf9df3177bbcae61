import { readPoint, startsSubpath, type StrokePoint } from '../../src/model/geometry';
import { VALUES_PER_POINT, type Point, type Stroke } from '../../src/model/records';
import {
  applyTransform,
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

/** Every segment with the transform applied. The first point of a subpath is a segment of length 0. */
export function listSegments({ geometry, transform }: Pick<Stroke, 'geometry' | 'transform'>) {
  const segments: { start: StrokePoint; end: StrokePoint }[] = [];
  for (let offset = 0; offset < geometry.points.length; offset += VALUES_PER_POINT) {
    const point = readPoint(geometry.points, offset);
    const end = { ...applyTransform(transform, point), widthPt: point.widthPt * transform.scale };
    const start = startsSubpath(geometry.points, offset) ? end : segments.at(-1)!.end;
    segments.push({ start, end });
  }
  return segments;
}

/** The stroke's points with its transform applied. */
export function listPoints(stroke: Stroke): StrokePoint[] {
  return listSegments(stroke).map(({ end }) => end);
}

/** Matches a point within 0.005 pt of `expected` on each axis. */
export function matchPoint({ x, y }: Point) {
  return expect.objectContaining({ x: expect.closeTo(x), y: expect.closeTo(y) });
}
