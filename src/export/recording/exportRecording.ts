import type { VideoFrame } from '../../services/VideoEncoderService';
import { createSliceScheduler } from '../createSliceScheduler';
import { createStageOptions, type ExportContext, type ExportJobResult } from '../ExportJob';
import { createFrameFileWriter, encodeVideoFile } from '../mp4/videoFiles';
import { getRecordingDurationS, type Recording, RECORDING_FRAME_RATE } from './Recording';
import { ReplayRenderer } from './ReplayRenderer';

// Lower than for a loop, because up to 3,600 images are on disk until the encoder has read them.
const JPEG_QUALITY = 85;
const FRAME_FILES_END_FRACTION = 0.7;

export interface RecordingInput {
  readonly recording: Recording;
  readonly sizePx: number;
}

/** Replays a recording as a silent MP4. A frame that did not change is written once. */
export async function exportRecording(
  { recording, sizePx }: RecordingInput,
  context: ExportContext,
): Promise<ExportJobResult> {
  const format = { sizePx, frameRate: RECORDING_FRAME_RATE };
  const imageCount = recording.frames.length;
  const durationS = getRecordingDurationS(recording);
  const writeFrameFile = createFrameFileWriter(
    { ...format, durationS, imageCount, jpegQuality: JPEG_QUALITY },
    context,
  );
  const yieldIfDue = createSliceScheduler(createStageOptions(context, 0, FRAME_FILES_END_FRACTION));

  const frames: VideoFrame[] = [];
  const renderer = new ReplayRenderer(sizePx);
  try {
    for (const [index, frame] of recording.frames.entries()) {
      const endSlice = (): Promise<void> => yieldIfDue(index / imageCount);
      await endSlice();
      const uri = await writeFrameFile(await renderer.renderFrame(frame, endSlice));
      frames.push({ uri, repeatCount: frame.repeatCount });
    }
  } finally {
    renderer.dispose();
  }

  const encodeOptions = createStageOptions(context, FRAME_FILES_END_FRACTION, 1);
  return encodeVideoFile(frames, null, format, { ...context, ...encodeOptions });
}
