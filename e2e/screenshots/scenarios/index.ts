import type { Scenario } from '../Scenario';
import { discs } from './discs';
import { display16By9, display4By3 } from './display';
import { exporting } from './exporting';
import { launch } from './launch';
import { layerDrags, layers } from './layers';
import { limits, objects } from './objects';
import { player } from './player';
import { studio } from './studio';

export const SCENARIOS: Record<string, Scenario> = {
  studio,
  layers,
  ...layerDrags,
  objects,
  limits,
  player,
  exporting,
  discs,
  launch,
  display16By9,
  display4By3,
};
