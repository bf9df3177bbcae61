import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Circle } from '../model/geometry';
import type { Layer, Stroke, Transform } from '../model/records';
import { getSymmetryTransforms } from '../model/symmetry';
import { applyTransform } from '../model/transform';
import { areCirclesOverlapping, getPaintBounds } from './paintBounds';
import { buildPath } from './StrokePainter';

/** Antialiasing reaches this far beyond a stroke, and the pixels of a clip beyond its shape. */
const MARGIN_PX = 2;

function transformCircles(circle: Circle, transforms: readonly Transform[]): Circle[] {
  return transforms.map((transform) => ({ ...circle, ...applyTransform(transform, circle) }));
}

/** The part of one layer's raster that an edit has changed: a circle and its symmetric copies. */
export class DirtyRegion {
  /** The strokes that paint inside the region, in draw order. */
  readonly strokes: readonly Stroke[];
  private readonly discCircles: readonly Circle[];

  /** `bounds` is in layer space. */
  constructor(
    readonly bounds: Circle,
    layer: Layer,
    pixelSizePt: number,
  ) {
    const marginPt = MARGIN_PX * pixelSizePt;
    const clipCircle = { ...bounds, radius: bounds.radius + marginPt };
    this.discCircles = transformCircles(clipCircle, getSymmetryTransforms(layer));
    // The region is as symmetric as the layer, so all copies of a stroke overlap it or none does.
    const layerCircles = transformCircles(
      { ...bounds, radius: clipCircle.radius + marginPt },
      getSymmetryTransforms({ ...layer, offsetDeg: 0 }),
    );
    this.strokes = layer.strokes.filter((stroke) => {
      const paintBounds = getPaintBounds(stroke);
      return layerCircles.some((circle) => areCirclesOverlapping(circle, paintBounds));
    });
  }

  /** The clip is not antialiased, so that each pixel is either kept or drawn again in full. */
  clipCanvas(canvas: SkCanvas): void {
    const path = buildPath((sink) => {
      for (const { x, y, radius } of this.discCircles) sink.addCircle(x, y, radius);
    });
    canvas.clipPath(path, ClipOp.Intersect, false);
    path.dispose();
  }
}
