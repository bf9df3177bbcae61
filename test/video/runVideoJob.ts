import type { ExportJob } from '../../src/export/ExportJob';
import { exportMp4, type Mp4Input } from '../../src/export/mp4/exportMp4';
import { runExportJob } from '../../src/export/runExportJob';
import { buildDot } from '../export/buildSampleDisc';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildDisc, buildStroke } from '../storage/discBuilders';

/** A yellow dot 100 pt to the right of the center. */
export const DOT_DISC = buildDisc([buildStroke({ geometry: buildDot(30, 100, 0) })]);

/** Frames are small, because their size does not affect the timing that most tests check. */
export function createMp4Job(overrides: Partial<Mp4Input> = {}): ExportJob {
  const input = {
    artwork: DOT_DISC,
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
