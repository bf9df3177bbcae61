import { createHarmonics, createInstrument } from './synthesis';

/** A string plucked at `position` of its length has no partials with a node at that point. */
function getPluckAmplitude(harmonic: number, position: number): number {
  return Math.sin(Math.PI * harmonic * position) / harmonic;
}

export const KOTO = createInstrument({
  partials: createHarmonics(12, (harmonic) => [
    getPluckAmplitude(harmonic, 0.19) / harmonic ** 0.5,
    0.8 / harmonic ** 0.9,
  ]),
  attackS: 0.003,
  releaseS: 0.6,
  vibratoDepth: 0.003,
});

export const HARP = createInstrument({
  partials: createHarmonics(8, (harmonic) => [
    getPluckAmplitude(harmonic, 0.3) / harmonic ** 0.7,
    0.7 / harmonic,
  ]),
  attackS: 0.004,
  releaseS: 0.8,
});

export const FLUTE = createInstrument({
  partials: createHarmonics(5, (harmonic) => [1 / harmonic ** 2.6, 4]),
  attackS: 0.07,
  releaseS: 0.25,
  vibratoDepth: 0.005,
});

export const CALLIOPE = createInstrument({
  partials: [
    [1, 1, 3],
    [2, 0.16, 1],
    [3, 0.24, 0.6],
    [4, 0.05, 0.2],
    [5, 0.07, 0.12],
  ],
  attackS: 0.018,
  releaseS: 0.07,
  vibratoDepth: 0.006,
});

export const REED_ORGAN = createInstrument({
  partials: createHarmonics(12, (harmonic) => [
    (harmonic % 2 === 1 ? 1 : 0.5) / harmonic ** 1.3,
    0.4 / harmonic ** 0.4,
  ]),
  attackS: 0.012,
  releaseS: 0.08,
});

export const GLOCKENSPIEL = createInstrument({
  partials: [
    [1, 1, 0.45],
    [2.76, 0.22, 0.12],
    [5.4, 0.08, 0.04],
  ],
  attackS: 0.002,
  releaseS: 0.6,
});

export const VIBRAPHONE = createInstrument({
  partials: [
    [1, 1, 1.1],
    [4, 0.22, 0.2],
    [10, 0.05, 0.04],
  ],
  attackS: 0.003,
  releaseS: 0.5,
});

export const ELECTRIC_PIANO = createInstrument({
  partials: [
    [1, 1, 1.3],
    [2, 0.42, 0.7],
    [3, 0.16, 0.35],
    [4, 0.07, 0.2],
    [7, 0.05, 0.08],
    [14, 0.02, 0.03],
  ],
  attackS: 0.004,
  releaseS: 0.16,
});

export const STRING_PAD = createInstrument({
  partials: createHarmonics(12, (harmonic) => [Math.exp(-harmonic / 4) / harmonic, 6]),
  attackS: 0.35,
  releaseS: 0.7,
  vibratoDepth: 0.0015,
});

export const SYNTH_PLUCK = createInstrument({
  partials: createHarmonics(16, (harmonic) => [1 / harmonic, 0.22 / harmonic ** 0.8]),
  attackS: 0.003,
  releaseS: 0.12,
});

export const SYNTH_LEAD = createInstrument({
  partials: createHarmonics(9, (harmonic) => [
    (harmonic % 2 === 1 ? 1 : 0.4) / harmonic ** 1.6,
    2.2 / harmonic,
  ]),
  attackS: 0.02,
  releaseS: 0.3,
  vibratoDepth: 0.005,
});

// The basses have strong low harmonics, because a phone speaker cannot play their fundamentals.
export const UPRIGHT_BASS = createInstrument({
  partials: createHarmonics(9, (harmonic) => [1 / harmonic ** 1.2, 0.9 / harmonic ** 0.9]),
  attackS: 0.008,
  releaseS: 0.09,
});

export const SYNTH_BASS = createInstrument({
  partials: createHarmonics(16, (harmonic) => [1 / harmonic, 0.5 / harmonic ** 0.8]),
  attackS: 0.005,
  releaseS: 0.04,
});
