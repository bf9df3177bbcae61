import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { createDisc } from '../model/disc';
import type { Drawing } from '../model/layerEdits';
import type { Disc } from '../model/records';

const MAX_UNDO_STEP_COUNT = 100;

export interface DocumentState {
  readonly disc: Disc;
  /** Earlier drawings. Each shares all unchanged layers and strokes with its neighbors. */
  readonly undoStack: readonly Drawing[];
  readonly redoStack: readonly Drawing[];
}

type DiscProperties = Pick<Disc, 'title' | 'turntableColorIndex' | 'isAutoOn' | 'strobeStepCount'>;

export const discOpened = createAction<Disc>('document/discOpened');
/** One undo step. Dispatch it through `editDrawing`, which enforces the limits. */
export const drawingChanged = createAction<Drawing>('document/drawingChanged');
export const editUndone = createAction('document/editUndone');
export const editRedone = createAction('document/editRedone');
export const layerSelected = createAction<string>('document/layerSelected');
/** Not an undo step. */
export const discPropertiesChanged = createAction<Partial<DiscProperties>>(
  'document/discPropertiesChanged',
);

function getDrawing({ layers, activeLayerId }: Drawing): Drawing {
  return { layers, activeLayerId };
}

/** Layer selection is not an undo step, so it is only restored if layers came or went. */
function restoreDrawing(disc: Disc, drawing: Drawing): Disc {
  const keepsSelection =
    drawing.layers.length === disc.layers.length &&
    drawing.layers.some((layer) => layer.id === disc.activeLayerId);
  return { ...disc, ...drawing, ...(keepsSelection && { activeLayerId: disc.activeLayerId }) };
}

const INITIAL_STATE: DocumentState = { disc: createDisc(''), undoStack: [], redoStack: [] };

// A plain reducer: Immer would walk and freeze up to 50,000 strokes that are already immutable.
export function documentReducer(
  state: DocumentState = INITIAL_STATE,
  action: UnknownAction,
): DocumentState {
  const { disc, undoStack, redoStack } = state;
  if (discOpened.match(action)) return { disc: action.payload, undoStack: [], redoStack: [] };
  if (drawingChanged.match(action)) {
    return {
      disc: { ...disc, ...getDrawing(action.payload) },
      undoStack: [...undoStack, getDrawing(disc)].slice(-MAX_UNDO_STEP_COUNT),
      redoStack: [],
    };
  }
  if (editUndone.match(action) && undoStack.length > 0) {
    return {
      disc: restoreDrawing(disc, undoStack.at(-1)!),
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, getDrawing(disc)],
    };
  }
  if (editRedone.match(action) && redoStack.length > 0) {
    return {
      disc: restoreDrawing(disc, redoStack.at(-1)!),
      undoStack: [...undoStack, getDrawing(disc)],
      redoStack: redoStack.slice(0, -1),
    };
  }
  if (layerSelected.match(action)) {
    return { ...state, disc: { ...disc, activeLayerId: action.payload } };
  }
  if (discPropertiesChanged.match(action)) {
    return { ...state, disc: { ...disc, ...action.payload } };
  }
  return state;
}
