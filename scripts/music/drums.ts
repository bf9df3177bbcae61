import {
  createHighPass,
  createLowPass,
  createNoise,
  type Instrument,
  renderEnvelope,
} from './synthesis';

const PITCH_DECAY_S = 0.022;
/** After this many time constants a hit is 43 dB down. */
const DECAY_COUNT = 5;

interface Drum {
  readonly attackS: number;
  readonly decayS: number;
  /** A sine whose pitch falls from `startHz` to `endHz`. */
  readonly body?: { readonly startHz: number; readonly endHz: number };
  readonly noise: { readonly lowHz: number; readonly highHz: number; readonly amplitude: number };
}

function createDrum({ attackS, decayS, body, noise }: Drum): Instrument {
  // One generator for all hits, so that no two of them are identical.
  const getNoise = createNoise(noise.lowHz);
  const { startHz, endHz } = body ?? { startHz: 0, endHz: 0 };
  return () => {
    const filters = [
      createHighPass(noise.lowHz),
      createHighPass(noise.lowHz),
      createLowPass(noise.highHz),
      createLowPass(noise.highHz),
    ];
    return renderEnvelope({ attackS, releaseS: decayS }, decayS * DECAY_COUNT, (timeS) => {
      const sweepS = PITCH_DECAY_S * (1 - Math.exp(-timeS / PITCH_DECAY_S));
      const bodySample = Math.sin(2 * Math.PI * (endHz * timeS + (startHz - endHz) * sweepS));
      const noiseSample = filters.reduce((sample, filter) => filter(sample), getNoise());
      return (bodySample + noiseSample * noise.amplitude) * Math.exp(-timeS / decayS);
    });
  };
}

export const KICK = createDrum({
  attackS: 0.002,
  decayS: 0.085,
  body: { startHz: 170, endHz: 54 },
  noise: { lowHz: 200, highHz: 900, amplitude: 0.15 },
});

export const HAND_DRUM = createDrum({
  attackS: 0.002,
  decayS: 0.09,
  body: { startHz: 210, endHz: 146.8 },
  noise: { lowHz: 300, highHz: 1500, amplitude: 0.4 },
});

export const SNARE = createDrum({
  attackS: 0.002,
  decayS: 0.06,
  body: { startHz: 260, endHz: 190 },
  noise: { lowHz: 900, highHz: 5000, amplitude: 4 },
});

export const BRUSH = createDrum({
  attackS: 0.008,
  decayS: 0.06,
  noise: { lowHz: 1200, highHz: 4500, amplitude: 1 },
});

export const WOOD_BLOCK = createDrum({
  attackS: 0.001,
  decayS: 0.018,
  body: { startHz: 980, endHz: 880 },
  noise: { lowHz: 1000, highHz: 3500, amplitude: 1.2 },
});

export const SHAKER = createDrum({
  attackS: 0.016,
  decayS: 0.028,
  noise: { lowHz: 4500, highHz: 8000, amplitude: 1 },
});

export const HI_HAT = createDrum({
  attackS: 0.001,
  decayS: 0.035,
  noise: { lowHz: 7000, highHz: 12_000, amplitude: 1 },
});
