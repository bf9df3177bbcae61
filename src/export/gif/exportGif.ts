import { getPaintHex, getTurntableHex, parseHex, type Rgb } from '../../model/colors';
import { getPaintedLayers } from '../../model/disc';
import { createSliceScheduler } from '../createSliceScheduler';
import {
  createStageOptions,
  type Artwork,
  type ExportContext,
  type ExportJobResult,
  type TaskOptions,
} from '../ExportJob';
import { createGifSchedule, type ExportMotion, type GifFrame } from '../frameSchedule';
import { getCornerHex } from '../getCornerHex';
import { assertAvailableSpace, writeOutputFile } from '../storageSpace';
import { withFrameRenderer, type RenderFrame } from '../withFrameRenderer';
import { createGifEncoder } from './createGifEncoder';

export const GIF_SIZE_PX = 480;
const RENDERING_FRACTION = 0.15;
// The size of an almost empty frame. A disk that lacks even this is reported before the work.
const MIN_FRAME_BYTE_COUNT = 5000;
// At an oblique angle the sample contains the edge colors that resampling creates.
export const PALETTE_SAMPLE_ANGLE_DEG = 17;

export interface GifInput {
  readonly artwork: Artwork;
  readonly motion: ExportMotion;
}

export async function exportGif(
  { artwork, motion }: GifInput,
  context: ExportContext,
): Promise<ExportJobResult> {
  const schedule = createGifSchedule(motion);
  await assertAvailableSpace(context.services.files, schedule.length * MIN_FRAME_BYTE_COUNT);

  const renderOptions = createStageOptions(context, 0, RENDERING_FRACTION);
  const encodeOptions = createStageOptions(context, RENDERING_FRACTION, 1);
  const bytes = await withFrameRenderer(artwork, GIF_SIZE_PX, renderOptions, (renderFrame) =>
    encodeFrames(schedule, renderFrame, getExactColors(artwork), encodeOptions),
  );
  await writeOutputFile(context, bytes);
  return { sizePx: GIF_SIZE_PX };
}

async function encodeFrames(
  schedule: readonly GifFrame[],
  renderFrame: RenderFrame,
  exactColors: readonly Rgb[],
  options: TaskOptions,
): Promise<Uint8Array> {
  const yieldIfDue = createSliceScheduler(options);
  const sampleRgbaBytes = renderFrame(PALETTE_SAMPLE_ANGLE_DEG).readRgbaBytes();
  const encoder = createGifEncoder({ sizePx: GIF_SIZE_PX, sampleRgbaBytes, exactColors });
  for (const [index, { angleDeg, delayCs }] of schedule.entries()) {
    await yieldIfDue(index / schedule.length);
    encoder.addFrame(renderFrame(angleDeg).readRgbaBytes(), delayCs);
  }
  return encoder.finish();
}

/** The turntable, the corners and each paint in use. */
export function getExactColors({ layers, turntableColorIndex }: Artwork): Rgb[] {
  const hexColors = new Set([
    getTurntableHex(turntableColorIndex),
    getCornerHex(turntableColorIndex),
  ]);
  for (const layer of getPaintedLayers(layers)) {
    for (const stroke of layer.strokes) hexColors.add(getPaintHex(stroke.colorIndex));
  }
  return [...hexColors].map(parseHex);
}
