import type { Disc } from '../records';
import { createAnimationDisc } from './createAnimationDisc';
import { createMandalaDisc } from './createMandalaDisc';
import { createSpinArtDisc } from './createSpinArtDisc';

export interface ExampleDisc {
  readonly title: string;
  /** Shown under the title. */
  readonly caption: string;
  /** Returns an untitled disc with new ids on each call. */
  readonly createDisc: () => Disc;
}

export const EXAMPLE_DISCS: readonly ExampleDisc[] = [
  { title: 'Night bloom', caption: 'Layers and Radial', createDisc: createMandalaDisc },
  { title: 'Supernova', caption: 'Fling and Glow', createDisc: createSpinArtDisc },
  { title: 'Swallows', caption: 'Plays with Strobe', createDisc: createAnimationDisc },
];
