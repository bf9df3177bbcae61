import type { FileService } from '../../src/services/FileService';
import {
  type AudioPlan,
  createVideoEncoderError,
  type VideoEncoderErrorCode,
  type VideoEncoderService,
  type VideoFrame,
} from '../../src/services/VideoEncoderService';

export interface EncodeCall {
  /** `bytes` is read during the call, because the app deletes the frame files afterwards. */
  readonly frames: readonly (VideoFrame & { readonly bytes: Uint8Array })[];
  readonly audioUri: string | null;
  readonly audioPlan: AudioPlan | null;
  readonly sizePx: number;
  readonly framesPerSecond: number;
  readonly outputUri: string;
}

export interface FakeVideoEncoderService extends VideoEncoderService {
  readonly calls: EncodeCall[];
  /** What `encode` does: succeed, stay pending until it is cancelled, or reject with a code. */
  outcome: 'resolve' | 'pending' | VideoEncoderErrorCode;
  /** A larger request falls back to this size, as on some Android devices. */
  maxSizePx: number;
}

function waitUntilAborted(signal: AbortSignal) {
  return new Promise<void>((resolve) => {
    if (signal.aborted) resolve();
    signal.addEventListener('abort', () => resolve());
  });
}

/** Records each call and writes a placeholder file. It encodes nothing. */
export function createFakeVideoEncoderService(files: FileService): FakeVideoEncoderService {
  const encoder: FakeVideoEncoderService = {
    calls: [],
    outcome: 'resolve',
    maxSizePx: Infinity,

    async encode(frames, audioUri, sizePx, options) {
      const { outputUri, framesPerSecond, audioPlan, signal } = options;
      const loadedFrames = await Promise.all(
        frames.map(async (frame) => ({ ...frame, bytes: await files.readBytes(frame.uri) })),
      );
      encoder.calls.push({
        frames: loadedFrames,
        audioUri,
        audioPlan,
        sizePx,
        framesPerSecond,
        outputUri,
      });
      options.onProgress(0.5);

      const { outcome } = encoder;
      if (outcome === 'pending') await waitUntilAborted(signal);
      if (signal.aborted) throw createVideoEncoderError('ERR_CANCELLED', 'signal was aborted');
      if (outcome !== 'resolve' && outcome !== 'pending') {
        throw createVideoEncoderError(outcome, `Simulated encoder failure: ${outcome}`);
      }

      await files.writeBytes(outputUri, new TextEncoder().encode('fake MP4'));
      if (sizePx > encoder.maxSizePx) options.onSizeFallback(encoder.maxSizePx);
      options.onProgress(1);
      return outputUri;
    },
  };
  return encoder;
}
