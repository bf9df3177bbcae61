import { hasVisiblePaint } from '../../model/disc';
import { continueMotion } from '../../model/playbackMotion';
import { getStrobeStepCount } from '../../model/symmetryOrder';
import type { AppThunk } from '../createStore';
import { discPropertiesChanged } from '../documentSlice';
import { getPlaybackAngleDeg, selectIsPlaying } from './playbackSelectors';
import { motionChanged, playbackRequested, playbackStopped } from './playbackSlice';

/** Does nothing if the disc shows no paint. */
export function startPlayback(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsPlaying(state) || !hasVisiblePaint(state.document.disc)) return;
    dispatch(playbackRequested({ angleDeg: getPlaybackAngleDeg(state, performance.now()) }));
  };
}

export function stopPlayback(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectIsPlaying(state)) return;
    dispatch(playbackStopped({ angleDeg: getPlaybackAngleDeg(state, performance.now()) }));
  };
}

/** Turns the disc from its current angle with the current gear and Loop setting. */
export function updateMotion(): AppThunk {
  return (dispatch, getState) => {
    const { playback, settings } = getState();
    dispatch(motionChanged(continueMotion(playback.motion, settings, performance.now())));
  };
}

/** Choosing the suggested count makes the disc follow its symmetry again. */
export function setStrobeStepCount(stepCount: number): AppThunk {
  return (dispatch, getState) => {
    const suggestedCount = getStrobeStepCount({
      ...getState().document.disc,
      strobeStepCount: null,
    });
    dispatch(
      discPropertiesChanged({ strobeStepCount: stepCount === suggestedCount ? null : stepCount }),
    );
  };
}
