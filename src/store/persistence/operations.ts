import { createUniqueTitle, normalizeTitle } from '../../model/discTitle';
import type { Disc } from '../../model/records';
import type { DatabaseConnection } from '../../services/DatabaseService';
import { isDiskFullError } from '../../services/FileService';
import { listDiscs } from '../../storage/discLibrary';
import { loadDisc } from '../../storage/loadDisc';
import { insertDisc } from '../../storage/planDiscWrite';
import { classifyStorageError } from '../../storage/storageErrors';
import type { AppContext, AppDispatch, AppThunk } from '../createStore';
import { getWorkspace } from './createPersistence';
import { discsListed, fileDamageDetected } from './sessionSlice';
import { updateThumbnail } from './thumbnailThunks';

/** Resolves to whether the operation succeeded. A failure has been shown to the user by then. */
export type DiscOperation = AppThunk<Promise<boolean>>;

interface OperationScope extends AppContext {
  readonly connection: DatabaseConnection;
  readonly dispatch: AppDispatch;
  readonly getOpenDisc: () => Disc;
}

export function reportFailure(error: unknown, message: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    const failure = classifyStorageError(error);
    const isDiskFull = failure === 'diskFull' || isDiskFullError(error);
    services.toasts.showToast('error', isDiskFull ? 'Not enough space' : message);
    if (failure === 'damagedFile') dispatch(fileDamageDetected());
  };
}

/** Runs `runOperation` after all earlier operations, and then refreshes the list of discs. */
export function runDiscOperation(
  failureMessage: string,
  runOperation: (scope: OperationScope) => Promise<unknown>,
): DiscOperation {
  return (dispatch, getState, context) =>
    context.persistence.enqueueOperation(async () => {
      try {
        const { connection } = getWorkspace(context.persistence);
        const getOpenDisc = (): Disc => getState().document.disc;
        await runOperation({ ...context, connection, dispatch, getOpenDisc });
        dispatch(discsListed(await listDiscs(connection)));
        return true;
      } catch (error) {
        dispatch(reportFailure(error, failureMessage));
        return false;
      }
    });
}

export async function listTitles(
  connection: DatabaseConnection,
  excludedId?: string,
): Promise<string[]> {
  return (await listDiscs(connection))
    .filter(({ id }) => id !== excludedId)
    .map(({ title }) => title);
}

/** Takes the open disc from memory, so that it can be shared even while saving fails. */
export function readDisc(discId: string): AppThunk<Promise<Disc>> {
  return async (_dispatch, getState, { persistence, studio }) =>
    discId === getState().document.disc.id
      ? studio.getDiscSnapshot()
      : (await loadDisc(getWorkspace(persistence).connection, discId)).disc;
}

/** Stores a new disc under a title that no other disc has, without opening it. */
export function addDisc(disc: Disc): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const { connection } = getWorkspace(persistence);
    const title = createUniqueTitle(normalizeTitle(disc.title), await listTitles(connection));
    const stored = await insertDisc(connection, { ...disc, title }, Date.now());
    void dispatch(updateThumbnail(stored));
  };
}
