import type { StrokePoint } from './geometry';
import { DISC_RADIUS_PT } from './records';
import { getAngleDeg, getDistance, ORIGIN, rotatePoint } from './transform';

const SEGMENT_COUNT = 4;
const MAX_LAG_DEG = 9;

/** Returns the points of paint that runs outward from `start` and tapers to a tip. */
export function createStreak(
  start: StrokePoint,
  speedDegPerS: number,
  getRandom: () => number,
): StrokePoint[] {
  const startRadiusPt = getDistance(ORIGIN, start);
  // Centrifugal force grows with both the speed and the radius.
  const reachPt = (7 + 4.5 * Math.sqrt(Math.abs(speedDegPerS))) * (0.5 + startRadiusPt / 200);
  const lengthPt = Math.min(
    reachPt * (0.2 + 0.8 * getRandom() ** 1.5),
    DISC_RADIUS_PT - startRadiusPt,
  );
  const startWidthPt = start.widthPt * (0.45 + 0.55 * getRandom());
  // Paint that moves outward falls behind the disc.
  const lagDeg =
    (-Math.sign(speedDegPerS) * MAX_LAG_DEG * lengthPt) / (startRadiusPt + lengthPt + 1);
  const startAngleDeg = getAngleDeg(ORIGIN, start);

  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    const radiusPt = startRadiusPt + lengthPt * fraction;
    return {
      ...rotatePoint({ x: radiusPt, y: 0 }, startAngleDeg + lagDeg * fraction ** 2),
      widthPt: startWidthPt * (0.1 + 0.9 * (1 - fraction) ** 1.6),
    };
  });
}
