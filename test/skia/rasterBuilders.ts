import type { SkImage } from '@shopify/react-native-skia';

import type { Circle } from '../../src/model/geometry';
import type { Layer, Stroke } from '../../src/model/records';
import { LayerRaster } from '../../src/rendering/LayerRaster';
import { StrokePainter } from '../../src/rendering/StrokePainter';
import { readImagePixels, type DiscPixels } from '../driver/pixels';
import { buildPolyline } from '../editing/strokeBuilders';
import { buildStroke } from '../storage/discBuilders';

/** One pixel per pt. */
export const SIZE_PX = 360;

/** A short zigzag anywhere on the disc. One in ten is Glow, and one in ten varies in width. */
export function buildRandomStroke(random: () => number, pointCount = 4): Stroke {
  const [x, y, choice] = [240 * random() - 120, 240 * random() - 120, random()];
  const points = Array.from({ length: pointCount }, () => ({
    x: x + 16 * random(),
    y: y + 16 * random(),
    widthPt: choice < 0.1 ? 2 + 6 * random() : 4,
  }));
  const colorIndex = Math.floor(10 * random());
  return buildStroke({
    geometry: buildPolyline(points),
    brush: choice > 0.9 ? 'glow' : 'ink',
    colorIndex,
  });
}

export function buildRandomStrokes(random: () => number, strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, () => buildRandomStroke(random));
}

/** Disposes `image`. */
export function consumeImage(image: SkImage): DiscPixels {
  const pixels = readImagePixels(image);
  image.dispose();
  return pixels;
}

export function finishRaster(raster: LayerRaster): DiscPixels {
  raster.advance(Infinity);
  return consumeImage(raster.createSnapshot()!);
}

export function renderFresh(layers: readonly Layer[], region?: Circle): DiscPixels {
  const raster = new LayerRaster(SIZE_PX, { region });
  raster.setLayers(layers);
  const pixels = finishRaster(raster);
  raster.dispose();
  return pixels;
}

/** The number of stroke copies and chunks that `run` draws. */
export function countDraws(run: () => unknown): number {
  const drawSpy = jest.spyOn(StrokePainter.prototype, 'draw');
  run();
  const drawCount = drawSpy.mock.calls.length;
  drawSpy.mockRestore();
  return drawCount;
}

/**
 * The largest difference in any channel, with alpha premultiplied, because the color of an almost
 * transparent pixel is both imprecise and invisible.
 */
export function getMaxVisibleDifference({ bytes }: DiscPixels, { bytes: others }: DiscPixels) {
  const getValue = (source: Buffer, index: number) =>
    index % 4 === 3 ? source[index]! : (source[index]! * source[index | 3]!) / 255;
  let maxDifference = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    if (bytes[index] === others[index]) continue;
    const difference = Math.abs(getValue(bytes, index) - getValue(others, index));
    if (difference > maxDifference) maxDifference = difference;
  }
  return maxDifference;
}
