import { addWrapped, createStereo, renderEcho, renderReverb, type Stereo } from './effects';
import { BAR_COUNT, BAR_DURATION_S, type Note } from './notation';
import { createNoise, type Instrument, SAMPLE_RATE_HZ } from './synthesis';

const SAMPLE_COUNT = BAR_COUNT * BAR_DURATION_S * SAMPLE_RATE_HZ;
const BEAT_DURATION_S = BAR_DURATION_S / 4;
const VELOCITY_VARIATION = 0.1;

interface Part {
  readonly instrument: Instrument;
  readonly notes: readonly Note[];
  /** The part's RMS level over the whole loop, relative to the other parts. */
  readonly levelDb: number;
  /** From -1 (left) to 1 (right). */
  readonly pan?: number;
  /** Detunes the channels in opposite directions, which widens the sound. */
  readonly detuneCents?: number;
  readonly reverbGain?: number;
  readonly echoGain?: number;
}

export interface Score {
  /** The position of the second eighth note within a beat; 0.5 is straight. */
  readonly swingRatio: number;
  readonly reverbDecayS: number;
  readonly parts: readonly Part[];
}

function applySwing(timeS: number, swingRatio: number): number {
  const beatFraction = (timeS / BEAT_DURATION_S) % 1;
  const offbeatProximity = 1 - Math.abs(2 * beatFraction - 1);
  return timeS + offbeatProximity * (swingRatio - 0.5) * BEAT_DURATION_S;
}

function renderChannel(part: Part, swingRatio: number, detuneCents: number): Float32Array {
  const channel = new Float32Array(SAMPLE_COUNT);
  const getNoise = createNoise(part.notes.length);
  for (const note of part.notes) {
    const startS = applySwing(note.startS, swingRatio);
    const durationS = applySwing(note.startS + note.durationS, swingRatio) - startS;
    const samples = part.instrument(note.frequencyHz * 2 ** (detuneCents / 1200), durationS);
    addWrapped(channel, samples, startS, note.velocity * (1 + VELOCITY_VARIATION * getNoise()));
  }
  const rms = Math.sqrt(channel.reduce((sum, sample) => sum + sample ** 2, 0) / SAMPLE_COUNT);
  return channel.map((sample) => (sample / rms) * 10 ** (part.levelDb / 20));
}

function renderPart(part: Part, swingRatio: number): Stereo {
  const { detuneCents = 0, pan = 0 } = part;
  const left = renderChannel(part, swingRatio, -detuneCents);
  const right = detuneCents === 0 ? left : renderChannel(part, swingRatio, detuneCents);
  const panRad = ((pan + 1) * Math.PI) / 4;
  return [
    left.map((sample) => sample * Math.cos(panRad)),
    right.map((sample) => sample * Math.sin(panRad)),
  ];
}

/** Returns one period of the loop, at an arbitrary overall level. */
export function mixScore({ parts, swingRatio, reverbDecayS }: Score): Stereo {
  const mix = createStereo(SAMPLE_COUNT);
  const reverbInput = new Float32Array(SAMPLE_COUNT);
  const echoInput = new Float32Array(SAMPLE_COUNT);
  const addToMix = (stereo: Stereo): void =>
    stereo.forEach((channel, channelIndex) => addWrapped(mix[channelIndex]!, channel, 0, 1));

  for (const part of parts) {
    const stereo = renderPart(part, swingRatio);
    addToMix(stereo);
    for (const channel of stereo) {
      addWrapped(reverbInput, channel, 0, (part.reverbGain ?? 0) / 2);
      addWrapped(echoInput, channel, 0, (part.echoGain ?? 0) / 2);
    }
  }
  addToMix(renderEcho(echoInput));
  addToMix(renderReverb(reverbInput, reverbDecayS));
  return mix;
}
