import { EraserArea, type Segment } from './EraserArea';
import {
  appendPoint,
  createGeometry,
  getDistanceToPaint,
  getStrokeBounds,
  interpolatePoints,
  readPoint,
  startsSubpath,
  type StrokePoint,
} from './geometry';
import { updateLayer, type Drawing } from './layerEdits';
import { UNITS_PER_PT, VALUES_PER_POINT, type Geometry, type Stroke } from './records';
import { getDistance, getMatrix } from './transform';

const CUT_PRECISION_PT = 0.4;

/** Fractions of a segment's length. */
type Interval = [start: number, end: number];

/** A segment that the eraser has touched, identified by the offset of its end point. */
interface Cut {
  readonly offset: number;
  readonly keptIntervals: readonly Interval[];
}

/** The gap between the paint around `point` and the eraser; negative if they overlap. */
function getClearancePt(point: StrokePoint, eraserSegments: readonly Segment[]): number {
  let minDistancePt = Infinity;
  for (let index = 0; index < eraserSegments.length; index += 1) {
    const { start, end } = eraserSegments[index]!;
    const distancePt = getDistanceToPaint(point, start, end);
    if (distancePt < minDistancePt) minDistancePt = distancePt;
  }
  return minDistancePt - point.widthPt / 2;
}

/** Returns the parts of a segment whose round ends stay clear of the eraser. */
function findKeptIntervals(
  { start, end }: Segment,
  eraserSegments: readonly Segment[],
): Interval[] {
  const lengthPt = getDistance(start, end);
  const stepCount = Math.ceil(lengthPt / CUT_PRECISION_PT) || 1;
  const maxChangePerStepPt = (lengthPt + Math.abs(end.widthPt - start.widthPt) / 2) / stepCount;
  const intervals: Interval[] = [];
  let openInterval: Interval | null = null;
  let step = 0;
  while (step <= stepCount) {
    const clearancePt = getClearancePt(
      interpolatePoints(start, end, step / stepCount),
      eraserSegments,
    );
    // The clearance cannot change its sign within this many steps.
    const skippedCount = Math.floor(Math.abs(clearancePt) / maxChangePerStepPt) || 0;
    const endFraction = Math.min(1, (step + skippedCount) / stepCount);
    if (clearancePt < 0) openInterval = null;
    else if (openInterval) openInterval[1] = endFraction;
    else intervals.push((openInterval = [step / stepCount, endFraction]));
    step += skippedCount + 1;
  }
  return intervals;
}

/** This visits every point of a layer, so it builds a segment only near the eraser. */
function findCuts({ geometry: { points }, transform }: Stroke, area: EraserArea): Cut[] {
  const [a, b, c, d, e, f] = getMatrix(transform);
  const cuts: Cut[] = [];
  let [x, y, widthPt] = [0, 0, 0];
  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    let startX = x;
    let startY = y;
    let startWidthPt = widthPt;
    x = (a * points[offset]! + c * points[offset + 1]!) / UNITS_PER_PT + e;
    y = (b * points[offset]! + d * points[offset + 1]!) / UNITS_PER_PT + f;
    widthPt = (points[offset + 2]! * transform.scale) / UNITS_PER_PT;
    // The first point of a subpath is a segment of length 0.
    if (widthPt < 0) {
      widthPt = -widthPt;
      startX = x;
      startY = y;
      startWidthPt = widthPt;
    }
    const dx = x - startX;
    const dy = y - startY;
    const diameterPt =
      Math.sqrt(dx * dx + dy * dy) + (widthPt > startWidthPt ? widthPt : startWidthPt);
    const eraserSegments = area.findSegments({
      x: x - dx / 2,
      y: y - dy / 2,
      radius: diameterPt / 2,
    });
    if (!eraserSegments) continue;

    const segment = {
      start: { x: startX, y: startY, widthPt: startWidthPt },
      end: { x, y, widthPt },
    };
    const keptIntervals = findKeptIntervals(segment, eraserSegments);
    const isWhole = keptIntervals[0]?.[0] === 0 && keptIntervals[0][1] === 1;
    if (!isWhole) cuts.push({ offset, keptIntervals });
  }
  return cuts;
}

function applyCuts(points: Int16Array, cuts: readonly Cut[]): number[] {
  const values: number[] = [];
  let nextOffset = 0;
  const copyValuesUntil = (endOffset: number): void => {
    for (; nextOffset < endOffset; nextOffset += 1) values.push(points[nextOffset]!);
  };
  for (const { offset, keptIntervals } of cuts) {
    copyValuesUntil(offset);
    nextOffset += VALUES_PER_POINT;
    for (const [startFraction, endFraction] of keptIntervals) {
      const end = readPoint(points, offset);
      const start = startsSubpath(points, offset)
        ? end
        : readPoint(points, offset - VALUES_PER_POINT);
      // An interval from 0 continues the subpath, whose last point is already in `values`.
      if (startFraction > 0)
        appendPoint(values, interpolatePoints(start, end, startFraction), true);
      if (endFraction > startFraction) {
        appendPoint(values, interpolatePoints(start, end, endFraction), false);
      }
    }
  }
  copyValuesUntil(points.length);
  return values;
}

/** Returns `stroke` itself if the eraser misses it, and null if nothing of it remains. */
function cutStroke(stroke: Stroke, area: EraserArea): Stroke | null {
  if (!area.overlapsRing(getStrokeBounds(stroke))) return stroke;
  const cuts = findCuts(stroke, area);
  if (cuts.length === 0) return stroke;
  const values = applyCuts(stroke.geometry.points, cuts);
  return values.length > 0 ? { ...stroke, geometry: createGeometry(values) } : null;
}

/** Cuts the layer's strokes along `eraser`, which is in layer space. They remain vectors. */
export function eraseStrokes(drawing: Drawing, layerId: string, eraser: Geometry): Drawing {
  return updateLayer(drawing, layerId, (layer) => {
    const area = new EraserArea(eraser, layer);
    const results = layer.strokes.map((stroke) => cutStroke(stroke, area));
    if (results.every((result, index) => result === layer.strokes[index])) return {};
    return { isVisible: true, strokes: results.filter((result) => result !== null) };
  });
}
