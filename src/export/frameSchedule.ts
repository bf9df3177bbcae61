import { getStrobeAngleDeg } from '../model/playback';

export type AnimatedFormat = 'mp4' | 'gif';

// 50 fps is GIF's maximum: viewers replace a delay under 2 cs with 10 cs.
const FRAME_RATES = {
  mp4: { standard: 30, smooth: 60 },
  gif: { standard: 15, smooth: 50 },
} as const;

const CENTISECONDS_PER_SECOND = 100;

export interface ExportMotion {
  readonly revolutionDurationS: number;
  readonly frameRate: number;
  /** Null for continuous rotation. */
  readonly strobeStepCount: number | null;
}

export interface ScheduledFrame {
  readonly angleDeg: number;
  /** The number of consecutive video frames that show this angle. */
  readonly repeatCount: number;
}

export interface GifFrame {
  readonly angleDeg: number;
  readonly delayCs: number;
}

export function getFrameRate(format: AnimatedFormat, isSmooth: boolean): number {
  return FRAME_RATES[format][isSmooth ? 'smooth' : 'standard'];
}

export function getRevolutionFrameCount({ revolutionDurationS, frameRate }: ExportMotion): number {
  return Math.round(revolutionDurationS * frameRate);
}

/** The number of distinct angles that one revolution shows. */
function getAngleCount(motion: ExportMotion): number {
  return motion.strobeStepCount ?? getRevolutionFrameCount(motion);
}

/** The angle that the exported file shows `timeMs` after its start. */
export function getShownAngleDeg(motion: ExportMotion, timeMs: number): number {
  const revolutionFraction = (timeMs / 1000 / motion.revolutionDurationS) % 1;
  return getStrobeAngleDeg(revolutionFraction * 360, getAngleCount(motion));
}

/** One revolution at a constant frame rate. The repeat counts sum to its frame count. */
export function createFrameSchedule(motion: ExportMotion): ScheduledFrame[] {
  const repeatCounts = divideEvenly(getRevolutionFrameCount(motion), getAngleCount(motion));
  return repeatCounts.map((repeatCount, index) => ({
    angleDeg: (index * 360) / repeatCounts.length,
    repeatCount,
  }));
}

/** One revolution with a delay per frame, so that every Strobe step is shown at any frame rate. */
export function createGifSchedule(motion: ExportMotion): GifFrame[] {
  const durationCs = Math.round(motion.revolutionDurationS * CENTISECONDS_PER_SECOND);
  const delaysCs = divideEvenly(durationCs, getAngleCount(motion));
  return delaysCs.map((delayCs, index) => ({ angleDeg: (index * 360) / delaysCs.length, delayCs }));
}

/** Returns `partCount` integers that sum to `total` and differ by at most 1. */
function divideEvenly(total: number, partCount: number): number[] {
  const getBoundary = (index: number): number => Math.ceil((index * total) / partCount);
  return Array.from(
    { length: partCount },
    (_, index) => getBoundary(index + 1) - getBoundary(index),
  );
}
