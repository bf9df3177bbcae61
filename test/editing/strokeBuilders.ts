import { createId } from '../../src/model/createId';
import { appendPoint, createGeometry, readPoint, startsSubpath } from '../../src/model/geometry';
import type { StrokePoint } from '../../src/model/geometry';
import { createLayer } from '../../src/model/disc';
import { UNITS_PER_PT, VALUES_PER_POINT } from '../../src/model/records';
import type { Geometry, Layer, Point, Stroke } from '../../src/model/records';
import { applyTransform } from '../../src/model/transform';
import { buildStroke } from '../storage/discBuilders';

const DEFAULT_WIDTH_PT = 4;

type PointWithOptionalWidth = Point & { widthPt?: number };

/** One subpath through `points`. */
export function buildPolyline(points: readonly PointWithOptionalWidth[]): Geometry {
  const values: number[] = [];
  points.forEach((point, index) =>
    appendPoint(values, { widthPt: DEFAULT_WIDTH_PT, ...point }, index === 0),
  );
  return createGeometry(values);
}

export function buildLine(start: Point, end: Point, overrides?: Partial<Stroke>): Stroke {
  return buildStroke({ geometry: buildPolyline([start, end]), ...overrides });
}

export function buildDot(center: PointWithOptionalWidth, overrides?: Partial<Stroke>): Stroke {
  return buildStroke({ geometry: buildPolyline([center]), ...overrides });
}

export function buildLayer(strokes: readonly Stroke[], overrides?: Partial<Layer>): Layer {
  return { ...createLayer(), strokes, ...overrides };
}

/** The first layer is the active one. */
export function buildDrawing(...layers: Layer[]) {
  return { layers, activeLayerId: layers[0]!.id };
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

/** A geometry of `pointCount` coincident points, for tests of the limits. */
export function buildLargeStroke(pointCount: number): Stroke {
  const points = new Int16Array(pointCount * VALUES_PER_POINT).fill(UNITS_PER_PT);
  points[2] = -UNITS_PER_PT;
  return buildStroke({ geometry: { id: createId(), points } });
}

/** `count` strokes that share the geometry of `stroke`. */
export function repeatStroke(stroke: Stroke, count: number): Stroke[] {
  return Array.from({ length: count }, () => ({ ...stroke, id: createId() }));
}
