import type { Disc } from '../records';
import { createAnimationDisc } from './createAnimationDisc';
import { createMandalaDisc } from './createMandalaDisc';
import { createSpinArtDisc } from './createSpinArtDisc';

export interface ExampleDisc {
  /** Shown under the title. */
  readonly caption: string;
  /** Returns a new disc with new ids on each call. */
  readonly createDisc: () => Disc;
}

export const EXAMPLE_DISCS: readonly ExampleDisc[] = [
  { caption: 'Layers and Radial', createDisc: createMandalaDisc },
  { caption: 'Fling and Glow', createDisc: createSpinArtDisc },
  { caption: 'Plays with Strobe', createDisc: createAnimationDisc },
];
