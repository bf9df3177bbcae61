import { PointMode, Skia, StrokeCap, TileMode, type SkCanvas } from '@shopify/react-native-skia';

import { DISC_RADIUS_PT } from '../model/records';
import { rotatePoint } from '../model/transform';
import { PAINT_RADIUS_FRACTION } from '../model/viewport';
import { withPaint } from './surfaces';

export interface RimColors {
  readonly highlight: string;
  readonly shade: string;
  readonly tick: string;
  readonly indexMark: string;
}

export const RIM_RADIUS_PT = DISC_RADIUS_PT / PAINT_RADIUS_FRACTION;

const TICK_RADIUS_PT = (DISC_RADIUS_PT + RIM_RADIUS_PT) / 2;
const TICKS = Array.from({ length: 72 }, (_, index) =>
  rotatePoint({ x: 0, y: -TICK_RADIUS_PT }, index * 5),
);
const INDEX_MARK = TICKS.slice(0, 1);
const MAJOR_TICKS = TICKS.filter((_, index) => index > 0 && index % 6 === 0);
const MINOR_TICKS = TICKS.filter((_, index) => index % 6 !== 0);

/** Fills the whole plate. The light on it stays still while the ticks turn with the disc. */
export function drawRim(canvas: SkCanvas, angleDeg: number, colors: RimColors): void {
  withPaint((paint) => {
    const { highlight, shade } = colors;
    const gradient = Skia.Shader.MakeLinearGradient(
      { x: -RIM_RADIUS_PT, y: -RIM_RADIUS_PT },
      { x: RIM_RADIUS_PT, y: RIM_RADIUS_PT },
      [highlight, shade, highlight].map((hex) => Skia.Color(hex)),
      [0.15, 0.55, 0.95],
      TileMode.Clamp,
    );
    paint.setShader(gradient);
    canvas.drawCircle(0, 0, RIM_RADIUS_PT - 0.5, paint);
    gradient.dispose();
  });

  canvas.save();
  canvas.rotate(angleDeg, 0, 0);
  withPaint((paint) => {
    paint.setStrokeCap(StrokeCap.Round);
    paint.setColor(Skia.Color(colors.tick));
    paint.setStrokeWidth(1.7);
    canvas.drawPoints(PointMode.Points, MINOR_TICKS, paint);
    paint.setStrokeWidth(3.2);
    canvas.drawPoints(PointMode.Points, MAJOR_TICKS, paint);
    paint.setColor(Skia.Color(colors.indexMark));
    paint.setStrokeWidth(6.5);
    canvas.drawPoints(PointMode.Points, INDEX_MARK, paint);
  });
  canvas.restore();
}
