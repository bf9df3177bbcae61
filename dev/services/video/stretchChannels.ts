const HOP_SAMPLE_COUNT = 1024;
const SEARCH_SAMPLE_COUNT = 384;
const CORRELATION_STRIDE = 8;

/** The index near `nominalIndex` whose waveform best matches the one at `continuationIndex`. */
function findAlignedIndex(
  samples: Float32Array,
  nominalIndex: number,
  continuationIndex: number,
): number {
  let best = { index: nominalIndex, correlation: 0 };
  const endIndex = nominalIndex + SEARCH_SAMPLE_COUNT;
  for (let index = nominalIndex - SEARCH_SAMPLE_COUNT; index <= endIndex; index += 1) {
    let correlation = 0;
    for (let offset = 0; offset < HOP_SAMPLE_COUNT; offset += CORRELATION_STRIDE) {
      correlation += (samples[index + offset] ?? 0) * (samples[continuationIndex + offset] ?? 0);
    }
    if (correlation > best.correlation) best = { index, correlation };
  }
  return best.index;
}

/** Changes the tempo by `rate` and keeps the pitch (WSOLA). Web Audio has no node for this. */
export function stretchChannels(
  channels: readonly Float32Array[],
  rate: number,
): Float32Array<ArrayBuffer>[] {
  const sampleCount = Math.round(channels[0]!.length / rate);
  const outputs = channels.map(() => new Float32Array(sampleCount));
  let continuationIndex = 0;
  for (let outputIndex = 0; outputIndex < sampleCount; outputIndex += HOP_SAMPLE_COUNT) {
    const nominalIndex = Math.round(outputIndex * rate);
    const inputIndex = findAlignedIndex(channels[0]!, nominalIndex, continuationIndex);
    const hopSampleCount = Math.min(HOP_SAMPLE_COUNT, sampleCount - outputIndex);
    channels.forEach((samples, channelIndex) => {
      for (let offset = 0; offset < hopSampleCount; offset += 1) {
        const gain = offset / HOP_SAMPLE_COUNT;
        outputs[channelIndex]![outputIndex + offset] =
          gain * (samples[inputIndex + offset] ?? 0) +
          (1 - gain) * (samples[continuationIndex + offset] ?? 0);
      }
    });
    continuationIndex = inputIndex + HOP_SAMPLE_COUNT;
  }
  return outputs;
}
