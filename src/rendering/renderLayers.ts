import type { SkImage } from '@shopify/react-native-skia';

import { getPaintedLayers } from '../model/disc';
import type { Layer } from '../model/records';
import { SLICE_DURATION_MS, yieldToEventLoop } from '../model/timeSlices';
import { LayerRaster, type LayerRasterOptions } from './LayerRaster';
import { createDiscSurface } from './surfaces';

export interface RenderOptions extends Pick<LayerRasterOptions, 'getReusableImages'> {
  /** Aborting rejects with an error named `AbortError`. */
  readonly signal?: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
}

function createTransparentImage(sizePx: number): SkImage {
  const surface = createDiscSurface(sizePx);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/**
 * Draws the visible layers, in time slices, on a transparent square whose side is the disc's
 * diameter. Paint is not clipped to the disc. The caller disposes the image.
 */
export async function renderLayers(
  layers: readonly Layer[],
  sizePx: number,
  { signal, onProgress, getReusableImages }: RenderOptions = {},
): Promise<SkImage> {
  const raster = new LayerRaster(sizePx, { getReusableImages });
  try {
    raster.setLayers(getPaintedLayers(layers));
    while (!raster.advance(performance.now() + SLICE_DURATION_MS)) {
      onProgress?.(raster.getProgress());
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw Object.assign(new Error('renderLayers was aborted'), { name: 'AbortError' });
      }
    }
    return raster.createSnapshot() ?? createTransparentImage(sizePx);
  } finally {
    raster.dispose();
  }
}
