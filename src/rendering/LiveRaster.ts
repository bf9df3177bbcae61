import { Skia } from '@shopify/react-native-skia';
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { BrushPass } from '../model/brushPasses';
import { VALUES_PER_POINT } from '../model/records';
import type { LayerSymmetry } from '../model/records';
import { getSymmetryTransforms } from '../model/symmetry';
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

/** At most this many points of a stroke are drawn as vectors in a frame. */
const MAX_TAIL_POINT_COUNT = 48;

/** Draws the values from `startOffset` on, joined to the point before them. */
function drawTail(canvas: SkCanvas, paint: LivePaint, startOffset: number): void {
  if (startOffset >= paint.values.length) return;
  const isContinuation = startOffset > 0;
  const points = Int16Array.from(paint.values.slice(Math.max(0, startOffset - VALUES_PER_POINT)));
  points[2] = -Math.abs(points[2]!);
  const painter = new StrokePainter(points, paint.passes, isContinuation);
  for (const transform of getSymmetryTransforms(paint.symmetry)) painter.draw(canvas, transform);
  painter.dispose();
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

  /** `isMagnified` draws every point as vectors, because the raster would look blurred. */
  draw(canvas: SkCanvas, isMagnified = false): void {
    if (this.image && !isMagnified) drawDiscImage(canvas, this.image);
    for (const paint of this.paints) {
      drawTail(canvas, paint, isMagnified ? 0 : this.getRasterizedCount(paint));
    }
  }

  dispose(): void {
    this.clear();
    this.surface?.dispose();
    this.surface = null;
    this.paints = [];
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
