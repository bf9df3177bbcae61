import type { Circle } from '../../src/model/geometry';
import type { Layer } from '../../src/model/records';
import { LayerRaster } from '../../src/rendering/LayerRaster';
import { StrokePainter } from '../../src/rendering/StrokePainter';
import { consumeImage, type DiscPixels } from '../driver/pixels';

/** One pixel per pt. */
export const SIZE_PX = 360;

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
