import type { Rgb } from '../../model/colors';
import { CELL_COUNT, getCellIndex, packPixel } from './colorCells';

const UNRESOLVED = -1;

/** Writes the palette index of each pixel to `indexes`. */
export type PaletteMapper = (pixels: Int32Array, indexes: Uint8Array) => void;

/**
 * The nearest palette color is searched once per cell, on first use. `exactColors` are in
 * `palette` and always map to themselves.
 */
export function createPaletteMapper(
  palette: readonly Rgb[],
  exactColors: readonly Rgb[],
): PaletteMapper {
  const findNearestIndex = createNearestColorSearch(palette);
  const lookupTable = new Int16Array(CELL_COUNT).fill(UNRESOLVED);
  for (const pixel of exactColors.map(packPixel)) {
    lookupTable[getCellIndex(pixel)] = findNearestIndex(pixel);
  }

  return (pixels, indexes) => {
    const pixelCount = pixels.length;
    let offset = 0;
    while (offset < pixelCount) {
      const pixel = pixels[offset]!;
      // `getCellIndex`, inlined: on Hermes the call costs as much as the rest of this loop.
      const cellIndex = ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
      let paletteIndex = lookupTable[cellIndex]!;
      if (paletteIndex === UNRESOLVED) {
        paletteIndex = findNearestIndex(pixel);
        lookupTable[cellIndex] = paletteIndex;
      }
      // Most pixels repeat their left neighbor, and this loop is several times cheaper.
      do {
        indexes[offset++] = paletteIndex;
      } while (pixels[offset] === pixel);
    }
  };
}

function createNearestColorSearch(palette: readonly Rgb[]): (pixel: number) => number {
  const reds = Uint8Array.from(palette, (color) => color[0]);
  const greens = Uint8Array.from(palette, (color) => color[1]);
  const blues = Uint8Array.from(palette, (color) => color[2]);
  const colorCount = palette.length;

  return (pixel) => {
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    let nearestIndex = 0;
    let minDistance = Infinity;
    for (let index = 0; index < colorCount; index++) {
      const redDelta = reds[index]! - red;
      if (redDelta * redDelta >= minDistance) continue;
      const greenDelta = greens[index]! - green;
      const blueDelta = blues[index]! - blue;
      const distance = redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta;
      if (distance < minDistance) {
        minDistance = distance;
        nearestIndex = index;
      }
    }
    return nearestIndex;
  };
}
