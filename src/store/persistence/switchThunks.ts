import { createDisc, isDiscEmpty } from '../../model/disc';
import { createDefaultTitle, createUniqueTitle } from '../../model/discTitle';
import type { ExampleDisc } from '../../model/examples/exampleDiscs';
import { listDiscs, purgeDiscs, setDiscDeletionTime } from '../../storage/discLibrary';
import { loadDisc, type LoadedDisc } from '../../storage/loadDisc';
import { createStoredDisc } from '../../storage/StoredDisc';
import type { AppThunk } from '../createStore';
import { ensureVisiblePaint } from '../editor/editThunks';
import { settingsChanged } from '../settingsSlice';
import { activateDisc, applyReduceMotion } from './activateDisc';
import { getWorkspace } from './createPersistence';
import { listTitles, runDiscOperation, type DiscOperation } from './operations';
import { saveNow } from './saveThunks';
import { updateThumbnail } from './thumbnailThunks';

const OPEN_FAILURE_MESSAGE = 'Couldn’t open the disc';

/** Rejects, and leaves the open disc open, if that disc cannot be saved. */
export function switchDisc({ disc, stored }: LoadedDisc): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, studio }) => {
    const nextDisc = await applyReduceMotion(disc);
    let previousDisc;
    // An edit can arrive while a write is running.
    do {
      previousDisc = getState().document.disc;
      await persistence.autosave.saveNow();
      studio.releasePointers();
    } while (previousDisc !== getState().document.disc);

    const workspace = getWorkspace(persistence);
    dispatch(activateDisc(nextDisc, { ...workspace, storedDisc: stored }));
    dispatch(ensureVisiblePaint());

    if (!(await dispatch(saveNow()))) return;
    if (isDiscEmpty(previousDisc)) await purgeDiscs(workspace.connection, [previousDisc.id]);
    else void dispatch(updateThumbnail(workspace.storedDisc));
  };
}

/** Opens an empty disc. The previous disc stays in My discs unless it is empty. */
export function startNewDisc(): DiscOperation {
  return runDiscOperation('Couldn’t start a new disc', async (scope) => {
    const previousDisc = scope.getOpenDisc();
    const titles = await listTitles(scope.connection, previousDisc.id);
    if (!isDiscEmpty(previousDisc)) titles.push(previousDisc.title);
    const disc = createDisc(createDefaultTitle(titles));
    await scope.dispatch(switchDisc({ disc, stored: createStoredDisc() }));
  });
}

export function openDisc(discId: string): DiscOperation {
  return runDiscOperation(OPEN_FAILURE_MESSAGE, async ({ connection, dispatch, getOpenDisc }) => {
    if (discId === getOpenDisc().id) return;
    // A tile can be pressed while its deletion is running, and a deleted disc is purged in time.
    const summary = (await listDiscs(connection)).find(({ id }) => id === discId);
    if (summary?.deletedAtMs) await setDiscDeletionTime(connection, discId, null);
    await dispatch(switchDisc(await loadDisc(connection, discId)));
  });
}

/** Opens a new copy of the example, with Strobe on exactly if it is an animation. */
export function openExample(example: ExampleDisc): DiscOperation {
  return runDiscOperation(OPEN_FAILURE_MESSAGE, async ({ connection, dispatch }) => {
    const disc = example.createDisc();
    const title = createUniqueTitle(example.title, await listTitles(connection));
    await dispatch(switchDisc({ disc: { ...disc, title }, stored: createStoredDisc() }));
    dispatch(settingsChanged({ isStrobeOn: disc.strobeStepCount !== null }));
  });
}
