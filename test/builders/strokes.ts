import { createId } from '../../src/model/createId';
import { appendPoint, createGeometry } from '../../src/model/geometry';
import {
  UNITS_PER_PT,
  VALUES_PER_POINT,
  type Geometry,
  type Point,
  type Stroke,
} from '../../src/model/records';
import { IDENTITY } from '../../src/model/transform';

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

export function buildGeometry(pointCount = 3): Geometry {
  const points = new Int16Array(pointCount * 3);
  for (let index = 0; index < pointCount; index += 1) {
    points.set([(index * 37) % 4000, (index * 91) % 4000, index === 0 ? -160 : 160], index * 3);
  }
  return { id: createId(), points };
}

export function buildStroke(overrides: Partial<Stroke> = {}): Stroke {
  return {
    id: createId(),
    geometry: buildGeometry(),
    transform: IDENTITY,
    brush: 'ink',
    colorIndex: 2,
    groupId: null,
    ...overrides,
  };
}

export function buildStrokes(strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, () => buildStroke());
}

/** A short zigzag anywhere on the disc. One in ten is Glow, and one in ten varies in width. */
export function buildRandomStroke(getRandom: () => number, pointCount = 4): Stroke {
  const [x, y, choice] = [240 * getRandom() - 120, 240 * getRandom() - 120, getRandom()];
  const points = Array.from({ length: pointCount }, () => ({
    x: x + 16 * getRandom(),
    y: y + 16 * getRandom(),
    widthPt: choice < 0.1 ? 2 + 6 * getRandom() : 4,
  }));
  const colorIndex = Math.floor(10 * getRandom());
  return buildStroke({
    geometry: buildPolyline(points),
    brush: choice > 0.9 ? 'glow' : 'ink',
    colorIndex,
  });
}

export function buildRandomStrokes(getRandom: () => number, strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, () => buildRandomStroke(getRandom));
}
