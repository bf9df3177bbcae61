import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportedTrack } from '../../model/music';

export interface MusicError {
  readonly kind: 'unreadable' | 'tooLarge' | 'outOfSpace' | 'missing';
  /** The file name or track title; null if the picker reported none. */
  readonly name: string | null;
}

export interface MusicState {
  /** Oldest first. */
  importedTracks: readonly ImportedTrack[];
  importStatus: 'idle' | 'picking' | 'copying';
  /** Shown in the Player until it is dismissed. */
  error: MusicError | null;
}

const INITIAL_STATE: MusicState = { importedTracks: [], importStatus: 'idle', error: null };

const musicSlice = createSlice({
  name: 'music',
  initialState: INITIAL_STATE,
  reducers: {
    importedTracksLoaded(state, action: PayloadAction<readonly ImportedTrack[]>) {
      state.importedTracks = [...action.payload];
    },
    trackImported(state, action: PayloadAction<ImportedTrack>) {
      state.importedTracks.push(action.payload);
    },
    trackRemoved(state, { payload: trackId }: PayloadAction<string>) {
      state.importedTracks = state.importedTracks.filter(({ id }) => id !== trackId);
    },
    followsGearToggled(state, { payload: trackId }: PayloadAction<string>) {
      const track = state.importedTracks.find(({ id }) => id === trackId);
      if (track) track.followsGear = !track.followsGear;
    },
    importStatusChanged(state, action: PayloadAction<MusicState['importStatus']>) {
      state.importStatus = action.payload;
    },
    musicFailed(state, action: PayloadAction<MusicError>) {
      state.error = action.payload;
    },
    musicErrorDismissed(state) {
      state.error = null;
    },
  },
});

export const {
  followsGearToggled,
  importedTracksLoaded,
  importStatusChanged,
  musicErrorDismissed,
  musicFailed,
  trackImported,
  trackRemoved,
} = musicSlice.actions;
export const musicReducer = musicSlice.reducer;
