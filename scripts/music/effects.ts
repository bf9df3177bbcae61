import { createHighPass, createLowPass, SAMPLE_RATE_HZ } from './synthesis';

export type Stereo = readonly [left: Float32Array, right: Float32Array];

/** Mutually prime, so that the reflections do not coincide. */
const REVERB_DELAY_SAMPLE_COUNTS = [1009, 1249, 1487, 1733, 2003, 2297, 2617, 2963];
const REVERB_DAMPING_HZ = 6500;
const REVERB_LOW_CUT_HZ = 250;
/** A dotted eighth note. */
const ECHO_DELAY_S = 0.375;
const ECHO_FEEDBACK = 0.45;
const ECHO_COUNT = 5;

export function createStereo(sampleCount: number): Stereo {
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

/** Adds `source` to `target`; samples past the end of `target` wrap to its start. */
export function addWrapped(
  target: Float32Array,
  source: Float32Array,
  startS: number,
  gain: number,
): void {
  const startIndex = Math.round(startS * SAMPLE_RATE_HZ);
  source.forEach((sample, index) => {
    target[(startIndex + index) % target.length]! += sample * gain;
  });
}

/** Returns echoes that alternate between the channels. */
export function renderEcho(input: Float32Array): Stereo {
  const output = createStereo(input.length);
  for (let index = 0; index < ECHO_COUNT; index += 1) {
    addWrapped(output[index % 2]!, input, (index + 1) * ECHO_DELAY_S, ECHO_FEEDBACK ** index);
  }
  return output;
}

/**
 * A feedback delay network whose output falls 60 dB in `decayS`. The loop passes through it twice
 * and the second pass is kept, so the start of the output holds the tail of its end.
 */
export function renderReverb(input: Float32Array, decayS: number): Stereo {
  const output = createStereo(input.length);
  const highPass = createHighPass(REVERB_LOW_CUT_HZ);
  const lines = REVERB_DELAY_SAMPLE_COUNTS.map((sampleCount) => ({
    samples: new Float32Array(sampleCount),
    gain: 10 ** ((-3 * sampleCount) / (decayS * SAMPLE_RATE_HZ)),
    lowPass: createLowPass(REVERB_DAMPING_HZ),
  }));

  for (let index = 0; index < 2 * input.length; index += 1) {
    const loopIndex = index % input.length;
    const inputSample = highPass(input[loopIndex]!);
    const taps = lines.map(
      ({ samples, gain, lowPass }) => gain * lowPass(samples[index % samples.length]!),
    );
    // A Householder reflection mixes every line into every other without changing the energy.
    const reflection = (2 / lines.length) * taps.reduce((sum, tap) => sum + tap);
    lines.forEach(({ samples }, lineIndex) => {
      const polarity = lineIndex % 4 < 2 ? 1 : -1;
      samples[index % samples.length] = taps[lineIndex]! - reflection + inputSample * polarity;
      if (index >= input.length) output[lineIndex % 2]![loopIndex]! += taps[lineIndex]! / 4;
    });
  }
  return output;
}
