import { lruMemoize } from '@reduxjs/toolkit';

import { getStrobeAngleDeg } from '../../model/playback';
import { getMotionAngleDeg } from '../../model/playbackMotion';
import { getStrobeStepCount } from '../../model/symmetryOrder';
import type { RootState } from '../createStore';

// Read on every frame, and deriving the count from the symmetry visits every stroke.
const getCachedStrobeStepCount = lruMemoize(getStrobeStepCount);

/** True from Play to Stop, including the moment in which the music loads. */
export function selectIsPlaying(state: RootState): boolean {
  return state.playback.status !== 'stopped';
}

/** Returns null while Strobe is off. */
export function selectStrobeStepCount({ settings, document }: RootState): number | null {
  return settings.isStrobeOn ? getCachedStrobeStepCount(document.disc) : null;
}

/** The angle that the Player shows at `timestampMs`, on the `performance.now()` clock. */
export function getPlaybackAngleDeg(state: RootState, timestampMs: number): number {
  const angleDeg = getMotionAngleDeg(state.playback.motion, timestampMs);
  return getStrobeAngleDeg(angleDeg, selectStrobeStepCount(state));
}
