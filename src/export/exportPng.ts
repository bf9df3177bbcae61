import { ImageFormat } from '@shopify/react-native-skia';

import { renderLayers } from '../rendering/renderLayers';
import {
  createStageOptions,
  type Artwork,
  type ExportContext,
  type ExportJobResult,
} from './ExportJob';
import { FrameSurface } from './FrameSurface';
import { writeOutputFile } from './storageSpace';

export const PNG_SIZE_PX = 1440;
const RENDERING_FRACTION = 0.9;

export async function exportPng(
  { layers, turntableColorIndex }: Artwork,
  context: ExportContext,
): Promise<ExportJobResult> {
  const frame = new FrameSurface(PNG_SIZE_PX, 'transparent');
  try {
    const renderOptions = createStageOptions(context, 0, RENDERING_FRACTION);
    const image = await renderLayers(layers, PNG_SIZE_PX, renderOptions);
    frame.draw({ image, turntableColorIndex, angleDeg: 0 });
    image.dispose();
    await writeOutputFile(context, frame.encodeImage(ImageFormat.PNG));
    return { sizePx: PNG_SIZE_PX };
  } finally {
    frame.dispose();
  }
}
