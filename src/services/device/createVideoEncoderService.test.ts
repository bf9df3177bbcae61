import { VideoEncoder } from '../../../modules/video-encoder';
import type { VideoEncodeOptions } from '../VideoEncoderService';
import { createVideoEncoderService } from './createVideoEncoderService';

jest.mock('expo', () => {
  const module = { encode: jest.fn(), cancel: jest.fn(), addListener: jest.fn() };
  return { requireNativeModule: () => module };
});

const nativeModule = jest.mocked(VideoEncoder);
const removeListener = jest.fn();
const FRAMES = [{ uri: 'file:///cache/0.jpg', repeatCount: 30 }];
const OUTPUT_URI = 'file:///cache/disc.mp4';

function encodeSample(overrides: Partial<VideoEncodeOptions> = {}, audioUri: string | null = null) {
  return createVideoEncoderService().encode(FRAMES, audioUri, 1440, {
    outputUri: OUTPUT_URI,
    framesPerSecond: 30,
    audioPlan: null,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    onSizeFallback: jest.fn(),
    ...overrides,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.encode.mockResolvedValue(1440);
  nativeModule.addListener.mockReturnValue({ remove: removeListener });
});

test('passes the audio file and its plan as one record', async () => {
  await encodeSample({ audioPlan: { rate: 2, segmentDurationsMs: [2000] } }, 'file:///loop.wav');

  expect(nativeModule.encode.mock.calls[0]![0].audio).toEqual({
    uri: 'file:///loop.wav',
    rate: 2,
    segmentDurationsMs: [2000],
  });
});

test('reports a size that the native encoder substituted', async () => {
  const onSizeFallback = jest.fn();
  nativeModule.encode.mockResolvedValue(1088);

  await encodeSample({ onSizeFallback });

  expect(onSizeFallback).toHaveBeenCalledWith(1088);
});

test('ignores the progress of another job', async () => {
  const onProgress = jest.fn();
  const result = encodeSample({ onProgress });
  const emitProgress = nativeModule.addListener.mock.calls[0]![1];

  emitProgress({ outputUri: 'file:///cache/other.mp4', fraction: 0.9 });
  emitProgress({ outputUri: OUTPUT_URI, fraction: 0.25 });
  await result;

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('aborting cancels the native job', async () => {
  const controller = new AbortController();
  const result = encodeSample({ signal: controller.signal });

  controller.abort();
  await result;

  expect(nativeModule.cancel).toHaveBeenCalledWith(OUTPUT_URI);
});

test('an aborted signal starts no native job', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(encodeSample({ signal: controller.signal })).rejects.toMatchObject({
    code: 'ERR_CANCELLED',
  });
  expect(nativeModule.encode).not.toHaveBeenCalled();
});

test('a failed job removes its progress listener', async () => {
  nativeModule.encode.mockRejectedValue({ code: 'ENOSPC' });

  await expect(encodeSample()).rejects.toEqual({ code: 'ENOSPC' });

  expect(removeListener).toHaveBeenCalledTimes(1);
});
