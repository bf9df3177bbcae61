import type { Point } from './records';
import { clampToCircle } from './viewport';

const TIME_CONSTANT_MS = 110;
const MAX_LAG_PT = 9;

/**
 * Moves `previous` toward `target` as a low-pass filter would in `elapsedMs`.
 *
 * A turning disc draws the time axis out into a line, so every tremor and every late event would
 * show as a wobble. The bounded lag keeps the shape of fast movements.
 */
export function stabilizePoint(
  previous: Point,
  target: Point,
  elapsedMs: number,
  zoom: number,
): Point {
  const decay = Math.exp(-elapsedMs / TIME_CONSTANT_MS);
  const lag = clampToCircle(
    { x: (previous.x - target.x) * decay, y: (previous.y - target.y) * decay },
    MAX_LAG_PT / zoom,
  );
  return { x: target.x + lag.x, y: target.y + lag.y };
}
