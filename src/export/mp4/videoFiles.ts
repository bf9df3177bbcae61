import { ImageFormat } from '@shopify/react-native-skia';

import type { AudioSource } from '../../services/AudioService';
import {
  countVideoFrames,
  getVideoBitrate,
  type VideoFrame,
} from '../../services/VideoEncoderService';
import type { ExportContext, ExportJobResult } from '../ExportJob';
import type { FrameSurface } from '../FrameSurface';
import { assertAvailableSpace } from '../storageSpace';
import { createAudioPlan } from './createAudioPlan';

export interface VideoFormat {
  readonly sizePx: number;
  readonly frameRate: number;
}

export interface VideoMusic {
  readonly source: AudioSource;
  readonly durationMs: number;
  /** The Player's rate for this track and gear. */
  readonly rate: number;
}

export interface FrameFileOptions extends VideoFormat {
  readonly durationS: number;
  /** The number of images that the job will write. */
  readonly imageCount: number;
  /** From 0 to 100. */
  readonly jpegQuality: number;
}

/** Writes the next image as a temporary file and resolves to its URI. */
export type WriteFrameFile = (frame: FrameSurface) => Promise<string>;

// Adding audio on iOS copies the video track, so two copies exist for a moment.
const VIDEO_COPY_COUNT = 2;

/**
 * Each write first checks that the remaining images, at this image's size, and the video fit. A job
 * that cannot finish therefore rejects with `ENOSPC` early, and never fills the disk.
 */
export function createFrameFileWriter(
  { sizePx, frameRate, durationS, imageCount, jpegQuality }: FrameFileOptions,
  { services, getTemporaryUri }: ExportContext,
): WriteFrameFile {
  const videoByteCount = (VIDEO_COPY_COUNT * getVideoBitrate(sizePx, frameRate) * durationS) / 8;
  let imageIndex = 0;
  return async (frame) => {
    const bytes = frame.encodeImage(ImageFormat.JPEG, jpegQuality);
    const remainingByteCount = bytes.length * (imageCount - imageIndex);
    await assertAvailableSpace(services.files, remainingByteCount + videoByteCount);
    const uri = getTemporaryUri(`frame-${imageIndex}.jpg`);
    await services.files.writeBytes(uri, bytes);
    imageIndex += 1;
    return uri;
  };
}

/** Writes `frames` to `context.outputUri`, with `music` looped or trimmed to their duration. */
export async function encodeVideoFile(
  frames: readonly VideoFrame[],
  music: VideoMusic | null,
  { sizePx, frameRate }: VideoFormat,
  { services, outputUri, signal, onProgress }: ExportContext,
): Promise<ExportJobResult> {
  const durationMs = (countVideoFrames(frames) * 1000) / frameRate;
  const audioUri = music && (await services.audio.resolveFileUri(music.source));
  let actualSizePx = sizePx;
  await services.videoEncoder.encode(frames, audioUri, sizePx, {
    outputUri,
    framesPerSecond: frameRate,
    audioPlan: music && createAudioPlan(music.durationMs, music.rate, durationMs),
    signal,
    onProgress,
    onSizeFallback: (fallbackSizePx) => {
      actualSizePx = fallbackSizePx;
    },
  });
  return { sizePx: actualSizePx };
}
