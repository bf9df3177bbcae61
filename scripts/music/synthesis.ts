export const SAMPLE_RATE_HZ = 32_000;

const TWO_PI = 2 * Math.PI;
const MAX_PARTIAL_HZ = SAMPLE_RATE_HZ * 0.45;
const VIBRATO_HZ = 5.2;
const VIBRATO_ONSET_S = 0.4;

/** Renders one mono note, which starts and ends at zero. */
export type Instrument = (frequencyHz: number, durationS: number) => Float32Array;

/** `decayS` is the time constant of an exponential decay. */
type Partial = readonly [frequencyRatio: number, amplitude: number, decayS: number];

interface Tone {
  readonly partials: readonly Partial[];
  readonly attackS: number;
  /** The fade after the note's written duration. */
  readonly releaseS: number;
  /** The peak deviation, as a fraction of the frequency. */
  readonly vibratoDepth?: number;
}

/** Samples `getSample` under an attack and release envelope. */
export function renderEnvelope(
  { attackS, releaseS }: Pick<Tone, 'attackS' | 'releaseS'>,
  durationS: number,
  getSample: (timeS: number) => number,
): Float32Array {
  const totalS = durationS + releaseS;
  return Float32Array.from({ length: Math.floor(totalS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const attackGain = Math.sin((Math.min(1, timeS / attackS) * Math.PI) / 2);
    const releaseGain = Math.min(1, (totalS - timeS) / releaseS) ** 3;
    return getSample(timeS) * attackGain * releaseGain;
  });
}

/** Additive synthesis, which cannot alias: partials near the Nyquist frequency are omitted. */
export function createInstrument(tone: Tone): Instrument {
  return (frequencyHz, durationS) => {
    const partials = tone.partials.filter(([ratio]) => ratio * frequencyHz < MAX_PARTIAL_HZ);
    let phaseRad = 0;
    return renderEnvelope(tone, durationS, (timeS) => {
      const vibratoDepth = (tone.vibratoDepth ?? 0) * Math.min(1, timeS / VIBRATO_ONSET_S);
      const vibrato = 1 + vibratoDepth * Math.sin(TWO_PI * VIBRATO_HZ * timeS);
      phaseRad += (TWO_PI * frequencyHz * vibrato) / SAMPLE_RATE_HZ;
      let sample = 0;
      for (const [ratio, amplitude, decayS] of partials) {
        sample += amplitude * Math.exp(-timeS / decayS) * Math.sin(phaseRad * ratio);
      }
      return sample;
    });
  };
}

/** `getPartial` receives the harmonic number, from 1 to `harmonicCount`. */
export function createHarmonics(
  harmonicCount: number,
  getPartial: (harmonic: number) => readonly [amplitude: number, decayS: number],
): Partial[] {
  return Array.from({ length: harmonicCount }, (_, index) => [index + 1, ...getPartial(index + 1)]);
}

/** A seeded generator of values in (-1, 1), so that every run renders the same bytes. */
export function createNoise(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** A one-pole filter, 6 dB per octave. */
export function createLowPass(cutoffHz: number): (sample: number) => number {
  const coefficient = 1 - Math.exp((-TWO_PI * cutoffHz) / SAMPLE_RATE_HZ);
  let output = 0;
  return (sample) => (output += coefficient * (sample - output));
}

export function createHighPass(cutoffHz: number): (sample: number) => number {
  const lowPass = createLowPass(cutoffHz);
  return (sample) => sample - lowPass(sample);
}
