import { PaintStyle, PointMode, Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Circle } from '../model/geometry';
import { DISC_RADIUS_PT, type LayerSymmetry, type Point } from '../model/records';
import { getRotationCount } from '../model/symmetry';
import { getAngleDeg, getDistance, ORIGIN, rotatePoint } from '../model/transform';
import { withPaint } from './surfaces';

export interface GuideStyle {
  readonly hex: string;
  /** Guides keep their thickness on screen at every zoom. */
  readonly zoom: number;
}

const HANDLE_RADIUS_PT = 8;

/** `startDeg` is measured from the top of the disc. */
function drawSpokes(
  canvas: SkCanvas,
  { count, startDeg, opacity }: { count: number; startDeg: number; opacity: number },
  { hex, zoom }: GuideStyle,
): void {
  const endpoints = Array.from({ length: count }, (_, index) =>
    rotatePoint({ x: 0, y: -DISC_RADIUS_PT }, startDeg + (index * 360) / count),
  ).flatMap((end) => [ORIGIN, end]);
  withPaint((paint) => {
    paint.setColor(Skia.Color(hex));
    paint.setAlphaf(opacity);
    paint.setStrokeWidth(0.7 / zoom);
    canvas.drawPoints(PointMode.Lines, endpoints, paint);
  });
}

export function drawMirrorAxes(canvas: SkCanvas, symmetry: LayerSymmetry, style: GuideStyle): void {
  if (!symmetry.hMirror && !symmetry.vMirror) return;
  const startDeg = symmetry.offsetDeg + (symmetry.hMirror ? 0 : 90);
  drawSpokes(canvas, { count: 2 * getRotationCount(symmetry), startDeg, opacity: 0.16 }, style);
}

/** The first sector is centered on the index mark. */
export function drawSectorGuides(canvas: SkCanvas, sectorCount: number, style: GuideStyle): void {
  drawSpokes(canvas, { count: sectorCount, startDeg: 180 / sectorCount, opacity: 0.3 }, style);
}

/** The handle points toward the disc's center, where it is never cut off by the edge. */
function getResizeHandlePosition(bounds: Circle): Point {
  const angleDeg = getDistance(ORIGIN, bounds) < 1 ? 45 : getAngleDeg(bounds, ORIGIN);
  const offset = rotatePoint({ x: Math.min(bounds.radius + 12, 165), y: 0 }, angleDeg);
  return { x: bounds.x + offset.x, y: bounds.y + offset.y };
}

export function drawResizeHandle(canvas: SkCanvas, bounds: Circle, style: GuideStyle): void {
  const handle = getResizeHandlePosition(bounds);
  withPaint((paint) => {
    paint.setColor(Skia.Color(style.hex));
    canvas.drawCircle(handle.x, handle.y, HANDLE_RADIUS_PT / style.zoom, paint);
    paint.setAlphaf(0.6);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(1 / style.zoom);
    canvas.drawCircle(bounds.x, bounds.y, getDistance(bounds, handle), paint);
  });
}
