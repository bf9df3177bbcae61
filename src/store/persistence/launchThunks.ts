import { getRemainingDayCount } from '../../model/discSummary';
import { listDiscs, purgeDiscs } from '../../storage/discLibrary';
import { rebuildDatabase } from '../../storage/rebuildDatabase';
import { classifyStorageError } from '../../storage/storageErrors';
import { loadWorkspace } from '../../storage/workspace';
import type { AppContext, AppThunk } from '../createStore';
import { importedTracksLoaded } from '../music/musicSlice';
import { settingsChanged } from '../settingsSlice';
import { activateDisc, applyReduceMotion } from './activateDisc';
import { getWorkspace } from './createPersistence';
import { DISC_FILE_DIRECTORY } from './discFileThunks';
import { reportFailure } from './operations';
import { launchStatusChanged, recoveryChanged } from './sessionSlice';

async function purgeExpiredDiscs({ persistence }: AppContext): Promise<void> {
  const { connection } = getWorkspace(persistence);
  const expiredIds = (await listDiscs(connection))
    .filter(
      ({ deletedAtMs }) =>
        deletedAtMs !== null && getRemainingDayCount(deletedAtMs, Date.now()) <= 0,
    )
    .map(({ id }) => id);
  if (expiredIds.length > 0) await purgeDiscs(connection, expiredIds);
}

function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { workspace, disc } = await loadWorkspace(services.database);
    const { settings, importedTracks } = workspace.storedPreferences.preferences;
    const restoredDisc = await applyReduceMotion(disc);
    dispatch(importedTracksLoaded(importedTracks));
    dispatch(settingsChanged(settings));
    dispatch(activateDisc(restoredDisc, workspace));
    dispatch(launchStatusChanged('ready'));
  };
}

/** Opens the disc last used. It can be dispatched again after a failure. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return (dispatch, getState, context) =>
    context.persistence.enqueueOperation(async () => {
      if (getState().session.hasOpenDisc) return;
      dispatch(launchStatusChanged('loading'));
      try {
        await dispatch(restoreState());
      } catch (error) {
        dispatch(launchStatusChanged(classifyStorageError(error)));
        return;
      }
      const { files } = context.services;
      // The next launch repeats a cleanup that fails.
      await Promise.allSettled([
        purgeExpiredDiscs(context),
        files.deleteDirectory(files.resolveUri('cache', DISC_FILE_DIRECTORY)),
      ]);
    });
}

/** Sets a damaged file aside and continues with its readable discs and the state in memory. */
export function repairDatabase(): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence, services, studio }) =>
    persistence.enqueueOperation(async () => {
      const { session, settings, music } = getState();
      if (session.launchStatus !== 'damagedFile' && !session.isFileDamaged) return;
      const disc = studio.getDiscSnapshot();
      const preferences = {
        settings,
        importedTracks: music.importedTracks,
        currentDiscId: disc.id,
      };
      const { workspace } = persistence;
      persistence.workspace = null;
      dispatch(launchStatusChanged('loading'));
      try {
        await workspace?.connection.close();
        const openState = session.hasOpenDisc ? { disc, preferences } : undefined;
        const availableByteCount = (await services.files.getAvailableByteCount()) ?? Infinity;
        const discCount = await rebuildDatabase(services.database, openState, availableByteCount);
        await dispatch(restoreState());
        dispatch(recoveryChanged({ kind: 'rebuiltFile', discCount }));
      } catch (error) {
        dispatch(launchStatusChanged('damagedFile'));
        dispatch(reportFailure(error, 'The repair didn’t finish'));
      }
    });
}
