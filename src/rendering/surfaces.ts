import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Circle } from '../model/geometry';
import { DISC_RADIUS_PT } from '../model/records';

/** A raster shows the square around one circle of disc space. */
export const WHOLE_DISC: Circle = { x: 0, y: 0, radius: DISC_RADIUS_PT };

/**
 * Returns a transparent surface whose canvas is in disc space. It is CPU-backed, because a GPU
 * image can only be drawn on the thread that made it.
 */
export function createDiscSurface(sizePx: number, region: Circle = WHOLE_DISC): SkSurface {
  const surface = Skia.Surface.Make(sizePx, sizePx);
  if (!surface) throw new Error(`Cannot allocate a surface with sizePx ${sizePx}`);
  const canvas = surface.getCanvas();
  const scale = sizePx / (2 * region.radius);
  canvas.scale(scale, scale);
  canvas.translate(region.radius - region.x, region.radius - region.y);
  return surface;
}

/** Calls `draw` with a new paint, and disposes the paint afterward. */
export function withPaint(draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  draw(paint);
  paint.dispose();
}

export interface ImageOptions {
  readonly region?: Circle;
  readonly opacity?: number;
  readonly blendMode?: BlendMode;
  /** Set this when the image is drawn at less than half its size. */
  readonly isMinified?: boolean;
  /** Set this when the image is drawn pixel for pixel: the copy is then exact, and much faster. */
  readonly isUnscaled?: boolean;
}

/** Draws a snapshot of a disc surface on a canvas that is in disc space. */
export function drawDiscImage(canvas: SkCanvas, image: SkImage, options: ImageOptions = {}): void {
  const { region = WHOLE_DISC, opacity = 1, blendMode = BlendMode.SrcOver } = options;
  const { x, y, radius } = region;
  withPaint((paint) => {
    paint.setAlphaf(opacity);
    paint.setBlendMode(blendMode);
    paint.setAntiAlias(false);
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width: image.width(), height: image.height() },
      { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
      options.isUnscaled ? FilterMode.Nearest : FilterMode.Linear,
      options.isMinified ? MipmapMode.Linear : MipmapMode.None,
      paint,
    );
  });
}
