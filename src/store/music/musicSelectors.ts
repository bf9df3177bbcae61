import { createSelector } from '@reduxjs/toolkit';

import { BUILT_IN_TRACK_DURATION_MS, BUILT_IN_TRACKS, type ImportedTrack } from '../../model/music';
import { getMusicRate } from '../../model/playback';
import type { AudioSource } from '../../services/AudioService';
import type { RootState } from '../createStore';
import { BUILT_IN_SOURCES } from './builtInSources';

export interface CurrentTrack {
  readonly id: string;
  readonly title: string;
  /** At rate 1. */
  readonly durationMs: number;
  /** The playback rate in the current gear. */
  readonly rate: number;
  readonly location: { readonly asset: AudioSource } | { readonly relativePath: string };
}

/** Returns null if the chosen music is Off or a built-in loop. */
export function selectCurrentImportedTrack({ music, settings }: RootState): ImportedTrack | null {
  return music.importedTracks.find(({ id }) => id === settings.trackId) ?? null;
}

/** Returns null for Off, and for a stored track id that no longer exists. */
export const selectCurrentTrack = createSelector(
  [
    selectCurrentImportedTrack,
    (state: RootState) => BUILT_IN_TRACKS.find(({ id }) => id === state.settings.trackId),
    (state: RootState) => getMusicRate(state.settings.gear),
  ],
  (importedTrack, builtInTrack, rate): CurrentTrack | null => {
    if (importedTrack) {
      const { id, title, durationMs, relativePath, followsGear } = importedTrack;
      return { id, title, durationMs, rate: followsGear ? rate : 1, location: { relativePath } };
    }
    if (!builtInTrack) return null;
    const location = { asset: BUILT_IN_SOURCES[builtInTrack.id] };
    return { ...builtInTrack, durationMs: BUILT_IN_TRACK_DURATION_MS, rate, location };
  },
);
