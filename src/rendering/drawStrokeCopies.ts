import type { SkCanvas } from '@shopify/react-native-skia';

import type { BrushPass } from '../model/brushPasses';
import { slicePoints } from '../model/geometry';
import { VALUES_PER_POINT, type Stroke, type Transform } from '../model/records';
import { composeTransforms } from '../model/transform';
import { StrokePainter } from './StrokePainter';
import { withPaint } from './surfaces';

/** A draw call cannot be interrupted, so a longer stroke is drawn in chunks of this many values. */
const CHUNK_VALUE_COUNT = 256 * VALUES_PER_POINT;
/** Chunks of a translucent pass need a layer, which only pays off for a much longer stroke. */
const MAX_TRANSLUCENT_VALUE_COUNT = 8 * CHUNK_VALUE_COUNT;

/** One pass of a long stroke. Each chunk's path is built when it is first drawn. */
class ChunkedPass {
  private readonly painters: StrokePainter[] = [];

  constructor(
    private readonly points: Int16Array,
    private readonly pass: BrushPass,
  ) {}

  *draw(canvas: SkCanvas, transform: Transform): Generator<void, void> {
    const { points, pass } = this;
    if (pass.opacity === 1)
      return yield* this.drawChunks(canvas, transform, pass, CHUNK_VALUE_COUNT);
    if (points.length <= MAX_TRANSLUCENT_VALUE_COUNT) {
      return yield* this.drawChunks(canvas, transform, pass, points.length);
    }
    // The layer applies the opacity once, so the pass does not darken where chunks overlap.
    withPaint((paint) => {
      paint.setAlphaf(pass.opacity);
      canvas.saveLayer(paint);
    });
    try {
      yield* this.drawChunks(canvas, transform, { ...pass, opacity: 1 }, CHUNK_VALUE_COUNT);
    } finally {
      canvas.restore();
    }
  }

  dispose(): void {
    for (const painter of this.painters) painter.dispose();
  }

  private *drawChunks(
    canvas: SkCanvas,
    transform: Transform,
    pass: BrushPass,
    valueCount: number,
  ): Generator<void, void> {
    for (let index = 0; index * valueCount < this.points.length; index += 1) {
      const startOffset = index * valueCount;
      this.painters[index] ??= new StrokePainter(
        slicePoints(this.points, startOffset, startOffset + valueCount),
        [pass],
      );
      this.painters[index]!.draw(canvas, transform);
      yield;
    }
  }
}

/** Draws on a canvas that is in disc space, and yields between copies and chunks. */
export function* drawStrokeCopies(
  canvas: SkCanvas,
  stroke: Stroke,
  symmetryTransforms: readonly Transform[],
  passes: readonly BrushPass[],
): Generator<void, void> {
  if (symmetryTransforms.length === 0) return;
  const { points } = stroke.geometry;
  const transforms = symmetryTransforms.map((outer) => composeTransforms(outer, stroke.transform));
  const painter = points.length <= CHUNK_VALUE_COUNT ? new StrokePainter(points, passes) : null;
  const chunkedPasses = painter ? [] : passes.map((pass) => new ChunkedPass(points, pass));
  try {
    for (const [index, transform] of transforms.entries()) {
      if (index > 0) yield;
      painter?.draw(canvas, transform);
      for (const chunkedPass of chunkedPasses) yield* chunkedPass.draw(canvas, transform);
    }
  } finally {
    painter?.dispose();
    for (const chunkedPass of chunkedPasses) chunkedPass.dispose();
  }
}
