import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { probeMedia } from '../../e2e/support/media';
import type { Mp4Input } from '../../src/export/mp4/exportMp4';
import { BUILT_IN_TRACK_DURATION_MS } from '../../src/model/music';
import { getMusicRate, getRevolutionsPerSecond } from '../../src/model/playback';
import type { Gear } from '../../src/model/settings';
import { encodeWithFfmpeg } from './encodeWithFfmpeg';
import { createMp4Job, runVideoJob } from './runVideoJob';

const LOOP_PATH = join(__dirname, '../../assets/music/lantern.wav');
/** ffmpeg's tempo filter and AAC each round to whole blocks of samples. */
const AUDIO_TOLERANCE_S = 0.07;
const outputDirectory = mkdtempSync(join(tmpdir(), 'spin-art-mp4-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

async function exportAndProbe(
  gear: Gear,
  input: Partial<Mp4Input>,
  motionOverrides: Partial<Mp4Input['motion']> = {},
) {
  const revolutionDurationS = 1 / getRevolutionsPerSecond(gear);
  const motion = { revolutionDurationS, frameRate: 30, strobeStepCount: null, ...motionOverrides };
  const rate = getMusicRate(gear);
  const music = { source: LOOP_PATH, durationMs: BUILT_IN_TRACK_DURATION_MS, rate };
  const { encodeCall } = await runVideoJob(createMp4Job({ ...input, motion, music }));
  const outputPath = join(outputDirectory, 'video.mp4');
  encodeWithFfmpeg(encodeCall, LOOP_PATH, outputPath);

  const { streams, ...video } = probeMedia(outputPath);
  const getDurationS = (type: string) =>
    Number(streams.find(({ codec_type }) => codec_type === type)?.duration);
  return { ...video, videoDurationS: getDurationS('video'), audioDurationS: getDurationS('audio') };
}

test.each([
  { gear: 1, sizePx: 720, durationS: 4 },
  { gear: 2, sizePx: 1024, durationS: 2 },
  { gear: 3, sizePx: 1440, durationS: 1 },
] as const)(
  'one revolution in gear $gear at $sizePx px lasts $durationS s with its music',
  async ({ gear, sizePx, durationS }) => {
    const media = await exportAndProbe(gear, { sizePx });

    expect(media).toMatchObject({
      widthPx: sizePx,
      heightPx: sizePx,
      frameCount: 30 * durationS,
      videoDurationS: durationS,
    });
    expect(Math.abs(media.audioDurationS - durationS)).toBeLessThan(AUDIO_TOLERANCE_S);
  },
);

describe.each([1, 2, 3] as const)('gear %d', (gear) => {
  test.each([8, 16, 32])('a %d s video has music of the same length', async (durationS) => {
    const media = await exportAndProbe(gear, { durationS });

    expect(media).toMatchObject({ frameCount: 30 * durationS, videoDurationS: durationS });
    expect(Math.abs(media.audioDurationS - durationS)).toBeLessThan(AUDIO_TOLERANCE_S);
  });
});

test('Smooth with seven Strobe steps keeps the exact duration', async () => {
  const media = await exportAndProbe(3, { durationS: 8 }, { frameRate: 60, strobeStepCount: 7 });

  expect(media).toMatchObject({ frameCount: 480, videoDurationS: 8 });
});
