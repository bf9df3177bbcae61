import type { Point } from '../../src/model/records';
import { SAVE_DELAY_MS } from '../../src/storage/createAutosave';
import { PAINT_HEX, type App } from '../driver/launchApp';

/** For each point, whether the Studio shows the default paint there at full opacity. */
export function probePaint(app: App, ...points: Point[]): boolean[] {
  const pixels = app.getStudioPixels();
  return points.map((point) => pixels.getHexAt(point) === PAINT_HEX);
}

export function countUndoSteps(app: App): number {
  return app.store.getState().document.undoStack.length;
}

export function countLayerTiles(app: App): number {
  return app.view.getAllByRole('radio', { name: /^Layer \d+$/ }).length;
}

export async function relaunchAfterAutosave(app: App) {
  await app.advanceTime(SAVE_DELAY_MS);
  return app.relaunch();
}
