import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createStillMotion, type PlaybackMotion } from '../../model/playbackMotion';
import { discOpened } from '../documentSlice';

export interface PlaybackState {
  /** While `starting`, the disc waits for the music to load. */
  readonly status: 'stopped' | 'starting' | 'playing';
  /** Its times are on the `performance.now()` clock. */
  readonly motion: PlaybackMotion;
}

const INITIAL_STATE: PlaybackState = { status: 'stopped', motion: createStillMotion(0) };

const playbackSlice = createSlice({
  name: 'playback',
  initialState: INITIAL_STATE,
  reducers: {
    playbackRequested(_state, { payload }: PayloadAction<{ angleDeg: number }>) {
      return { status: 'starting', motion: createStillMotion(payload.angleDeg) };
    },
    motionChanged(_state, { payload: motion }: PayloadAction<PlaybackMotion>) {
      return { status: 'playing', motion };
    },
    playbackStopped(_state, { payload }: PayloadAction<{ angleDeg: number }>) {
      return { status: 'stopped', motion: createStillMotion(payload.angleDeg) };
    },
  },
  extraReducers(builder) {
    builder.addCase(discOpened, () => INITIAL_STATE);
  },
});

export const { motionChanged, playbackRequested, playbackStopped } = playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;
