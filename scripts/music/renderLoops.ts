import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { BUILT_IN_TRACKS, type BuiltInTrackId } from '../../src/model/music';
import { mixScore, type Score } from './mixScore';
import { CAROUSEL } from './scores/carousel';
import { FIREFLY } from './scores/firefly';
import { LANTERN } from './scores/lantern';
import { ORBIT } from './scores/orbit';
import { SAMPLE_RATE_HZ } from './synthesis';

const SCORES: Record<BuiltInTrackId, Score> = {
  lantern: LANTERN,
  carousel: CAROUSEL,
  orbit: ORBIT,
  firefly: FIREFLY,
};
const OUTPUT_DIRECTORY = join(__dirname, '../../assets/music');
const TARGET_LOUDNESS_LUFS = -16;
const MAX_PEAK_DBFS = -1;

/** Passes interleaved stereo `samples` to ffmpeg and returns its log. */
function runFfmpeg(samples: Float32Array, outputArguments: readonly string[]): string {
  const inputArguments = ['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', '2', '-i', '-'];
  const { error, status, stderr } = spawnSync(
    'ffmpeg',
    ['-y', ...inputArguments, ...outputArguments],
    {
      input: samples,
    },
  );
  if (error) throw error;
  if (status !== 0) throw new Error(`ffmpeg exited with status ${status}: ${stderr}`);
  return stderr.toString();
}

for (const { id } of BUILT_IN_TRACKS) {
  const mix = mixScore(SCORES[id]);
  const samples = Float32Array.from(
    { length: 2 * mix[0].length },
    (_, index) => mix[index % 2]![index >> 1]!,
  );

  const log = runFfmpeg(samples, ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']);
  const gainDb = TARGET_LOUDNESS_LUFS - Number(/I: +(\S+) LUFS/.exec(log)![1]);
  const peakDbfs = Number(/Peak: +(\S+) dBFS/.exec(log)![1]) + gainDb;
  if (peakDbfs > MAX_PEAK_DBFS) {
    throw new Error(`Loop ${id} peaks at ${peakDbfs} dBFS; the maximum is ${MAX_PEAK_DBFS} dBFS`);
  }

  const outputPath = join(OUTPUT_DIRECTORY, `${id}.wav`);
  runFfmpeg(samples, ['-af', `volume=${gainDb}dB`, '-c:a', 'pcm_s16le', '-bitexact', outputPath]);
  console.log(`${id}: ${TARGET_LOUDNESS_LUFS} LUFS, true peak ${peakDbfs.toFixed(1)} dBFS`);
}
