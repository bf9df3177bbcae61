import { buildSampleDisc } from '../../../test/builders/sampleDiscs';
import { decodePixels } from '../../../test/driver/pixels';
import { exportBytes } from '../../../test/export/exportBytes';
import { readGifDelays } from '../../../test/export/readGifDelays';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { runExportJob } from '../runExportJob';
import { exportGif } from './exportGif';

const INPUT = {
  artwork: buildSampleDisc(),
  motion: { revolutionDurationS: 1, frameRate: 15, strobeStepCount: 4 },
};

const createGifBytes = () => exportBytes('gif', (context) => exportGif(INPUT, context));

test('Strobe gives one frame per step', async () => {
  expect(readGifDelays(await createGifBytes())).toEqual([25, 25, 25, 25]);
});

test('the corners are an opaque shade of the turntable', async () => {
  const { getRgbaHexAt } = decodePixels(await createGifBytes());

  expect(getRgbaHexAt({ x: 170, y: 170 })).toBe('#09090CFF');
});

test('the GIF loops forever', async () => {
  const text = Buffer.from(await createGifBytes()).toString('latin1');

  expect(text).toContain('NETSCAPE2.0\x03\x01\x00\x00');
});

test('an abort during encoding stops the job before the next frame', async () => {
  const controller = new AbortController();
  const fractions: number[] = [];
  const input = { ...INPUT, motion: { ...INPUT.motion, strobeStepCount: null } };

  const result = runExportJob((context) => exportGif(input, context), {
    services: createFakeServices(),
    format: 'gif',
    title: 'Sample',
    signal: controller.signal,
    onProgress(fraction) {
      fractions.push(fraction);
      if (fraction > 0.3) controller.abort();
    },
  });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(fractions.filter((fraction) => fraction > 0.3)).toHaveLength(1);
});
