import { getAngleDeg, getDistance, normalizeSignedAngleDeg, RAD_PER_DEG } from '../model/transform';
import {
  updatePointers,
  type GestureResult,
  type GestureState,
  type TwistCandidate,
} from './gestureTypes';

export const TWIST_WINDOW_MS = 150;
const TWIST_THRESHOLD_DEG = 5;
/** The distance between the fingers may change by this fraction of the arc that they turn. */
const MAX_STRETCH_PER_ARC = 0.75;
const MAX_STRETCH_FRACTION = 0.2;

/** Call this after a pointer has landed. */
export function findTwistCandidate(
  state: GestureState,
  timestampMs: number,
): TwistCandidate | null {
  const [first, second, third] = state.pointers.filter(({ role }) => role === 'paint');
  if (!first || !second || third || first.isStylus || second.isStylus) return null;
  if (timestampMs - first.downMs >= TWIST_WINDOW_MS) return null;
  return {
    pointerIds: [first.id, second.id],
    startMs: timestampMs,
    startAngleDeg: getAngleDeg(first.position, second.position),
    startDistance: getDistance(first.position, second.position),
  };
}

/**
 * Turns the candidate into a twist, or drops it once its window has passed.
 *
 * Do not call this after every move: pointers move one at a time, and between the moves of two
 * fingers that draw in parallel the line through them turns.
 */
export function resolveTwistCandidate(state: GestureState, timestampMs: number): GestureResult {
  const candidate = state.twistCandidate;
  const [first, second] = state.pointers.filter(
    ({ id, role }) => role === 'paint' && candidate?.pointerIds.includes(id),
  );
  const stateWithoutCandidate = { ...state, twistCandidate: null };
  if (!candidate || !first || !second) return { state: stateWithoutCandidate, commands: [] };

  const angleDeg = getAngleDeg(first.position, second.position);
  const deltaDeg = normalizeSignedAngleDeg(angleDeg - candidate.startAngleDeg);
  const stretch = Math.abs(
    getDistance(first.position, second.position) / candidate.startDistance - 1,
  );
  const maxStretch = Math.min(
    MAX_STRETCH_FRACTION,
    Math.abs(deltaDeg) * RAD_PER_DEG * MAX_STRETCH_PER_ARC,
  );
  if (Math.abs(deltaDeg) > TWIST_THRESHOLD_DEG && stretch <= maxStretch) {
    return {
      state: updatePointers(stateWithoutCandidate, candidate.pointerIds, { role: 'twist' }),
      commands: [
        { type: 'discardStroke', pointerId: first.id },
        { type: 'discardStroke', pointerId: second.id },
        { type: 'rotateDisc', deltaDeg },
      ],
    };
  }
  const isExpired = timestampMs - candidate.startMs > TWIST_WINDOW_MS;
  return { state: isExpired ? stateWithoutCandidate : state, commands: [] };
}
