import { Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import type { BrushPass } from '../model/brushPasses';
import { readPoint, slicePoints } from '../model/geometry';
import { MAX_TAIL_POINT_COUNT } from '../model/outline';
import { VALUES_PER_POINT, type LayerSymmetry } from '../model/records';
import { getCopyCount, getSymmetryTransforms } from '../model/symmetry';
import { getDistance } from '../model/transform';
import { StrokePainter } from './StrokePainter';
import { createDiscSurface, drawDiscImage } from './surfaces';

/** A stroke in progress. Keep one object for the whole stroke: it is tracked by identity. */
export interface LivePaint {
  /** Append-only, in the layout of `Geometry.points`. */
  readonly values: readonly number[];
  readonly passes: readonly BrushPass[];
  readonly symmetry: LayerSymmetry;
  readonly isEraser: boolean;
}

/** Above this many points, copies included, a zoomed view shows the raster to keep its frame rate. */
const MAX_MAGNIFIED_POINT_COUNT = 3000;

/** The last points before `endOffset` that lie under the round end of a chunk that starts there. */
function sliceJoinPoints(values: readonly number[], endOffset: number): Int16Array {
  const points = slicePoints(
    values,
    endOffset - MAX_TAIL_POINT_COUNT * VALUES_PER_POINT,
    endOffset,
  );
  let offset = points.length - VALUES_PER_POINT;
  const end = readPoint(points, offset);
  while (offset > 0 && getDistance(readPoint(points, offset), end) < end.widthPt / 2) {
    offset -= VALUES_PER_POINT;
  }
  return slicePoints(points, offset);
}

/** Draws the values from `startOffset` on, joined to the point before them. */
function drawTail(canvas: SkCanvas, paint: LivePaint, startOffset: number): void {
  const { values, passes, symmetry } = paint;
  if (startOffset >= values.length) return;
  const isContinuation = startOffset > 0;
  const painters = [new StrokePainter(slicePoints(values, startOffset), passes, isContinuation)];
  // The tail's round end covers Glow's white core in the chunk before it, so that is drawn again.
  if (isContinuation && passes.length > 1) {
    painters.push(new StrokePainter(sliceJoinPoints(values, startOffset), passes.slice(-1)));
  }
  for (const transform of getSymmetryTransforms(symmetry)) {
    for (const painter of painters) painter.draw(canvas, transform);
  }
  for (const painter of painters) painter.dispose();
}

/** Holds the older points of strokes in progress as pixels, so a long stroke costs no more to show. */
export class LiveRaster {
  private surface: SkSurface | null = null;
  private image: SkImage | null = null;
  /** The number of each stroke's values that are in `image`. */
  private readonly rasterizedCounts = new Map<LivePaint, number>();
  private paints: readonly LivePaint[] = [];

  constructor(private readonly sizePx: number) {}

  hasPaint(): boolean {
    return this.paints.length > 0;
  }

  isErasing(): boolean {
    return this.paints.some((paint) => paint.isEraser);
  }

  /** Call this once per frame, before `draw`. */
  update(paints: readonly LivePaint[]): void {
    if ([...this.rasterizedCounts.keys()].some((paint) => !paints.includes(paint))) this.clear();
    this.paints = paints;

    const longPaints = paints.filter(
      (paint) =>
        paint.values.length - this.getRasterizedCount(paint) >
        MAX_TAIL_POINT_COUNT * VALUES_PER_POINT,
    );
    if (longPaints.length === 0) return;
    this.surface ??= createDiscSurface(this.sizePx);
    this.image?.dispose();
    for (const paint of longPaints) {
      drawTail(this.surface.getCanvas(), paint, this.getRasterizedCount(paint));
      this.rasterizedCounts.set(paint, paint.values.length);
    }
    this.image = this.surface.makeImageSnapshot();
  }

  /** `isMagnified` draws short strokes wholly as vectors, because the raster would look blurred. */
  draw(canvas: SkCanvas, isMagnified = false): void {
    const isAllVector = isMagnified && this.countRenderedPoints() <= MAX_MAGNIFIED_POINT_COUNT;
    if (this.image && !isAllVector) drawDiscImage(canvas, this.image);
    for (const paint of this.paints) {
      drawTail(canvas, paint, isAllVector ? 0 : this.getRasterizedCount(paint));
    }
  }

  dispose(): void {
    this.clear();
    this.surface?.dispose();
    this.surface = null;
    this.paints = [];
  }

  private countRenderedPoints(): number {
    return this.paints.reduce(
      (sum, { values, symmetry }) =>
        sum + (values.length / VALUES_PER_POINT) * getCopyCount(symmetry),
      0,
    );
  }

  private getRasterizedCount(paint: LivePaint): number {
    return this.rasterizedCounts.get(paint) ?? 0;
  }

  private clear(): void {
    this.image?.dispose();
    this.image = null;
    this.surface?.getCanvas().clear(Skia.Color('transparent'));
    this.rasterizedCounts.clear();
  }
}
