import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';

import { getPassWidthPt, type BrushPass } from '../model/brushPasses';
import { readPoint } from '../model/geometry';
import { getUniformWidthPt, traceCenterline, traceEnvelope, type PathSink } from '../model/outline';
import type { Transform } from '../model/records';
import { getMatrix } from '../model/transform';

interface PreparedPass {
  readonly pass: BrushPass;
  readonly path: SkPath;
  readonly paint: SkPaint;
}

function concatTransform(canvas: SkCanvas, transform: Transform): void {
  const [a, b, c, d, e, f] = getMatrix(transform);
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
}

export function buildPath(trace: (sink: PathSink) => void): SkPath {
  const builder = Skia.PathBuilder.Make();
  trace(builder);
  const path = builder.detach();
  builder.dispose();
  return path;
}

function createPassPaint(pass: BrushPass, uniformWidthPt: number | null): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(pass.hex));
  paint.setAlphaf(pass.opacity);
  if (uniformWidthPt !== null) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(getPassWidthPt(pass, uniformWidthPt));
  }
  return paint;
}

/** The Skia paths and paints of one point list, built once and drawn for each copy. */
export class StrokePainter {
  private readonly centerline: SkPath | null;
  private readonly preparedPasses: readonly PreparedPass[];

  /** `isContinuation` marks a chunk whose first point the previous chunk has already painted. */
  constructor(
    private readonly points: Int16Array,
    passes: readonly BrushPass[],
    private readonly isContinuation = false,
  ) {
    const uniformWidthPt = getUniformWidthPt(points);
    this.centerline =
      uniformWidthPt === null ? null : buildPath((sink) => traceCenterline(points, sink));
    this.preparedPasses = passes.map((pass) => ({
      pass,
      path: this.centerline ?? buildPath((sink) => traceEnvelope(points, pass, sink)),
      paint: createPassPaint(pass, uniformWidthPt),
    }));
  }

  draw(canvas: SkCanvas, transform: Transform): void {
    canvas.save();
    concatTransform(canvas, transform);
    for (const preparedPass of this.preparedPasses) {
      const skipsStartCap = this.isContinuation && preparedPass.pass.opacity < 1;
      if (skipsStartCap) this.drawWithoutStartCap(canvas, preparedPass);
      else canvas.drawPath(preparedPass.path, preparedPass.paint);
    }
    canvas.restore();
  }

  dispose(): void {
    this.centerline?.dispose();
    for (const { path, paint } of this.preparedPasses) {
      if (path !== this.centerline) path.dispose();
      paint.dispose();
    }
  }

  /** Painting the cap again would leave a bead in the translucent passes at every chunk. */
  private drawWithoutStartCap(canvas: SkCanvas, { pass, path, paint }: PreparedPass): void {
    const { x, y, widthPt } = readPoint(this.points, 0);
    const radius = getPassWidthPt(pass, widthPt) / 2;
    const rect = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    canvas.save();
    canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Difference, true);
    canvas.drawPath(path, paint);
    canvas.restore();
  }
}
