import {
  getDistanceToPaint,
  interpolatePoints,
  readPoint,
  startsSubpath,
  type Circle,
  type StrokePoint,
} from './geometry';
import { VALUES_PER_POINT, type Geometry, type LayerSymmetry } from './records';
import { getSymmetryTransforms } from './symmetry';
import { applyTransform, getDistance, ORIGIN } from './transform';

export interface Segment {
  readonly start: StrokePoint;
  readonly end: StrokePoint;
}

interface IndexedSegment extends Segment {
  /** The last query that met this segment, which is in several cells. */
  queryId: number;
}

const CELL_SIZE_PT = 8;
const CELLS_PER_SIDE = 64;

/** Positions outside the grid map to its border cells. */
function getCellCoordinate(positionPt: number): number {
  const coordinate = positionPt / CELL_SIZE_PT + CELLS_PER_SIDE / 2;
  // No calls to Math: this runs four times per point of the layer.
  return coordinate < 0 ? 0 : coordinate < CELLS_PER_SIDE ? coordinate | 0 : CELLS_PER_SIDE - 1;
}

/** The area, in layer space, under an eraser stroke and its symmetric copies, in a uniform grid. */
export class EraserArea {
  private readonly cells = new Array<IndexedSegment[] | null>(CELLS_PER_SIDE ** 2).fill(null);
  private minRadiusPt = Infinity;
  private maxRadiusPt = 0;
  private queryId = 0;

  constructor({ points }: Geometry, symmetry: LayerSymmetry) {
    for (const transform of getSymmetryTransforms({ ...symmetry, offsetDeg: 0 })) {
      let previous = readPoint(points, 0);
      for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
        const point = readPoint(points, offset);
        const { x, y } = applyTransform(transform, point);
        const end = { x, y, widthPt: point.widthPt };
        this.addSegment({ start: startsSubpath(points, offset) ? end : previous, end, queryId: 0 });
        previous = end;
      }
    }
  }

  /** Returns the segments whose area overlaps `circle`, or null if there are none. */
  findSegments(circle: Circle): Segment[] | null {
    const { cells } = this;
    const { x, y, radius } = circle;
    const queryId = ++this.queryId;
    const firstColumn = getCellCoordinate(x - radius);
    const lastColumn = getCellCoordinate(x + radius);
    const lastRow = getCellCoordinate(y + radius);
    let segments: Segment[] | null = null;
    for (let row = getCellCoordinate(y - radius); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const cell = cells[row * CELLS_PER_SIDE + column];
        for (let index = 0; cell && index < cell.length; index += 1) {
          const segment = cell[index]!;
          if (segment.queryId === queryId) continue;
          segment.queryId = queryId;
          if (getDistanceToPaint(circle, segment.start, segment.end) < radius) {
            (segments ??= []).push(segment);
          }
        }
      }
    }
    return segments;
  }

  /** False if `circle` is outside the ring around the disc center that contains the area. */
  overlapsRing({ x, y, radius }: Circle): boolean {
    const distancePt = Math.sqrt(x * x + y * y);
    return distancePt + radius > this.minRadiusPt && distancePt - radius < this.maxRadiusPt;
  }

  private addSegment(segment: IndexedSegment): void {
    const { start, end } = segment;
    const center = interpolatePoints(start, end, 0.5);
    const radius = (getDistance(start, end) + Math.max(start.widthPt, end.widthPt)) / 2;
    const distancePt = getDistance(ORIGIN, center);
    this.minRadiusPt = Math.min(this.minRadiusPt, distancePt - radius);
    this.maxRadiusPt = Math.max(this.maxRadiusPt, distancePt + radius);
    const lastColumn = getCellCoordinate(center.x + radius);
    const lastRow = getCellCoordinate(center.y + radius);
    for (let row = getCellCoordinate(center.y - radius); row <= lastRow; row += 1) {
      for (let column = getCellCoordinate(center.x - radius); column <= lastColumn; column += 1) {
        (this.cells[row * CELLS_PER_SIDE + column] ??= []).push(segment);
      }
    }
  }
}
