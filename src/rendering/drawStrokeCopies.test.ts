import { buildLayer } from '../../test/builders/discs';
import { buildDot, buildLine, buildPolyline, buildStroke } from '../../test/builders/strokes';
import { consumeImage, getMaxVisibleDifference } from '../../test/driver/pixels';
import { listSegments } from '../../test/driver/strokePoints';
import { renderFresh, SIZE_PX } from '../../test/skia/rasterDriver';
import { getBrushPasses } from '../model/brushPasses';
import { getDistanceToPaint, type StrokePoint } from '../model/geometry';
import type { Stroke } from '../model/records';
import { IDENTITY, rotatePoint } from '../model/transform';
import { drawStrokeCopies } from './drawStrokeCopies';
import { StrokePainter } from './StrokePainter';
import { createDiscSurface } from './surfaces';

/** A pixel whose center is this far from the edge of the paint is not antialiased. */
const EDGE_MARGIN_PT = 1;
/** Skia's antialiasing takes up to a fifth off a row of pixels in which two contours overlap. */
const MIN_SOLID_ALPHA = 204;

function buildCurve(pointCount: number, getPoint: (fraction: number) => StrokePoint): Stroke {
  const points = Array.from({ length: pointCount }, (_, index) =>
    getPoint(index / (pointCount - 1)),
  );
  return buildStroke({ geometry: buildPolyline(points) });
}

function buildSpiral(
  pointCount: number,
  maxRadiusPt: number,
  getWidthPt: (fraction: number) => number,
) {
  return buildCurve(pointCount, (fraction) => ({
    ...rotatePoint({ x: maxRadiusPt * fraction, y: 0 }, 1080 * fraction),
    widthPt: getWidthPt(fraction),
  }));
}

/** Compares each pixel within 50 pt of the center with the exact shape of the stroke. */
function findWrongPixels(stroke: Stroke) {
  const pixels = renderFresh([buildLayer([stroke])]);
  const segments = listSegments(stroke);
  const centers = Array.from({ length: 100 * 100 }, (_, index) => ({
    x: (index % 100) - 49.5,
    y: Math.floor(index / 100) - 49.5,
  }));
  return centers.filter((center) => {
    const distancePt = segments.reduce(
      (min, { start, end }) => Math.min(min, getDistanceToPaint(center, start, end)),
      Infinity,
    );
    const alpha = pixels.getAlphaAt(center);
    return distancePt < -EDGE_MARGIN_PT
      ? alpha < MIN_SOLID_ALPHA
      : distancePt > EDGE_MARGIN_PT && alpha > 5;
  });
}

const wide = { widthPt: 12 };
test.each([
  ['a dot', buildDot({ x: 3, y: 4, ...wide })],
  ['a line', buildLine({ x: -30, y: 0, ...wide }, { x: 30, y: 10, ...wide })],
  ['a tapering line', buildLine({ x: -30, y: 0, ...wide }, { x: 30, y: 10 })],
  [
    'a zigzag',
    buildCurve(9, (fraction) => ({ x: 60 * fraction - 30, y: 30 * ((8 * fraction) % 2), ...wide })),
  ],
  ['a spiral tighter than its width', buildSpiral(120, 5, () => 12)],
  [
    'a tight spiral of varying width',
    buildSpiral(120, 5, (fraction) => 9 + 3 * Math.sin(20 * fraction)),
  ],
  [
    'a spiral of varying width',
    buildSpiral(200, 40, (fraction) => 7 + 4 * Math.sin(30 * fraction)),
  ],
  ['a spiral of several chunks', buildSpiral(700, 40, (fraction) => 6 + 4 * fraction)],
])('%s has round ends and joins, and no holes', (_name, stroke) => {
  expect(findWrongPixels(stroke)).toEqual([]);
});

test('a long stroke is drawn in several steps', () => {
  const stroke = buildSpiral(2500, 150, () => 4);
  const canvas = createDiscSurface(SIZE_PX).getCanvas();

  const steps = [...drawStrokeCopies(canvas, stroke, [IDENTITY], getBrushPasses(stroke))];

  expect(steps).toHaveLength(10);
});

test('the halo of a long Glow stroke is no brighter where its chunks join or cross', () => {
  // Two turns of one circle, so that every chunk overlaps another.
  const circle = buildCurve(2500, (fraction) => ({
    ...rotatePoint({ x: 100, y: 0 }, 720 * fraction),
    widthPt: 8,
  }));
  const stroke: Stroke = { ...circle, brush: 'glow' };
  const haloPasses = getBrushPasses(stroke).filter(({ opacity }) => opacity < 1);
  const [expectedSurface, surface] = [createDiscSurface(SIZE_PX), createDiscSurface(SIZE_PX)];
  new StrokePainter(stroke.geometry.points, haloPasses).draw(expectedSurface.getCanvas(), IDENTITY);

  Array.from(drawStrokeCopies(surface.getCanvas(), stroke, [IDENTITY], haloPasses));

  const [expected, pixels] = [expectedSurface, surface].map((item) =>
    consumeImage(item.makeImageSnapshot()),
  );
  // The edge of one pass may differ by its opacity; a halo drawn twice differs by 60.
  expect(getMaxVisibleDifference(pixels!, expected!)).toBeLessThan(30);
});
