import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import type { Studio } from '../../studio/Studio';
import { editRedone, editUndone, layerSelected } from '../documentSlice';
import { panelChanged, viewportChanged } from './editorSlice';

const changesLayerOrView = isAnyOf(editUndone, editRedone, layerSelected, viewportChanged);

/** Committing a stroke closes every panel except Spin, and discards its pending values. */
function opensPreviewPanel(action: unknown): boolean {
  return panelChanged.match(action) && action.payload !== null && action.payload.kind !== 'spin';
}

/** Commits the strokes in progress before an action that they cannot continue through. */
export function createStrokeMiddleware(studio: Studio): Middleware {
  return () => (next) => (action) => {
    const endsStrokes = changesLayerOrView(action) || opensPreviewPanel(action);
    if (endsStrokes && studio.getLivePaints().length > 0) studio.releasePointers();
    return next(action);
  };
}
