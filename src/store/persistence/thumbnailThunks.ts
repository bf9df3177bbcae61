import type { DiscVersion } from '../../model/discSummary';
import type { ExampleDisc } from '../../model/examples/exampleDiscs';
import { renderThumbnail } from '../../rendering/renderThumbnail';
import { loadDisc } from '../../storage/loadDisc';
import type { StoredDisc } from '../../storage/StoredDisc';
import { loadThumbnail, saveThumbnail } from '../../storage/thumbnails';
import type { AppThunk } from '../createStore';
import { getWorkspace } from './createPersistence';

/** Resolves to a data URI, or to null on failure: a disc is usable without its thumbnail. */
export type ThumbnailThunk = AppThunk<Promise<string | null>>;

/** Renders and stores the thumbnail of the disc that `getStoredDisc` provides, unless it is current. */
function enqueueRender(getStoredDisc: () => Promise<StoredDisc>): ThumbnailThunk {
  return (_dispatch, _getState, { persistence, studio }) =>
    persistence
      .enqueueThumbnail(async () => {
        const { connection } = getWorkspace(persistence);
        const { layers, discRow } = await getStoredDisc();
        if (discRow === null) return null;
        const currentUri = await loadThumbnail(connection, discRow);
        if (currentUri !== null) return currentUri;

        const dataUri = await renderThumbnail(
          { ...discRow, layers },
          { getReusableImages: () => studio.rasters.getFinishedImages() },
        );
        // On a full disk the picture is still shown, and is rendered again next time.
        await saveThumbnail(connection, discRow, dataUri).catch(() => {});
        return dataUri;
      })
      .catch(() => null);
}

/** Stores the thumbnail while the disc is in memory, so that My discs need not load it. */
export function updateThumbnail(storedDisc: StoredDisc): ThumbnailThunk {
  return enqueueRender(async () => storedDisc);
}

export function getThumbnail(version: DiscVersion): ThumbnailThunk {
  return async (dispatch, _getState, { persistence }) => {
    const { connection, storedDisc } = getWorkspace(persistence);
    // Read outside the queue, so that a stored thumbnail never waits for a render.
    const storedUri = await loadThumbnail(connection, version).catch(() => null);
    if (storedUri !== null) return storedUri;
    if (storedDisc.discRow?.id === version.id) return dispatch(updateThumbnail(storedDisc));
    return dispatch(enqueueRender(async () => (await loadDisc(connection, version.id)).stored));
  };
}

const thumbnailUriByExample = new WeakMap<ExampleDisc, string>();

export function getExampleThumbnail(example: ExampleDisc): ThumbnailThunk {
  return async (_dispatch, _getState, { persistence }) =>
    thumbnailUriByExample.get(example) ??
    persistence
      .enqueueThumbnail(async () => {
        const dataUri = await renderThumbnail(example.createDisc());
        thumbnailUriByExample.set(example, dataUri);
        return dataUri;
      })
      .catch(() => null);
}
