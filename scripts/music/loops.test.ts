import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUILT_IN_TRACK_DURATION_MS, BUILT_IN_TRACKS } from '../../src/model/music';
import { SAMPLE_RATE_HZ } from './synthesis';

const WAV_HEADER_BYTE_COUNT = 44;

function readChannels(trackId: string) {
  const bytes = readFileSync(join(__dirname, `../../assets/music/${trackId}.wav`));
  const samples = new Int16Array(new Uint8Array(bytes.subarray(WAV_HEADER_BYTE_COUNT)).buffer);
  return [0, 1].map((channel) => samples.filter((_, index) => index % 2 === channel));
}

/** The second difference, which a discontinuity dominates. A negative index counts from the end. */
function getCurvature(samples: Int16Array, index: number) {
  return Math.abs(samples.at(index - 1)! - 2 * samples.at(index)! + samples.at(index + 1)!);
}

function getLevelDb(samples: Int16Array) {
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return 10 * Math.log10(meanSquare / 32_768 ** 2);
}

describe.each(BUILT_IN_TRACKS)('$title', ({ id }) => {
  const channels = readChannels(id);

  test('lasts exactly eight bars', () => {
    expect((channels[0]!.length / SAMPLE_RATE_HZ) * 1000).toBe(BUILT_IN_TRACK_DURATION_MS);
  });

  test('is as smooth at the seam as in the 5 ms on either side', () => {
    for (const samples of channels) {
      const nearbyIndexes = Array.from({ length: 160 }, (_, offset) => [offset + 1, -offset - 2]);
      const nearbyCurvatures = nearbyIndexes.flat().map((index) => getCurvature(samples, index));

      expect(getCurvature(samples, 0)).toBeLessThan(Math.max(...nearbyCurvatures));
    }
  });

  test('is within 2 dB of the common level', () => {
    for (const samples of channels) expect(Math.abs(getLevelDb(samples) + 18.5)).toBeLessThan(2);
  });
});
