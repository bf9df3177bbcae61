import { addStrokes } from '../../src/model/layerEdits';
import { SAVE_DELAY_MS } from '../../src/storage/createAutosave';
import { createStore } from '../../src/store/createStore';
import { connectStudio } from '../../src/store/editor/connectStudio';
import { editDrawing } from '../../src/store/editor/editThunks';
import { connectPersistence } from '../../src/store/persistence/connectPersistence';
import { buildStroke } from '../builders/strokes';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTemporaryDatabase } from './setUpDatabase';

const RASTER_SIZE_PX = 64;

let killRunningStore = () => {};
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  killRunningStore();
  jest.useRealTimers();
});

/** Starts the store and autosave without any screen, after killing the previous launch. */
export async function launchStore(database = createTemporaryDatabase()) {
  killRunningStore();
  const services = createFakeServices({ database });
  const { store, context } = createStore(services, RASTER_SIZE_PX);
  const disconnectors = [connectStudio(store, context), connectPersistence(store, context)];
  killRunningStore = () => {
    killRunningStore = () => {};
    disconnectors.forEach((disconnect) => disconnect());
    context.studio.dispose();
    database.killConnection();
  };
  await jest.advanceTimersByTimeAsync(0);

  return {
    database,
    services,
    studio: context.studio,
    dispatch: store.dispatch,
    getState: store.getState,
    getDisc: () => store.getState().document.disc,
    getSession: () => store.getState().session,
    getStrokes: () => store.getState().document.disc.layers.flatMap(({ strokes }) => strokes),
    addStroke(stroke = buildStroke()) {
      store.dispatch(
        editDrawing((drawing) => addStrokes(drawing, drawing.activeLayerId, [stroke])),
      );
      return stroke;
    },
    waitForAutosave: () => jest.advanceTimersByTimeAsync(SAVE_DELAY_MS),
    relaunch: () => launchStore(database),
  };
}
