import { hasVisiblePaint } from '../../model/disc';
import { continueMotion } from '../../model/playbackMotion';
import type { AppThunk } from '../createStore';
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
