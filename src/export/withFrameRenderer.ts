import { renderLayers } from '../rendering/renderLayers';
import type { Artwork, TaskOptions } from './ExportJob';
import { FrameSurface } from './FrameSurface';

// Rotation resamples the raster. At the output size that would blur every frame except those at
// right angles, and the animation would pulse.
const SUPERSAMPLING_FACTOR = 2;
const MAX_RASTER_SIZE_PX = 2160;

/** Returns the same surface each time, with the disc drawn at `angleDeg` on opaque corners. */
export type RenderFrame = (angleDeg: number) => FrameSurface;

/**
 * Draws the strokes once, reporting to `options`, and then calls `produceFrames`. A frame only
 * rotates that raster, so its cost is independent of the stroke count.
 */
export async function withFrameRenderer<Result>(
  { layers, turntableColorIndex }: Artwork,
  sizePx: number,
  options: TaskOptions,
  produceFrames: (renderFrame: RenderFrame) => Promise<Result>,
): Promise<Result> {
  const frame = new FrameSurface(sizePx, 'opaque');
  try {
    const rasterSizePx = Math.min(sizePx * SUPERSAMPLING_FACTOR, MAX_RASTER_SIZE_PX);
    const image = await renderLayers(layers, rasterSizePx, options);
    try {
      return await produceFrames((angleDeg) => {
        frame.draw({ image, turntableColorIndex, angleDeg });
        return frame;
      });
    } finally {
      image.dispose();
    }
  } finally {
    frame.dispose();
  }
}
