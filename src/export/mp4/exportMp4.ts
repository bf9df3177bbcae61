import type { VideoFrame } from '../../services/VideoEncoderService';
import { createSliceScheduler } from '../createSliceScheduler';
import {
  createStageOptions,
  type Artwork,
  type ExportContext,
  type ExportJobResult,
} from '../ExportJob';
import { createFrameSchedule, type ExportMotion } from '../frameSchedule';
import { withFrameRenderer } from '../withFrameRenderer';
import { createFrameFileWriter, encodeVideoFile, type VideoMusic } from './videoFiles';

// Above the quality of the H.264 stream, so that the intermediate files add no visible loss.
export const JPEG_QUALITY = 95;
const RENDERING_END_FRACTION = 0.1;
const FRAME_FILES_END_FRACTION = 0.6;

export interface Mp4Input {
  readonly artwork: Artwork;
  readonly motion: ExportMotion;
  readonly sizePx: number;
  /** A whole number of revolutions; null is one revolution. */
  readonly durationS: number | null;
  readonly music: VideoMusic | null;
}

/** Renders one revolution to image files, which the encoder repeats for the whole duration. */
export async function exportMp4(input: Mp4Input, context: ExportContext): Promise<ExportJobResult> {
  const { artwork, motion, sizePx, music } = input;
  const durationS = input.durationS ?? motion.revolutionDurationS;
  const format = { sizePx, frameRate: motion.frameRate };
  const schedule = createFrameSchedule(motion);
  const writeFrameFile = createFrameFileWriter(
    { ...format, durationS, imageCount: schedule.length, jpegQuality: JPEG_QUALITY },
    context,
  );

  const revolution: VideoFrame[] = [];
  const renderOptions = createStageOptions(context, 0, RENDERING_END_FRACTION);
  await withFrameRenderer(artwork, sizePx, renderOptions, async (renderFrame) => {
    const yieldIfDue = createSliceScheduler(
      createStageOptions(context, RENDERING_END_FRACTION, FRAME_FILES_END_FRACTION),
    );
    for (const [index, { angleDeg, repeatCount }] of schedule.entries()) {
      await yieldIfDue(index / schedule.length);
      revolution.push({ uri: await writeFrameFile(renderFrame(angleDeg)), repeatCount });
    }
  });

  const revolutionCount = Math.round(durationS / motion.revolutionDurationS);
  const frames = Array.from({ length: revolutionCount }, () => revolution).flat();
  const encodeOptions = createStageOptions(context, FRAME_FILES_END_FRACTION, 1);
  return encodeVideoFile(frames, music, format, { ...context, ...encodeOptions });
}
