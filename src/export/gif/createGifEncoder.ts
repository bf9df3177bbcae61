import type { Rgb } from '../../model/colors';
import { concatenateBytes } from '../concatenateBytes';
import { createLzwCompressor } from './createLzwCompressor';
import { createPalette } from './createPalette';
import { createPaletteMapper } from './createPaletteMapper';
import { createFrameBlocks, createHeaderBlocks, GIF_TRAILER, TRANSPARENT_INDEX } from './gifBlocks';

export interface GifEncoder {
  /** `rgbaBytes` must stay unchanged until the next frame has been added. */
  addFrame(rgbaBytes: Uint8Array, delayCs: number): void;
  /** Returns the file, which loops forever. */
  finish(): Uint8Array;
}

export interface GifEncoderOptions {
  readonly sizePx: number;
  /** A representative frame, from which the global palette is computed. */
  readonly sampleRgbaBytes: Uint8Array;
  /** Colors to reproduce without error. */
  readonly exactColors: readonly Rgb[];
}

/** Encodes opaque square frames with one global palette. */
export function createGifEncoder(options: GifEncoderOptions): GifEncoder {
  const { sizePx, sampleRgbaBytes, exactColors } = options;
  const palette = createPalette(viewAsPixels(sampleRgbaBytes), exactColors);
  const mapPixels = createPaletteMapper(palette, exactColors);
  const indexes = new Uint8Array(sizePx * sizePx);
  const compressIndexes = createLzwCompressor(indexes.length);
  const blocks = [createHeaderBlocks(sizePx, palette)];
  // No opaque pixel is 0, so the first frame is written in full.
  let previousPixels: Int32Array = new Int32Array(indexes.length);

  return {
    addFrame(rgbaBytes, delayCs) {
      const pixels = viewAsPixels(rgbaBytes);
      // The ends of a row hold the corners and the disc's edge, which rarely change. Unchanged
      // pixels between strokes are written in full, because transparency would split their runs.
      indexes.fill(TRANSPARENT_INDEX);
      for (let rowStart = 0; rowStart < indexes.length; rowStart += sizePx) {
        const { start, end } = findChangedRange(
          pixels,
          previousPixels,
          rowStart,
          rowStart + sizePx,
        );
        mapPixels(pixels.subarray(start, end), indexes.subarray(start, end));
      }
      previousPixels = pixels;
      blocks.push(createFrameBlocks(sizePx, delayCs, compressIndexes(indexes)));
    },
    finish: () => concatenateBytes([...blocks, GIF_TRAILER]),
  };
}

/** Narrows the offsets `start` to `end` until the frames differ at both ends. */
function findChangedRange(
  pixels: Int32Array,
  previousPixels: Int32Array,
  start: number,
  end: number,
): { start: number; end: number } {
  while (start < end && pixels[start] === previousPixels[start]) start++;
  while (end > start && pixels[end - 1] === previousPixels[end - 1]) end--;
  return { start, end };
}

function viewAsPixels({ buffer, byteOffset, byteLength }: Uint8Array): Int32Array {
  return new Int32Array(buffer, byteOffset, byteLength / Int32Array.BYTES_PER_ELEMENT);
}
