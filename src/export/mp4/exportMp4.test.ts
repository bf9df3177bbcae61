import { decodePixels, getColorDistance } from '../../../test/driver/pixels';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createMp4Job, runVideoJob } from '../../../test/video/runVideoJob';
import { countVideoFrames } from '../../services/VideoEncoderService';

const YELLOW = '#FFC93C';

test('one revolution in gear 3 is 30 frames at 30 fps', async () => {
  const { encodeCall } = await runVideoJob(createMp4Job());

  expect(countVideoFrames(encodeCall.frames)).toBe(30);
  expect(encodeCall.framesPerSecond).toBe(30);
});

test('Smooth renders 60 different frames per second', async () => {
  const motion = { revolutionDurationS: 1, frameRate: 60, strobeStepCount: null };

  const { encodeCall } = await runVideoJob(createMp4Job({ motion }));

  expect(new Set(encodeCall.frames.map(({ bytes }) => bytes.join())).size).toBe(60);
  expect(encodeCall.framesPerSecond).toBe(60);
});

test('frame i of n shows the disc turned clockwise by i × 360 / n', async () => {
  const { encodeCall } = await runVideoJob(createMp4Job());

  const { getHexAt } = decodePixels(encodeCall.frames[10]!.bytes);
  expect(getColorDistance(getHexAt({ x: -50, y: 87 }), YELLOW)).toBeLessThan(30);
});

test('a 32 s video lists the files of one revolution 32 times', async () => {
  const { encodeCall } = await runVideoJob(createMp4Job({ durationS: 32 }));

  const uris = encodeCall.frames.map(({ uri }) => uri);
  expect(new Set(uris).size).toBe(30);
  expect(uris).toEqual(Array(32).fill(uris.slice(0, 30)).flat());
});

test('Strobe holds one image per step and keeps the duration', async () => {
  const motion = { revolutionDurationS: 1, frameRate: 30, strobeStepCount: 4 };

  const { encodeCall } = await runVideoJob(createMp4Job({ motion }));

  expect(encodeCall.frames.map(({ repeatCount }) => repeatCount)).toEqual([8, 7, 8, 7]);
});

test('the music is looped at its rate for the whole video', async () => {
  const music = { source: 'file:///track.mp3', durationMs: 10_000, rate: 2 };

  const { encodeCall } = await runVideoJob(createMp4Job({ music, durationS: 8 }));

  expect(encodeCall).toMatchObject({
    audioUri: 'file:///track.mp3',
    audioPlan: { rate: 2, segmentDurationsMs: [10_000, 6000] },
  });
});

test('a video without music has no audio plan', async () => {
  const { encodeCall } = await runVideoJob(createMp4Job());

  expect(encodeCall).toMatchObject({ audioUri: null, audioPlan: null });
});

test('the result reports a size that the encoder substituted', async () => {
  const services = createFakeServices();
  services.videoEncoder.maxSizePx = 64;

  const { file } = await runVideoJob(createMp4Job(), { services });

  expect(file.sizePx).toBe(64);
});

test('progress never decreases and ends at 1', async () => {
  const fractions: number[] = [];

  await runVideoJob(createMp4Job(), { onProgress: (fraction) => void fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('only the video remains after a successful job', async () => {
  const services = createFakeServices();

  const { file } = await runVideoJob(createMp4Job(), { services });

  expect(services.files.listUris('cache')).toEqual([file.uri]);
});

test('a video that cannot fit is refused before any file is written', async () => {
  const services = createFakeServices();
  services.files.availableByteCount = 20_000_000;
  const writeBytes = jest.spyOn(services.files, 'writeBytes');

  const result = runVideoJob(createMp4Job({ sizePx: 720, durationS: 32 }), { services });

  await expect(result).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(writeBytes).not.toHaveBeenCalled();
});

test('ENOSPC from the encoder leaves no file', async () => {
  const services = createFakeServices();
  services.videoEncoder.outcome = 'ENOSPC';

  const result = runVideoJob(createMp4Job(), { services });

  await expect(result).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(services.files.listUris('cache')).toEqual([]);
});

test('cancelling while the encoder runs leaves no file', async () => {
  const services = createFakeServices();
  services.videoEncoder.outcome = 'pending';
  const controller = new AbortController();
  const abortOnceEncoding = () => {
    if (services.videoEncoder.calls.length > 0) controller.abort();
  };

  const result = runVideoJob(createMp4Job(), {
    services,
    signal: controller.signal,
    onProgress: abortOnceEncoding,
  });

  await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
  expect(services.files.listUris('cache')).toEqual([]);
});
