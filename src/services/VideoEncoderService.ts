export interface VideoFrame {
  /** An opaque, square sRGB image file. The same file may appear in many entries. */
  readonly uri: string;
  /** Number of consecutive video frames that show the image; at least 1. */
  readonly repeatCount: number;
}

export interface AudioPlan {
  /** Tempo factor from 0.5 to 2. The pitch does not change. */
  readonly rate: number;
  /**
   * Consecutive segments, each read from the start of the audio file. They are measured in source
   * time, so they sum to the video duration × `rate`.
   */
  readonly segmentDurationsMs: readonly number[];
}

export interface VideoEncodeOptions {
  /** Must not exist yet. Missing parent directories are created. */
  readonly outputUri: string;
  readonly framesPerSecond: number;
  /** Null if and only if `audioUri` is null. */
  readonly audioPlan: AudioPlan | null;
  readonly signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  readonly onProgress: (fraction: number) => void;
  /** Called before `encode` resolves if the device's encoder substituted another size. */
  readonly onSizeFallback: (actualSizePx: number) => void;
}

export type VideoEncoderErrorCode =
  'ENOSPC' | 'ERR_CANCELLED' | 'ERR_UNSUPPORTED_SIZE' | 'ERR_AUDIO' | 'ERR_ENCODE';

export interface VideoEncoderService {
  /**
   * Writes a square MP4 (H.264 tagged BT.709, AAC) and resolves to `options.outputUri`. Rejects
   * with an error whose `code` is a `VideoEncoderErrorCode`, and then leaves no output file.
   */
  encode(
    frames: readonly VideoFrame[],
    audioUri: string | null,
    sizePx: number,
    options: VideoEncodeOptions,
  ): Promise<string>;
}

export function createVideoEncoderError(code: VideoEncoderErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function countVideoFrames(frames: readonly Pick<VideoFrame, 'repeatCount'>[]): number {
  return frames.reduce((frameCount, frame) => frameCount + frame.repeatCount, 0);
}

/** Thin, saturated lines in constant rotation need several times the bitrate of camera video. */
const BITS_PER_PIXEL = 0.25;

/** The average bitrate in bit/s that an encoder is asked for. */
export function getVideoBitrate(sizePx: number, framesPerSecond: number): number {
  return Math.round(sizePx * sizePx * framesPerSecond * BITS_PER_PIXEL);
}
