import type { ImportedTrack } from '../../model/music';
import type { AudioSource } from '../../services/AudioService';
import type { AppThunk } from '../createStore';
import { settingsChanged } from '../settingsSlice';
import { type CurrentTrack, selectCurrentTrack } from './musicSelectors';
import { musicErrorDismissed, musicFailed, trackRemoved } from './musicSlice';

export interface ResolvedTrack extends CurrentTrack {
  readonly source: AudioSource;
}

function unregisterTrack(trackId: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.trackId === trackId) dispatch(settingsChanged({ trackId: null }));
    dispatch(trackRemoved(trackId));
  };
}

/**
 * Resolves to the chosen track with its source, or to null for Off. If the track's file is missing,
 * the track is removed and the music falls back to Off.
 */
export function resolveCurrentTrack(): AppThunk<Promise<ResolvedTrack | null>> {
  return async (dispatch, getState, { services: { files } }) => {
    const track = selectCurrentTrack(getState());
    if (!track) return null;
    if ('asset' in track.location) return { ...track, source: track.location.asset };

    const uri = files.resolveUri('documents', track.location.relativePath);
    if ((await files.getFileSize(uri)) !== null) return { ...track, source: uri };
    dispatch(unregisterTrack(track.id));
    dispatch(musicFailed({ kind: 'missing', name: track.title }));
    return null;
  };
}

/** A `trackId` of null is Off. */
export function chooseTrack(trackId: string | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(musicErrorDismissed());
    dispatch(settingsChanged({ trackId }));
    await dispatch(resolveCurrentTrack());
  };
}

export function removeTrack({ id, relativePath }: ImportedTrack): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files } }) => {
    // This releases the track's player before its file is deleted.
    dispatch(unregisterTrack(id));
    await files.deleteFile(files.resolveUri('documents', relativePath));
  };
}
