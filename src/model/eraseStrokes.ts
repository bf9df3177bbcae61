import { EraserArea, getSegmentBounds } from './EraserArea';
import type { Segment } from './EraserArea';
import {
  appendPoint,
  createGeometry,
  getDistanceToPaint,
  getStrokeBounds,
  interpolatePoints,
  readPoint,
  startsSubpath,
} from './geometry';
import type { StrokePoint } from './geometry';
import { updateLayer } from './layerEdits';
import type { Drawing } from './layerEdits';
import { VALUES_PER_POINT } from './records';
import type { Geometry, Stroke } from './records';
import { getDistance, getMatrix } from './transform';

const CUT_PRECISION_PT = 0.4;

/** Fractions of a segment's length. */
type Interval = [start: number, end: number];
const WHOLE_SEGMENT: readonly Interval[] = [[0, 1]];

/** Returns the parts of `segment` whose round ends stay clear of the eraser. */
function findKeptIntervals(segment: Segment, area: EraserArea): readonly Interval[] {
  const eraserSegments = area.findSegments(getSegmentBounds(segment));
  if (eraserSegments.length === 0) return WHOLE_SEGMENT;

  const stepCount = Math.ceil(getDistance(segment.start, segment.end) / CUT_PRECISION_PT) || 1;
  const intervals: Interval[] = [];
  let openInterval: Interval | null = null;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const point = interpolatePoints(segment.start, segment.end, fraction);
    const isErased = eraserSegments.some(
      ({ start, end }) => getDistanceToPaint(point, start, end) < point.widthPt / 2,
    );
    if (isErased) openInterval = null;
    else if (openInterval) openInterval[1] = fraction;
    else intervals.push((openInterval = [fraction, fraction]));
  }
  return intervals[0]?.[0] === 0 && intervals[0][1] === 1 ? WHOLE_SEGMENT : intervals;
}

/** Returns `stroke` itself if the eraser misses it, and null if nothing of it remains. */
function cutStroke(stroke: Stroke, area: EraserArea): Stroke | null {
  if (!area.overlapsRing(getStrokeBounds(stroke))) return stroke;

  const { points } = stroke.geometry;
  const [a, b, c, d, e, f] = getMatrix(stroke.transform);
  const convertToLayerSpace = ({ x, y, widthPt }: StrokePoint): StrokePoint => ({
    x: a * x + c * y + e,
    y: b * x + d * y + f,
    widthPt: widthPt * stroke.transform.scale,
  });
  const values: number[] = [];
  let isCut = false;
  let previous = readPoint(points, 0);

  for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
    const end = readPoint(points, offset);
    const isFirstPoint = startsSubpath(points, offset);
    const start = isFirstPoint ? end : previous;
    previous = end;
    const segment = { start: convertToLayerSpace(start), end: convertToLayerSpace(end) };
    const intervals = findKeptIntervals(segment, area);
    if (intervals === WHOLE_SEGMENT) {
      appendPoint(values, end, isFirstPoint);
      continue;
    }
    isCut = true;
    for (const [startFraction, endFraction] of intervals) {
      // An interval from 0 continues the subpath, whose last point is already in `values`.
      if (startFraction > 0)
        appendPoint(values, interpolatePoints(start, end, startFraction), true);
      if (endFraction > startFraction) {
        appendPoint(values, interpolatePoints(start, end, endFraction), false);
      }
    }
  }
  if (!isCut) return stroke;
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
