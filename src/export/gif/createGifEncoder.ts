import type { Rgb } from '../../model/colors';
import { concatenateBytes } from '../concatenateBytes';
import { createLzwCompressor } from './createLzwCompressor';
import { createPalette } from './createPalette';
import { createPaletteMapper } from './createPaletteMapper';
import { createFrameBlocks, createHeaderBlocks, GIF_TRAILER } from './gifBlocks';

export interface GifEncoder {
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

  return {
    addFrame(rgbaBytes, delayCs) {
      mapPixels(viewAsPixels(rgbaBytes), indexes);
      blocks.push(createFrameBlocks(sizePx, delayCs, compressIndexes(indexes)));
    },
    finish: () => concatenateBytes([...blocks, GIF_TRAILER]),
  };
}

function viewAsPixels({ buffer, byteOffset, byteLength }: Uint8Array): Int32Array {
  return new Int32Array(buffer, byteOffset, byteLength / Int32Array.BYTES_PER_ELEMENT);
}
