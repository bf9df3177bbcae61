import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { getTurntableHex } from '../model/colors';
import type { Disc } from '../model/records';
import { renderLayers, type RenderOptions } from './renderLayers';
import { createDiscSurface, drawDiscImage } from './surfaces';

const THUMBNAIL_SIZE_PX = 448;
const JPEG_QUALITY = 88;

/** Resolves to the data URI of an opaque square picture of the disc at angle 0. */
export async function renderThumbnail(
  disc: Pick<Disc, 'layers' | 'turntableColorIndex'>,
  options?: RenderOptions,
): Promise<string> {
  const paintImage = await renderLayers(disc.layers, THUMBNAIL_SIZE_PX, options);
  const surface = createDiscSurface(THUMBNAIL_SIZE_PX);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(getTurntableHex(disc.turntableColorIndex)));
  drawDiscImage(canvas, paintImage);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  for (const resource of [image, surface, paintImage]) resource.dispose();
  return `data:image/jpeg;base64,${base64}`;
}
