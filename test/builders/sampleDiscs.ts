import { createGeometry } from '../../src/model/geometry';
import type { Disc, Geometry } from '../../src/model/records';
import { StrokeBuilder } from '../../src/model/StrokeBuilder';
import { createRotation, createTranslation, rotatePoint } from '../../src/model/transform';
import { buildDisc, updateLayerAt } from './discs';
import { buildDot, buildPolyline, buildStroke } from './strokes';

/** A drag from `startRadiusPt` outward on a disc that turns by 140°. */
function buildSpiral(
  startRadiusPt: number,
  getWidthPt: (progress: number) => number,
  streakSeed: number | null = null,
): Geometry {
  const createSample = (progress: number) => ({
    x: startRadiusPt + 35 * progress,
    y: 0,
    widthPt: getWidthPt(progress),
    angleDeg: 140 * progress,
    speedDegPerS: 180,
  });
  const builder = new StrokeBuilder(createSample(0), { streakSeed, zoom: 6 });
  for (let step = 1; step <= 300; step += 1) builder.addSample(createSample(step / 300));
  builder.finish();
  return createGeometry(builder.values);
}

/** All three brushes, pressure, a dot, copies, paint past the edge, mirrors and a hidden layer. */
export function buildSampleDisc(): Disc {
  const getPressedWidthPt = (progress: number) => 2 + 9 * Math.sin(progress * Math.PI);
  const dot = buildPolyline([{ x: 0, y: 0, widthPt: 12 }]);
  let disc = buildDisc(
    [
      buildStroke({ geometry: buildSpiral(20, () => 4), colorIndex: 0 }),
      buildStroke({ geometry: buildSpiral(55, () => 3), brush: 'glow', colorIndex: 5 }),
    ],
    [
      buildStroke({ geometry: buildSpiral(85, getPressedWidthPt), brush: 'glow', colorIndex: 9 }),
      buildStroke({ geometry: buildSpiral(125, () => 4, 1), brush: 'fling', colorIndex: 3 }),
    ],
    [
      buildStroke({ geometry: dot, transform: createTranslation(178, 0), colorIndex: 10 }),
      buildStroke({ geometry: dot, transform: createTranslation(0, -170), colorIndex: 6 }),
      buildStroke({ geometry: buildSpiral(110, getPressedWidthPt), transform: createRotation(75) }),
    ],
    [buildDot({ x: 0, y: 0, widthPt: 60 }, { colorIndex: 1 })],
  );
  disc = updateLayerAt(disc, 0, { radialCount: 3 });
  disc = updateLayerAt(disc, 1, { hMirror: true, offsetDeg: 20 });
  return updateLayerAt(disc, 3, { isVisible: false });
}

/** The center of the dot that `buildPaintWheelDisc` paints in `colorIndex`. */
export function getPaintWheelPoint(colorIndex: number) {
  return rotatePoint({ x: 120, y: 0 }, colorIndex * 30);
}

export function buildPaintWheelDisc(): Disc {
  const strokes = Array.from({ length: 12 }, (_, colorIndex) =>
    buildDot({ ...getPaintWheelPoint(colorIndex), widthPt: 30 }, { colorIndex }),
  );
  return buildDisc(strokes);
}

/** One dot of the default paint, 100 pt to the right of the center. */
export function buildDotDisc(): Disc {
  return buildDisc([buildDot({ x: 100, y: 0, widthPt: 30 })]);
}
