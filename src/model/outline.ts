import { getPassWidthPt } from './brushPasses';
import type { BrushPass } from './brushPasses';
import { UNITS_PER_PT, VALUES_PER_POINT } from './records';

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

/**
 * Traces one circle per point and the quadrilateral tangent to each pair of circles. All contours
 * run clockwise, so a nonzero fill is their exact union and has no holes.
 */
export function traceEnvelope(points: Int16Array, pass: BrushPass, sink: PathSink): void {
  let [previousX, previousY, previousRadius] = [0, 0, 0];
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    const x = points[offset]! / UNITS_PER_PT;
    const y = points[offset + 1]! / UNITS_PER_PT;
    const width = points[offset + 2]!;
    const radius = getPassWidthPt(pass, Math.abs(width) / UNITS_PER_PT) / 2;
    sink.addCircle(x, y, radius);

    const length = Math.hypot(x - previousX, y - previousY);
    // No tangents exist if one circle contains the other.
    if (width > 0 && length > Math.abs(previousRadius - radius)) {
      const unitX = (x - previousX) / length;
      const unitY = (y - previousY) / length;
      const sin = (previousRadius - radius) / length;
      const cos = Math.sqrt(1 - sin * sin);
      const leftX = unitX * sin + unitY * cos;
      const leftY = unitY * sin - unitX * cos;
      const rightX = unitX * sin - unitY * cos;
      const rightY = unitY * sin + unitX * cos;
      sink.moveTo(previousX + leftX * previousRadius, previousY + leftY * previousRadius);
      sink.lineTo(x + leftX * radius, y + leftY * radius);
      sink.lineTo(x + rightX * radius, y + rightY * radius);
      sink.lineTo(previousX + rightX * previousRadius, previousY + rightY * previousRadius);
      sink.close();
    }
    previousX = x;
    previousY = y;
    previousRadius = radius;
  }
}
