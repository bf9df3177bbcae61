import { classifyStorageError, type StorageFailure } from '../../storage/storageErrors';
import { saveWorkspace } from '../../storage/workspace';
import type { AppThunk } from '../createStore';
import { recoveryChanged, saveFailureChanged } from './sessionSlice';

/** Dispatches only on a change, since a turning disc saves three times a second. */
function setSaveFailure(failure: StorageFailure | null): AppThunk {
  return (dispatch, getState) => {
    if (failure !== getState().session.saveFailure) dispatch(saveFailureChanged(failure));
  };
}

/** Only autosave may dispatch this, because two writes must not overlap. */
export function writeChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, studio }) => {
    const { workspace } = persistence;
    if (workspace === null) return;
    const { settings, music } = getState();
    try {
      const { hasInvalidRecords } = await saveWorkspace(workspace, studio.getDiscSnapshot(), {
        settings,
        importedTracks: music.importedTracks,
      });
      if (hasInvalidRecords) dispatch(recoveryChanged({ kind: 'quarantinedRows' }));
      dispatch(setSaveFailure(null));
    } catch (error) {
      dispatch(setSaveFailure(classifyStorageError(error)));
      throw error;
    }
  };
}

/** Resolves to false if the write fails. Autosave reports and retries that failure. */
export function saveNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) =>
    persistence.autosave.saveNow().then(
      () => true,
      () => false,
    );
}
