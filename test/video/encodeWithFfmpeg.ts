import { execFileSync } from 'node:child_process';

import type { AudioPlan } from '../../src/services/VideoEncoderService';
import type { EncodeCall } from '../fakes/createFakeVideoEncoderService';

function createAudioFilter({ rate, segmentDurationsMs }: AudioPlan) {
  const segments = segmentDurationsMs.map(
    (durationMs, index) => `[1:a]atrim=duration=${durationMs / 1000}[segment${index}]`,
  );
  const labels = segmentDurationsMs.map((_, index) => `[segment${index}]`).join('');
  const joined = `${labels}concat=n=${segments.length}:v=0:a=1,atempo=${rate}`;
  return [...segments, joined].join(';');
}

/**
 * Does with ffmpeg what the native encoders do with one request. Neither track is trimmed to the
 * other, so a wrong frame list or audio plan shows in the file's durations.
 */
export function encodeWithFfmpeg(call: EncodeCall, audioPath: string, outputPath: string) {
  const images = call.frames.flatMap(({ bytes, repeatCount }) => Array(repeatCount).fill(bytes));
  const videoInput = ['-f', 'jpeg_pipe', '-framerate', `${call.framesPerSecond}`, '-i', '-'];
  const audioInput = call.audioPlan
    ? ['-i', audioPath, '-filter_complex', createAudioFilter(call.audioPlan), '-c:a', 'aac']
    : [];
  const videoOutput = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];
  execFileSync(
    'ffmpeg',
    ['-y', '-v', 'error', ...videoInput, ...audioInput, ...videoOutput, outputPath],
    { input: Buffer.concat(images) },
  );
}
