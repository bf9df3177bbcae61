import type { Rgb } from '../../model/colors';
import { CELL_COUNT, getCellIndex, packPixel, unpackPixel } from './colorCells';

// The last of GIF's 256 indexes is transparent.
const MAX_COLOR_COUNT = 255;
// A cluster with less variance is not split: the gain is invisible and each color enlarges the file.
const MIN_SPLIT_VARIANCE = 16;

interface ColorSample {
  readonly color: Rgb;
  readonly weight: number;
}

interface Cluster {
  readonly samples: readonly ColorSample[];
  readonly meanColor: Rgb;
  /** The channel with the largest variance. */
  readonly splitChannel: number;
  /** The squared error on `splitChannel`, or 0 if the cluster is not to be split. */
  readonly splitPriority: number;
}

/**
 * Returns `exactColors` followed by colors for the rest of `pixels`: antialiased edges and Glow
 * halos. Every frame is the same picture turned, so one frame's palette serves them all.
 */
export function createPalette(pixels: Int32Array, exactColors: readonly Rgb[]): Rgb[] {
  const samples = collectSamples(pixels, exactColors);
  const clusters = samples.length > 0 ? [createCluster(samples)] : [];
  while (exactColors.length + clusters.length < MAX_COLOR_COUNT) {
    clusters.sort((first, second) => first.splitPriority - second.splitPriority);
    if (!clusters.at(-1)?.splitPriority) break;
    clusters.push(...splitCluster(clusters.pop()!));
  }
  const meanColors = clusters.map(({ meanColor }) => roundColor(meanColor));
  return [...exactColors, ...meanColors];
}

/** Returns one sample for each occupied cell that holds none of `excludedColors`. */
function collectSamples(pixels: Int32Array, excludedColors: readonly Rgb[]): ColorSample[] {
  const pixelCounts = new Int32Array(CELL_COUNT);
  const firstPixels: number[] = [];
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index]!;
    if (pixelCounts[getCellIndex(pixel)]!++ === 0) firstPixels.push(pixel);
  }
  for (const color of excludedColors) pixelCounts[getCellIndex(packPixel(color))] = 0;
  return firstPixels
    .map((pixel) => ({ color: unpackPixel(pixel), weight: pixelCounts[getCellIndex(pixel)]! }))
    .filter(({ weight }) => weight > 0);
}

function createCluster(samples: readonly ColorSample[]): Cluster {
  const red = measureChannel(samples, 0);
  const green = measureChannel(samples, 1);
  const blue = measureChannel(samples, 2);
  const widest = [red, green, blue].reduce((first, second) =>
    second.variance > first.variance ? second : first,
  );
  return {
    samples,
    meanColor: [red.mean, green.mean, blue.mean],
    splitChannel: widest.channel,
    splitPriority: widest.variance < MIN_SPLIT_VARIANCE ? 0 : widest.variance * widest.totalWeight,
  };
}

interface ChannelStatistics {
  readonly channel: number;
  readonly totalWeight: number;
  readonly mean: number;
  readonly variance: number;
}

function measureChannel(samples: readonly ColorSample[], channel: number): ChannelStatistics {
  let totalWeight = 0;
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index++) {
    const { color, weight } = samples[index]!;
    const value = color[channel]!;
    totalWeight += weight;
    sum += weight * value;
    sumOfSquares += weight * value * value;
  }
  const mean = sum / totalWeight;
  return { channel, totalWeight, mean, variance: sumOfSquares / totalWeight - mean * mean };
}

function splitCluster({ samples, meanColor, splitChannel }: Cluster): Cluster[] {
  const threshold = meanColor[splitChannel]!;
  return [
    createCluster(samples.filter(({ color }) => color[splitChannel]! <= threshold)),
    createCluster(samples.filter(({ color }) => color[splitChannel]! > threshold)),
  ];
}

function roundColor([red, green, blue]: Rgb): Rgb {
  return [Math.round(red), Math.round(green), Math.round(blue)];
}
