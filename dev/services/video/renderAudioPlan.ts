import { type AudioPlan, createVideoEncoderError } from '../../../src/services/VideoEncoderService';
import { stretchChannels } from './stretchChannels';

const SAMPLE_RATE_HZ = 48_000;
const CHANNEL_COUNT = 2;

/** Joins the segments of `plan` and applies its rate. `url` is an asset URL or an object URL. */
export async function renderAudioPlan(url: string, plan: AudioPlan): Promise<AudioBuffer> {
  const durationMs = plan.segmentDurationsMs.reduce((sum, segmentMs) => sum + segmentMs, 0);
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE_HZ);
  const context = new OfflineAudioContext(CHANNEL_COUNT, sampleCount, SAMPLE_RATE_HZ);
  const file = await (await fetch(url)).arrayBuffer();
  const buffer = await context.decodeAudioData(file).catch((error: unknown) => {
    throw createVideoEncoderError('ERR_AUDIO', `Cannot decode the audio file: ${String(error)}`);
  });

  let startMs = 0;
  for (const segmentMs of plan.segmentDurationsMs) {
    const node = new AudioBufferSourceNode(context, { buffer });
    node.connect(context.destination);
    node.start(startMs / 1000, 0, segmentMs / 1000);
    startMs += segmentMs;
  }
  const joined = await context.startRendering();
  if (plan.rate === 1) return joined;

  const channels = stretchChannels([joined.getChannelData(0), joined.getChannelData(1)], plan.rate);
  const stretched = context.createBuffer(CHANNEL_COUNT, channels[0]!.length, SAMPLE_RATE_HZ);
  channels.forEach((samples, channelIndex) => stretched.copyToChannel(samples, channelIndex));
  return stretched;
}
