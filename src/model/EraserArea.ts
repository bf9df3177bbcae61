import { getDistanceToPaint, readPoint, startsSubpath } from './geometry';
import type { Circle, StrokePoint } from './geometry';
import { VALUES_PER_POINT } from './records';
import type { Geometry, LayerSymmetry } from './records';
import { getSymmetryTransforms } from './symmetry';
import { applyTransform, getDistance, ORIGIN } from './transform';

export interface Segment {
  readonly start: StrokePoint;
  readonly end: StrokePoint;
}

const CELL_SIZE_PT = 8;
const CELLS_PER_SIDE = 64;
const NO_SEGMENTS: readonly Segment[] = [];

/** Positions outside the grid map to its border cells. */
function getCellCoordinate(positionPt: number): number {
  const coordinate = Math.floor(positionPt / CELL_SIZE_PT) + CELLS_PER_SIDE / 2;
  return Math.min(CELLS_PER_SIDE - 1, Math.max(0, coordinate));
}

export function getSegmentBounds({ start, end }: Segment): Circle {
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    radius: (getDistance(start, end) + Math.max(start.widthPt, end.widthPt)) / 2,
  };
}

/** The area, in layer space, under an eraser stroke and its symmetric copies, in a uniform grid. */
export class EraserArea {
  private readonly cells = new Array<Segment[] | undefined>(CELLS_PER_SIDE ** 2);
  private minRadiusPt = Infinity;
  private maxRadiusPt = 0;

  constructor({ points }: Geometry, symmetry: LayerSymmetry) {
    for (const transform of getSymmetryTransforms({ ...symmetry, offsetDeg: 0 })) {
      let previous = readPoint(points, 0);
      for (let offset = 0; offset < points.length; offset += VALUES_PER_POINT) {
        const point = readPoint(points, offset);
        const end = { ...applyTransform(transform, point), widthPt: point.widthPt };
        this.addSegment({ start: startsSubpath(points, offset) ? end : previous, end });
        previous = end;
      }
    }
  }

  /** Returns each segment whose area overlaps `circle`, possibly more than once. */
  findSegments(circle: Circle): readonly Segment[] {
    if (!this.overlapsRing(circle)) return NO_SEGMENTS;
    const segments: Segment[] = [];
    this.forEachCell(circle, (cellIndex) => {
      for (const segment of this.cells[cellIndex] ?? NO_SEGMENTS) {
        if (getDistanceToPaint(circle, segment.start, segment.end) < circle.radius) {
          segments.push(segment);
        }
      }
    });
    return segments;
  }

  /** False if `circle` is outside the ring around the disc center that contains the area. */
  overlapsRing({ x, y, radius }: Circle): boolean {
    const distancePt = Math.sqrt(x * x + y * y);
    return distancePt + radius > this.minRadiusPt && distancePt - radius < this.maxRadiusPt;
  }

  private addSegment(segment: Segment): void {
    const bounds = getSegmentBounds(segment);
    const distancePt = getDistance(ORIGIN, bounds);
    this.minRadiusPt = Math.min(this.minRadiusPt, distancePt - bounds.radius);
    this.maxRadiusPt = Math.max(this.maxRadiusPt, distancePt + bounds.radius);
    this.forEachCell(bounds, (cellIndex) => (this.cells[cellIndex] ??= []).push(segment));
  }

  private forEachCell({ x, y, radius }: Circle, visitCell: (cellIndex: number) => void): void {
    const firstColumn = getCellCoordinate(x - radius);
    const lastColumn = getCellCoordinate(x + radius);
    const lastRow = getCellCoordinate(y + radius);
    for (let row = getCellCoordinate(y - radius); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        visitCell(row * CELLS_PER_SIDE + column);
      }
    }
  }
}
