import { getEnclosingCircle, slicePoints, type Circle } from '../model/geometry';
import { VALUES_PER_POINT, type Stroke } from '../model/records';
import { getPaintBounds } from './paintBounds';
import { hasSameStyle } from './scene';

/** With more changed strokes than this, comparing them would delay the redraw that they need anyway. */
const MAX_CHANGED_STROKE_COUNT = 500;

/** The bounds of both versions of a stroke without the ends that they share, as after an erasure. */
function getCutBounds(before: Stroke, after: Stroke): Circle[] {
  const [first, second] = [before.geometry.points, after.geometry.points];
  const maxCount = Math.min(first.length, second.length);
  let headCount = 0;
  while (headCount < maxCount && first[headCount] === second[headCount]) headCount += 1;
  let tailCount = 0;
  while (
    headCount + tailCount < maxCount &&
    first[first.length - 1 - tailCount] === second[second.length - 1 - tailCount]
  ) {
    tailCount += 1;
  }
  const startOffset = headCount - (headCount % VALUES_PER_POINT);
  const sharedTailCount = tailCount - (tailCount % VALUES_PER_POINT);
  return [before, after].map((stroke) => {
    const { id, points } = stroke.geometry;
    // The first shared point of the tail ends a changed segment.
    const endOffset = points.length - sharedTailCount + VALUES_PER_POINT;
    const geometry = { id, points: slicePoints(points, startOffset, endOffset) };
    return getPaintBounds({ ...stroke, geometry });
  });
}

/**
 * Returns a circle in layer space outside which both lists paint the same. Returns null if they
 * differ in order, in too many strokes or not at all.
 */
export function findChangedBounds(
  before: readonly Stroke[],
  after: readonly Stroke[],
): Circle | null {
  const afterIds = new Set(after.map(({ id }) => id));
  const beforeIds = new Set(before.map(({ id }) => id));
  const keptStrokes = after.filter(({ id }) => beforeIds.has(id));
  const changes: [before: Stroke, after?: Stroke][] = after
    .filter(({ id }) => !beforeIds.has(id))
    .map((stroke) => [stroke]);
  let keptIndex = 0;
  for (const stroke of before) {
    const successor = afterIds.has(stroke.id) ? keptStrokes[keptIndex++] : undefined;
    if (successor && successor.id !== stroke.id) return null;
    if (successor !== stroke) changes.push([stroke, successor]);
  }
  if (changes.length === 0 || changes.length > MAX_CHANGED_STROKE_COUNT) return null;

  return getEnclosingCircle(
    changes.flatMap(([stroke, successor]) => {
      if (!successor) return getPaintBounds(stroke);
      if (hasSameStyle(stroke, successor)) return getCutBounds(stroke, successor);
      return [getPaintBounds(stroke), getPaintBounds(successor)];
    }),
  );
}
