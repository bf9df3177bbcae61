import { createTrackTitle } from '../../model/music';
import { isDiskFullError } from '../../services/FileService';
import type { PickedDocument } from '../../services/systemServices';
import type { AppThunk } from '../createStore';
import { settingsChanged } from '../settingsSlice';
import {
  importStatusChanged,
  musicErrorDismissed,
  musicFailed,
  trackImported,
  type MusicError,
} from './musicSlice';
import { MusicFileTooLargeError, storeMusicFile } from './storeMusicFile';

function getErrorKind(error: unknown): MusicError['kind'] {
  if (error instanceof MusicFileTooLargeError) return 'tooLarge';
  return isDiskFullError(error) ? 'outOfSpace' : 'unreadable';
}

/** Lets the user pick an audio file, stores it and makes it the chosen track. */
export function importMusic(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().music.importStatus !== 'idle') return;
    dispatch(musicErrorDismissed());
    dispatch(importStatusChanged('picking'));
    let picked: PickedDocument | null = null;
    try {
      picked = await services.documentPicker.pickDocument(['audio/*']);
      if (!picked) return;
      dispatch(importStatusChanged('copying'));
      const file = await storeMusicFile(services, picked);
      const existingTitles = getState().music.importedTracks.map(({ title }) => title);
      const title = createTrackTitle(picked.name, existingTitles);
      dispatch(trackImported({ ...file, title, followsGear: true }));
      dispatch(settingsChanged({ trackId: file.id }));
    } catch (error) {
      dispatch(musicFailed({ kind: getErrorKind(error), name: picked?.name ?? null }));
    } finally {
      dispatch(importStatusChanged('idle'));
      // On iOS the picker hands over a temporary copy, which the app must delete.
      if (picked) await services.files.deleteFile(picked.uri);
    }
  };
}
