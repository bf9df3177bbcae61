import { execFileSync } from 'node:child_process';

import { getPaintHex } from '../../src/model/colors';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import type { Point } from './createPointerInput';

export interface MediaStream {
  readonly codec_type: 'video' | 'audio';
  readonly codec_name: string;
  readonly width?: number;
  readonly height?: number;
  readonly color_space?: string;
  readonly duration?: string;
  readonly nb_read_frames: string;
}

export interface MediaInfo {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly frameCount: number;
  /** NaN for a still image. */
  readonly durationS: number;
  readonly streams: readonly MediaStream[];
}

export interface RgbaImage {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly pixels: Uint8Array;
}

/** The paint of a fresh installation. */
export const PAINT_HEX = getPaintHex(DEFAULT_SETTINGS.paintColorIndex);

const MAX_OUTPUT_BYTE_COUNT = 2 ** 30;

/** Reads a PNG, GIF or MP4 with ffprobe, which shares no code with the app's encoders. */
export function probeMedia(filePath: string): MediaInfo {
  const options = ['-v', 'error', '-count_frames', '-show_streams', '-show_format', '-of', 'json'];
  const { streams, format } = JSON.parse(
    execFileSync('ffprobe', [...options, filePath], { encoding: 'utf8' }),
  ) as { streams: MediaStream[]; format: { duration?: string } };
  const video = streams.find((stream) => stream.codec_type === 'video');
  if (!video) throw new Error(`No video stream in filePath ${filePath}`);
  return {
    widthPx: Number(video.width),
    heightPx: Number(video.height),
    frameCount: Number(video.nb_read_frames),
    durationS: Number(format.duration),
    streams,
  };
}

/** Decodes every frame of a PNG, GIF or MP4 with ffmpeg. */
export function decodeFrames(filePath: string): RgbaImage[] {
  const { widthPx, heightPx, frameCount } = probeMedia(filePath);
  const options = ['-fps_mode', 'passthrough', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', filePath, ...options], {
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  const frameByteCount = widthPx * heightPx * 4;
  return Array.from({ length: frameCount }, (_, index) => ({
    widthPx,
    heightPx,
    pixels: bytes.subarray(index * frameByteCount, (index + 1) * frameByteCount),
  }));
}

export function decodeImage(filePath: string): RgbaImage {
  return decodeFrames(filePath)[0]!;
}

/** Returns red, green, blue and alpha, each from 0 to 255. */
export function getPixel({ widthPx, pixels }: RgbaImage, { x, y }: Point): number[] {
  const offset = (Math.round(y) * widthPx + Math.round(x)) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}

/** Finds the opaque pixels within `tolerance` of `hexColor` (`#RRGGBB`) in each channel. */
export function findPixels(image: RgbaImage, hexColor: string, tolerance = 12): Point[] {
  const expectedChannels = [...Buffer.from(hexColor.slice(1), 'hex'), 255];
  const points: Point[] = [];
  for (let index = 0; index < image.widthPx * image.heightPx; index += 1) {
    const isMatch = expectedChannels.every(
      (expected, channel) => Math.abs(image.pixels[index * 4 + channel]! - expected) <= tolerance,
    );
    if (isMatch) points.push({ x: index % image.widthPx, y: Math.floor(index / image.widthPx) });
  }
  return points;
}
