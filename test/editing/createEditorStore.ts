import { createDisc } from '../../src/model/disc';
import type { Layer } from '../../src/model/records';
import { createStore } from '../../src/store/createStore';
import { discOpened } from '../../src/store/documentSlice';
import { buildDrawing } from '../builders/discs';
import { createFakeServices } from '../fakes/createFakeServices';

const RASTER_SIZE_PX = 16;

/** A store with `layers` open and the first one active. It neither renders nor saves. */
export function createEditorStore(...layers: Layer[]) {
  const services = createFakeServices();
  const { store } = createStore(services, RASTER_SIZE_PX);
  store.dispatch(discOpened({ ...createDisc('Sample'), ...buildDrawing(...layers) }));
  return {
    dispatch: store.dispatch,
    getState: store.getState,
    getLayers: () => store.getState().document.disc.layers,
    getPanel: () => store.getState().editor.panel,
    getUndoStepCount: () => store.getState().document.undoStack.length,
    getToastMessages: () => services.toasts.shownToasts.map(({ message }) => message),
  };
}

export type EditorStore = ReturnType<typeof createEditorStore>;
