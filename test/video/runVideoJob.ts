import type { ExportJob } from '../../src/export/ExportJob';
import { exportMp4, type Mp4Input } from '../../src/export/mp4/exportMp4';
import { runExportJob } from '../../src/export/runExportJob';
import { buildDotDisc } from '../builders/sampleDiscs';
import { createFakeServices } from '../fakes/createFakeServices';

/** Frames are small, because their size does not affect the timing that most tests check. */
export function createMp4Job(overrides: Partial<Mp4Input> = {}): ExportJob {
  const input = {
    artwork: buildDotDisc(),
    motion: { revolutionDurationS: 1, frameRate: 30, strobeStepCount: null },
    sizePx: 96,
    durationS: null,
    music: null,
    ...overrides,
  };
  return (context) => exportMp4(input, context);
}

export async function runVideoJob(
  job: ExportJob,
  {
    services = createFakeServices(),
    signal = new AbortController().signal,
    onProgress = (_fraction: number) => {},
  } = {},
) {
  const options = { services, format: 'mp4', title: 'Sample', signal, onProgress } as const;
  const file = await runExportJob(job, options);
  return { file, encodeCall: services.videoEncoder.calls.at(-1)! };
}
