import type { Stroke } from '../model/records';
import { countCommonPrefix } from '../model/strokeLists';

export interface PositionedStroke {
  readonly stroke: Stroke;
  /** Sorts the strokes of a layer into draw order. */
  readonly position: number;
}

export interface StrokeListDiff {
  /** The range of the previous list that `nextRange` replaces. */
  readonly previousRange: readonly Stroke[];
  readonly nextRange: readonly Stroke[];
  /** The strokes of `nextRange` whose rows must be written. */
  readonly changedStrokes: readonly PositionedStroke[];
}

/**
 * Returns ascending positions between the exclusive bounds, keeping each of `storedPositions`
 * that is still in order, or null if floating-point precision leaves no room.
 */
function assignPositions(
  storedPositions: readonly (number | undefined)[],
  lowerBound: number,
  upperBound: number,
): number[] | null {
  const positions: number[] = [];
  let lastPosition = lowerBound;

  function fillGap(endIndex: number, endPosition: number): void {
    const gapCount = endIndex - positions.length + 1;
    let startPosition = lastPosition;
    if (startPosition === -Infinity) {
      startPosition = endPosition === Infinity ? 0 : endPosition - gapCount;
    }
    const step = endPosition === Infinity ? 1 : (endPosition - startPosition) / gapCount;
    for (let index = 1; index < gapCount; index += 1) positions.push(startPosition + step * index);
  }

  storedPositions.forEach((position, index) => {
    if (position === undefined || position <= lastPosition || position >= upperBound) return;
    fillGap(index, position);
    positions.push(position);
    lastPosition = position;
  });
  fillGap(storedPositions.length, upperBound);

  const isAscending = positions.every(
    (position, index) => position > (positions[index - 1] ?? lowerBound) && position < upperBound,
  );
  return isAscending ? positions : null;
}

/**
 * Compares two versions of a layer's strokes by reference. Inserted strokes get positions between
 * those of their neighbors, so that no other row changes.
 */
export function diffStrokeLists(
  previous: readonly Stroke[],
  next: readonly Stroke[],
  positionById: ReadonlyMap<string, number>,
): StrokeListDiff {
  const start = countCommonPrefix(previous, next);
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    previousEnd > start &&
    nextEnd > start &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }

  const previousRange = previous.slice(start, previousEnd);
  const nextRange = next.slice(start, nextEnd);
  const previousById = new Map(previousRange.map((stroke) => [stroke.id, stroke]));
  const getPosition = (stroke?: Stroke): number | undefined =>
    stroke && positionById.get(stroke.id);
  const storedPositions = nextRange.map(({ id }) => getPosition(previousById.get(id)));
  const positions = assignPositions(
    storedPositions,
    getPosition(previous[start - 1]) ?? -Infinity,
    getPosition(previous[previousEnd]) ?? Infinity,
  );

  if (positions === null) {
    const renumberedStrokes = next.map((stroke, position) => ({ stroke, position }));
    return { previousRange: previous, nextRange: next, changedStrokes: renumberedStrokes };
  }
  const changedStrokes = nextRange
    .map((stroke, index) => ({ stroke, position: positions[index]! }))
    .filter(
      ({ stroke, position }, index) =>
        stroke !== previousById.get(stroke.id) || position !== storedPositions[index],
    );
  return { previousRange, nextRange, changedStrokes };
}
