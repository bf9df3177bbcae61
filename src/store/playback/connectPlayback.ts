import { getMotionEndTimeMs, type PlaybackMotion } from '../../model/playbackMotion';
import type { AppContext, AppStore } from '../createStore';
import { connectMusic } from './connectMusic';
import { playbackStopped } from './playbackSlice';
import { stopPlayback, updateMotion } from './playbackThunks';

/** Applies gear and Loop changes, ends a single cycle, and stops in the background. */
function connectMotion(store: AppStore): () => void {
  let previousState = store.getState();
  let endTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleEnd(motion: PlaybackMotion): void {
    clearTimeout(endTimeoutId);
    const endTimeMs = getMotionEndTimeMs(motion);
    if (endTimeMs === null) return;
    // Whole revolutions end at the origin, even if the timer fires early or late.
    const action = playbackStopped({ angleDeg: motion.originAngleDeg });
    endTimeoutId = setTimeout(() => store.dispatch(action), endTimeMs - performance.now());
  }

  const unsubscribe = store.subscribe(() => {
    const { playback: previousPlayback, settings: previousSettings } = previousState;
    previousState = store.getState();
    const { playback, settings, lifecycle } = previousState;

    if (playback.motion !== previousPlayback.motion) scheduleEnd(playback.motion);
    const hasMotionChange =
      settings.gear !== previousSettings.gear || settings.isLoopOn !== previousSettings.isLoopOn;
    if (!lifecycle.isForeground) store.dispatch(stopPlayback());
    else if (hasMotionChange && playback.status === 'playing') store.dispatch(updateMotion());
  });
  return () => {
    unsubscribe();
    clearTimeout(endTimeoutId);
  };
}

export function connectPlayback(store: AppStore, { services }: AppContext): () => void {
  const disconnectMotion = connectMotion(store);
  const disconnectMusic = connectMusic(store, services.audio);
  return () => {
    disconnectMotion();
    disconnectMusic();
  };
}
