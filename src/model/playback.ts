import { clamp } from './ranges';
import type { Gear } from './settings';

const REVOLUTIONS_PER_SECOND: Record<Gear, number> = { 1: 0.25, 2: 0.5, 3: 1 };
/** At this speed one revolution lasts one bar of 4/4 at 120 BPM. */
const NORMAL_RATE_REVOLUTIONS_PER_SECOND = 0.5;
const MUSIC_RATE_RANGE = { min: 0.5, max: 2 };
/** Keeps an angle that is on a step boundary, up to rounding error, in the step that it starts. */
const STEP_TOLERANCE = 1e-9;

export function getRevolutionsPerSecond(gear: Gear): number {
  return REVOLUTIONS_PER_SECOND[gear];
}

/** The playback rate of a track that follows the gear; 1 is its recorded tempo. */
export function getMusicRate(gear: Gear): number {
  const rate = getRevolutionsPerSecond(gear) / NORMAL_RATE_REVOLUTIONS_PER_SECOND;
  return clamp(rate, MUSIC_RATE_RANGE);
}

/**
 * Rounds `angleDeg` down to one of `stepCount` equal steps per revolution. A `stepCount` of null
 * means that Strobe is off, and returns `angleDeg` unchanged.
 */
export function getStrobeAngleDeg(angleDeg: number, stepCount: number | null): number {
  if (stepCount === null) return angleDeg;
  const stepIndex = Math.floor((angleDeg * stepCount) / 360 + STEP_TOLERANCE);
  return (stepIndex * 360) / stepCount;
}
