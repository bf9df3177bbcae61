import { getPassWidthPt, type BrushPass } from './brushPasses';
import { readPoint, startsSubpath, type Circle } from './geometry';
import { UNITS_PER_PT, VALUES_PER_POINT, type Point } from './records';

/** At most this many points of a stroke in progress are traced in a frame; the rest are pixels. */
export const MAX_TAIL_POINT_COUNT = 48;

/** Receives a path in pt. Skia's path builder and the SVG and PDF writers implement it. */
export interface PathSink {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
  /** Adds a closed circle, clockwise with y downward. */
  addCircle(x: number, y: number, radius: number): unknown;
  close(): unknown;
}

/**
 * Returns the width that all points share, or null if it varies. Stroke the centerline of a
 * uniform geometry with round caps and joins; fill the envelope of any other.
 */
export function getUniformWidthPt(points: Int16Array): number | null {
  const width = Math.abs(points[2]!);
  for (let offset = 2; offset < points.length; offset += VALUES_PER_POINT) {
    if (points[offset] !== width && points[offset] !== -width) return null;
  }
  return width / UNITS_PER_PT;
}

export function traceCenterline(points: Int16Array, sink: PathSink): void {
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    const x = points[offset]! / UNITS_PER_PT;
    const y = points[offset + 1]! / UNITS_PER_PT;
    if (points[offset + 2]! > 0) {
      sink.lineTo(x, y);
      continue;
    }
    sink.moveTo(x, y);
    // A subpath of one point needs a segment of length 0 for its round caps to form a dot.
    const nextWidth = points[offset + VALUES_PER_POINT + 2];
    if (nextWidth === undefined || nextWidth < 0) sink.lineTo(x, y);
  }
}

/** Below this angle between two segments, a straight edge is within 0.5% of the round join. */
const MIN_SMOOTH_JOIN_COS = Math.cos((11 * Math.PI) / 180);

/** The two outer tangents of a pair of circles, as unit normals. */
interface Tangents {
  readonly leftNormal: Point;
  readonly rightNormal: Point;
}

function getTangents(start: Circle, end: Circle): Tangents | null {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  // No tangents exist if one circle contains the other.
  if (length <= Math.abs(start.radius - end.radius)) return null;
  const unitX = (end.x - start.x) / length;
  const unitY = (end.y - start.y) / length;
  const sin = (start.radius - end.radius) / length;
  const cos = Math.sqrt(1 - sin * sin);
  return {
    leftNormal: { x: unitX * sin + unitY * cos, y: unitY * sin - unitX * cos },
    rightNormal: { x: unitX * sin - unitY * cos, y: unitY * sin + unitX * cos },
  };
}

function offsetPoint({ x, y, radius }: Circle, normal: Point): Point {
  return { x: x + normal.x * radius, y: y + normal.y * radius };
}

/** True if an edge can go on from `start` to `end` without a round join and without folding back. */
function isSmoothEdge(start: Circle, end: Circle, startNormal: Point, endNormal: Point): boolean {
  const from = offsetPoint(start, startNormal);
  const to = offsetPoint(end, endNormal);
  const advance = (to.x - from.x) * (end.x - start.x) + (to.y - from.y) * (end.y - start.y);
  const joinCos = startNormal.x * endNormal.x + startNormal.y * endNormal.y;
  return advance > 0 && joinCos > MIN_SMOOTH_JOIN_COS;
}

/**
 * Traces one strip for each smooth run of points and a circle at each end of a run. All contours
 * run clockwise, so a nonzero fill is their union. One contour per segment would be simpler, but
 * Skia's CPU antialiasing leaves hairline cracks where many contours overlap.
 */
export function traceEnvelope(points: Int16Array, pass: BrushPass, sink: PathSink): void {
  let leftEdge: Point[] = [];
  let rightEdge: Point[] = [];
  let previous: Circle | null = null;
  let previousTangents: Tangents | null = null;

  function finishRun(): void {
    if (previous) sink.addCircle(previous.x, previous.y, previous.radius);
    if (leftEdge.length === 0) return;
    [...leftEdge, ...rightEdge.reverse()].forEach(({ x, y }, index) =>
      index === 0 ? sink.moveTo(x, y) : sink.lineTo(x, y),
    );
    sink.close();
    leftEdge = [];
    rightEdge = [];
  }

  function extendRun(circle: Circle, { leftNormal, rightNormal }: Tangents): void {
    leftEdge.push(offsetPoint(circle, leftNormal));
    rightEdge.push(offsetPoint(circle, rightNormal));
  }

  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    const { x, y, widthPt } = readPoint(points, offset);
    const circle = { x, y, radius: getPassWidthPt(pass, widthPt) / 2 };
    const tangents: Tangents | null =
      previous && !startsSubpath(points, offset) ? getTangents(previous, circle) : null;
    const isSmooth =
      previous &&
      tangents &&
      previousTangents &&
      isSmoothEdge(previous, circle, previousTangents.leftNormal, tangents.leftNormal) &&
      isSmoothEdge(previous, circle, previousTangents.rightNormal, tangents.rightNormal);
    if (!isSmooth) finishRun();
    if (previous && tangents) {
      if (!isSmooth) extendRun(previous, tangents);
      extendRun(circle, tangents);
    }
    previous = circle;
    previousTangents = tangents;
  }
  finishRun();
}
