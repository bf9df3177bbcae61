import { getRevolutionsPerSecond } from './playback';
import type { Settings } from './settings';
import { normalizeAngleDeg } from './transform';

/** The Player's rotation as a function of time. Angles keep growing past 360 while it plays. */
export interface PlaybackMotion {
  /** The angle at which Play was pressed. Revolutions are counted from it. */
  readonly originAngleDeg: number;
  /** The angle at `startTimeMs`, which is the last time that the speed or the end changed. */
  readonly startAngleDeg: number;
  readonly startTimeMs: number;
  readonly speedDegPerS: number;
  /** Where a single cycle ends; null while looping. */
  readonly endAngleDeg: number | null;
}

export function createStillMotion(angleDeg: number): PlaybackMotion {
  const startAngleDeg = normalizeAngleDeg(angleDeg);
  return {
    originAngleDeg: startAngleDeg,
    startAngleDeg,
    startTimeMs: 0,
    speedDegPerS: 0,
    endAngleDeg: null,
  };
}

export function getMotionAngleDeg(motion: PlaybackMotion, timeMs: number): number {
  // A frame's timestamp can be slightly earlier than the press that started the motion.
  const elapsedS = Math.max(0, timeMs - motion.startTimeMs) / 1000;
  const angleDeg = motion.startAngleDeg + motion.speedDegPerS * elapsedS;
  return Math.min(angleDeg, motion.endAngleDeg ?? Infinity);
}

/**
 * Continues from the angle at `timeMs` at the speed of `gear`. With `isLoopOn` false, the motion
 * ends with the revolution that is in progress.
 */
export function continueMotion(
  motion: PlaybackMotion,
  { gear, isLoopOn }: Pick<Settings, 'gear' | 'isLoopOn'>,
  timeMs: number,
): PlaybackMotion {
  const { originAngleDeg } = motion;
  const startAngleDeg = getMotionAngleDeg(motion, timeMs);
  const revolutionCount = Math.floor((startAngleDeg - originAngleDeg) / 360) + 1;
  return {
    originAngleDeg,
    startAngleDeg,
    startTimeMs: timeMs,
    speedDegPerS: getRevolutionsPerSecond(gear) * 360,
    endAngleDeg: isLoopOn ? null : (motion.endAngleDeg ?? originAngleDeg + revolutionCount * 360),
  };
}

/** Returns null if the motion has no end. */
export function getMotionEndTimeMs(motion: PlaybackMotion): number | null {
  if (motion.endAngleDeg === null) return null;
  const remainingDeg = motion.endAngleDeg - motion.startAngleDeg;
  return motion.startTimeMs + (remainingDeg / motion.speedDegPerS) * 1000;
}
