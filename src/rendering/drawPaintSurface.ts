import { ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { getTurntableHex } from '../model/colors';
import { DISC_RADIUS_PT } from '../model/records';
import { drawDiscImage, withPaint } from './surfaces';

export interface PaintSurface {
  /** From `renderLayers`. */
  readonly image: SkImage;
  readonly turntableColorIndex: number;
  readonly angleDeg: number;
}

export function clipToDisc(canvas: SkCanvas): void {
  const radius = DISC_RADIUS_PT;
  const rect = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, true);
}

export function fillCircle(canvas: SkCanvas, radius: number, hex: string, opacity = 1): void {
  withPaint((paint) => {
    paint.setColor(Skia.Color(hex));
    paint.setAlphaf(opacity);
    canvas.drawCircle(0, 0, radius, paint);
  });
}

/** Draws the turntable and its paint on the canvas of `createDiscSurface`. The corners stay. */
export function drawPaintSurface(
  canvas: SkCanvas,
  { image, turntableColorIndex, angleDeg }: PaintSurface,
): void {
  canvas.save();
  fillCircle(canvas, DISC_RADIUS_PT, getTurntableHex(turntableColorIndex));
  clipToDisc(canvas);
  canvas.rotate(angleDeg, 0, 0);
  drawDiscImage(canvas, image);
  canvas.restore();
}
