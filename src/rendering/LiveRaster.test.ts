import { buildLayer } from '../../test/builders/discs';
import { buildPolyline, buildStroke } from '../../test/builders/strokes';
import { consumeImage, getColorDistance, type DiscPixels } from '../../test/driver/pixels';
import { listPoints } from '../../test/driver/strokePoints';
import { renderFresh, SIZE_PX } from '../../test/skia/rasterDriver';
import { getBrushPasses } from '../model/brushPasses';
import { MAX_TAIL_POINT_COUNT } from '../model/outline';
import { VALUES_PER_POINT, type BrushKind, type Stroke } from '../model/records';
import { rotatePoint } from '../model/transform';
import { LiveRaster } from './LiveRaster';
import { createDiscSurface } from './surfaces';

/** A gap in Glow's core differs by about 140. */
const MAX_COLOR_DISTANCE = 40;
const ARC_START = { x: 60, y: 0 };

function buildArc(brush: BrushKind, widthChangePt: number): Stroke {
  const points = Array.from({ length: 4 * MAX_TAIL_POINT_COUNT }, (_, index) => ({
    ...rotatePoint({ x: ARC_START.x + index / 2, y: 0 }, index * 0.8),
    widthPt: 10 + widthChangePt * Math.sin(index / 10),
  }));
  return buildStroke({ geometry: buildPolyline(points), brush });
}

/** Adds one point per frame, as a finger does. */
function paintLive(stroke: Stroke, layer = buildLayer([stroke])): LiveRaster {
  const raster = new LiveRaster(SIZE_PX);
  const values: number[] = [];
  const paint = { values, passes: getBrushPasses(stroke), symmetry: layer, isEraser: false };
  for (const value of stroke.geometry.points) {
    values.push(value);
    if (values.length % VALUES_PER_POINT === 0) raster.update([paint]);
  }
  return raster;
}

function drawLive(raster: LiveRaster) {
  const surface = createDiscSurface(SIZE_PX);
  raster.draw(surface.getCanvas());
  return consumeImage(surface.makeImageSnapshot());
}

function getTotalAlpha({ bytes }: DiscPixels): number {
  return bytes.reduce((sum, byte, index) => (index % 4 === 3 ? sum + byte : sum), 0);
}

describe.each([
  ['ink', 0],
  ['ink', 2],
  ['glow', 0],
  ['glow', 2],
] as const)('a live %s stroke whose width varies by %i pt', (brush, widthChangePt) => {
  const stroke = buildArc(brush, widthChangePt);
  const layer = buildLayer([stroke], { radialCount: 2 });

  test('has the color of the committed stroke along its whole centerline', () => {
    const expected = renderFresh([layer]);

    const pixels = drawLive(paintLive(stroke, layer));

    const wrongPoints = listPoints(stroke).filter(
      (point) =>
        getColorDistance(pixels.getHexAt(point), expected.getHexAt(point)) > MAX_COLOR_DISTANCE,
    );
    expect(wrongPoints).toEqual([]);
  });

  test('has as much paint as the committed stroke', () => {
    const pixels = drawLive(paintLive(stroke, layer));

    expect(getTotalAlpha(pixels) / getTotalAlpha(renderFresh([layer]))).toBeCloseTo(1, 2);
  });
});

test('a stroke that is no longer live leaves no pixels', () => {
  const raster = paintLive(buildArc('ink', 0));
  expect(drawLive(raster).getAlphaAt(ARC_START)).toBe(255);

  raster.update([]);

  expect(drawLive(raster).getAlphaAt(ARC_START)).toBe(0);
});
