import {
  AudioBufferSource,
  BufferTarget,
  getFirstEncodableAudioCodec,
  getFirstEncodableVideoCodec,
  Mp4OutputFormat,
  Output,
  QUALITY_HIGH,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import type { FileService } from '../../src/services/FileService';
import {
  countVideoFrames,
  createVideoEncoderError,
  getVideoBitrate,
  type VideoEncodeOptions,
  type VideoEncoderService,
  type VideoFrame,
} from '../../src/services/VideoEncoderService';
import { createBt709Converter } from './video/createBt709Converter';
import { renderAudioPlan } from './video/renderAudioPlan';

async function addFrames(
  source: VideoSampleSource,
  files: FileService,
  frames: readonly VideoFrame[],
  sizePx: number,
  { framesPerSecond, signal, onProgress }: VideoEncodeOptions,
): Promise<void> {
  const convertImage = createBt709Converter(sizePx);
  const frameCount = countVideoFrames(frames);
  let frameIndex = 0;
  for (const frame of frames) {
    const { pixels, ...layout } = await convertImage(await files.readBytes(frame.uri));
    for (let repeatIndex = 0; repeatIndex < frame.repeatCount; repeatIndex += 1) {
      if (signal.aborted) throw createVideoEncoderError('ERR_CANCELLED', 'signal was aborted');
      const sample = new VideoSample(pixels, {
        ...layout,
        timestamp: frameIndex / framesPerSecond,
        duration: 1 / framesPerSecond,
      });
      await source.add(sample).finally(() => sample.close());
      frameIndex += 1;
      onProgress(frameIndex / frameCount);
    }
  }
}

/** Encodes with WebCodecs: H.264 and AAC where the browser has them, otherwise VP9 and Opus. */
export function createVideoEncoderService(files: FileService): VideoEncoderService {
  return {
    async encode(frames, audioUri, sizePx, options): Promise<string> {
      const { outputUri, framesPerSecond, audioPlan } = options;
      const bitrate = getVideoBitrate(sizePx, framesPerSecond);
      const dimensions = { width: sizePx, height: sizePx };
      const codec = await getFirstEncodableVideoCodec(['avc', 'vp9'], { ...dimensions, bitrate });
      if (codec === null) {
        throw createVideoEncoderError('ERR_UNSUPPORTED_SIZE', `No encoder for sizePx ${sizePx}`);
      }

      const target = new BufferTarget();
      const output = new Output({ format: new Mp4OutputFormat(), target });
      const videoSource = new VideoSampleSource({ codec, bitrate });
      output.addVideoTrack(videoSource, { frameRate: framesPerSecond });
      const audioCodec = await getFirstEncodableAudioCodec(['aac', 'opus']);

      try {
        if (audioUri !== null && audioPlan !== null && audioCodec !== null) {
          const audioSource = new AudioBufferSource({ codec: audioCodec, bitrate: QUALITY_HIGH });
          output.addAudioTrack(audioSource);
          await output.start();
          await audioSource.add(await renderAudioPlan(audioUri, audioPlan));
          audioSource.close();
        } else {
          await output.start();
        }
        await addFrames(videoSource, files, frames, sizePx, options);
        await output.finalize();
      } catch (error) {
        await output.cancel();
        throw error;
      }

      await files.writeBytes(outputUri, new Uint8Array(target.buffer!));
      return outputUri;
    },
  };
}
