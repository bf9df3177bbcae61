import { BlendMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { LiveRaster } from './LiveRaster';
import type { SceneImages } from './SceneRasters';
import { drawDiscImage, withPaint, type ImageOptions } from './surfaces';

export const ONION_SKIN_OPACITY = 0.38;

export interface SceneOptions extends Pick<ImageOptions, 'isMinified' | 'isUnscaled'> {
  /** The opacity of the layers below the active one, applied to them as a whole. */
  readonly belowOpacity: number;
  /** Strokes in progress on the active layer. */
  readonly liveRaster: LiveRaster | null;
  readonly isMagnified?: boolean;
}

/** Draws all paint on a canvas that is in disc space. Its cost is independent of the strokes. */
export function drawScene(canvas: SkCanvas, images: SceneImages, options: SceneOptions): void {
  const { belowOpacity, liveRaster, isMagnified, ...sampling } = options;
  const drawImage = (image: SkImage | null, opacity = 1): void => {
    if (image) drawDiscImage(canvas, image, { region: images.region, opacity, ...sampling });
  };

  drawImage(images.below, belowOpacity);
  if (liveRaster?.isErasing()) {
    // The outer layer confines the eraser to the active layer's pixels.
    canvas.saveLayer();
    drawImage(images.active);
    withPaint((paint) => {
      paint.setBlendMode(BlendMode.DstOut);
      canvas.saveLayer(paint);
    });
    liveRaster.draw(canvas, isMagnified);
    canvas.restore();
    canvas.restore();
  } else {
    drawImage(images.active);
    liveRaster?.draw(canvas, isMagnified);
  }
  drawImage(images.above);
}
