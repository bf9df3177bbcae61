import { VideoEncoder } from '../../../modules/video-encoder';
import {
  createVideoEncoderError,
  getVideoBitrate,
  type VideoEncoderService,
} from '../VideoEncoderService';

export function createVideoEncoderService(): VideoEncoderService {
  return {
    async encode(frames, audioUri, sizePx, options): Promise<string> {
      const { outputUri, framesPerSecond, audioPlan, signal } = options;
      if (signal.aborted) {
        throw createVideoEncoderError('ERR_CANCELLED', 'signal was aborted before encoding');
      }

      const cancelJob = (): void => void VideoEncoder.cancel(outputUri);
      signal.addEventListener('abort', cancelJob);
      const subscription = VideoEncoder.addListener('onEncodeProgress', (event) => {
        if (event.outputUri === outputUri) options.onProgress(event.fraction);
      });

      try {
        const actualSizePx = await VideoEncoder.encode({
          frames,
          sizePx,
          framesPerSecond,
          bitrate: getVideoBitrate(sizePx, framesPerSecond),
          audio: audioUri !== null && audioPlan !== null ? { uri: audioUri, ...audioPlan } : null,
          outputUri,
        });
        if (actualSizePx !== sizePx) options.onSizeFallback(actualSizePx);
        return outputUri;
      } finally {
        subscription.remove();
        signal.removeEventListener('abort', cancelJob);
      }
    },
  };
}
