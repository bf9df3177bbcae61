import type { Rgb } from '../../model/colors';

/**
 * A pixel is one little-endian RGBA word: red is its lowest byte. A cell is the set of colors that
 * share the top 6 bits of each channel, which is finer than the eye separates in a gradient.
 */
export const CELL_COUNT = 64 ** 3;

export function packPixel([red, green, blue]: Rgb): number {
  return (0xff << 24) | (blue << 16) | (green << 8) | red;
}

export function unpackPixel(pixel: number): Rgb {
  return [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
}

export function getCellIndex(pixel: number): number {
  return ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
}
