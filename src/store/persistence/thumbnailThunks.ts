import type { ExampleDisc } from '../../model/examples/exampleDiscs';
import { renderThumbnail } from '../../rendering/renderThumbnail';
import { loadDisc } from '../../storage/loadDisc';
import type { StoredDisc } from '../../storage/StoredDisc';
import { loadThumbnail, saveThumbnail } from '../../storage/thumbnails';
import type { AppThunk } from '../createStore';
import { getWorkspace } from './createPersistence';

/** Resolves to a data URI, or to null on failure: a disc is usable without its thumbnail. */
export type ThumbnailThunk = AppThunk<Promise<string | null>>;

/** Renders and stores a missing or outdated thumbnail. `storedDisc` spares loading the disc. */
export function updateThumbnail(discId: string, storedDisc?: StoredDisc): ThumbnailThunk {
  return (_dispatch, _getState, { persistence }) =>
    persistence
      .enqueueThumbnail(async () => {
        const { connection } = getWorkspace(persistence);
        const currentUri = await loadThumbnail(connection, discId);
        if (currentUri !== null) return currentUri;

        const { layers, discRow } = storedDisc ?? (await loadDisc(connection, discId)).stored;
        if (discRow === null) return null;
        const dataUri = await renderThumbnail({ ...discRow, layers });
        // On a full disk the picture is still shown, and is rendered again next time.
        await saveThumbnail(connection, discRow, dataUri).catch(() => {});
        return dataUri;
      })
      .catch(() => null);
}

export function getThumbnail(discId: string): ThumbnailThunk {
  return async (dispatch, _getState, { persistence }) => {
    const { connection, storedDisc } = getWorkspace(persistence);
    const isOpen = storedDisc.discRow?.id === discId;
    // Read outside the queue, so that a stored thumbnail never waits for a render.
    const storedUri = await loadThumbnail(connection, discId).catch(() => null);
    return storedUri ?? dispatch(updateThumbnail(discId, isOpen ? storedDisc : undefined));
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
