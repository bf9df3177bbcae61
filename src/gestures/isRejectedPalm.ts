import { getDistance } from '../model/transform';
import type { TrackedPointer } from './gestureTypes';

const MAX_CONTACT_DURATION_MS = 400;
/** The center of a palm's contact shifts while the hand settles. */
const MAX_DISPLACEMENT = 24;

/**
 * Whether a pointer that the system cancels at `cancelMs` was a palm. iPadOS and Android cancel a
 * palm's touch before they deliver the stylus, so the two are often never down together.
 */
export function isRejectedPalm(pointer: TrackedPointer, cancelMs: number): boolean {
  return (
    !pointer.isStylus &&
    cancelMs - pointer.downMs <= MAX_CONTACT_DURATION_MS &&
    getDistance(pointer.downPosition, pointer.position) <= MAX_DISPLACEMENT
  );
}
