import {
  getAngleDeg,
  normalizeSignedAngleDeg,
  ORIGIN,
  rotatePoint,
} from '../../src/model/transform';
import type { PickedDocument } from '../../src/services/systemServices';
import { launchApp, PAINT_HEX, readCanvasPixels, type App } from '../driver/launchApp';
import { M4A_BYTES } from './setUpPlayback';

const DOT_CENTER = { x: 120, y: 0 };

/** Paints one dot and opens the Player. */
export async function launchPlayer(): Promise<App> {
  const app = await launchApp();
  await app.tapDisc(DOT_CENTER);
  await app.selectTab('Player');
  return app;
}

/** Finds the dot in the Player's pixels and returns its angle, in [-180, 180). */
export function readDotAngleDeg(app: App): number {
  const pixels = readCanvasPixels(app.view.getByRole('img', { name: /(Turning|Stopped) disc/ }));
  const paintedPoints = Array.from({ length: 1440 }, (_, index) =>
    rotatePoint(DOT_CENTER, index / 4),
  ).filter((point) => pixels.getHexAt(point) === PAINT_HEX);
  if (paintedPoints.length === 0) throw new Error('The Player does not show the dot');
  const pointSum = paintedPoints.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }));
  return normalizeSignedAngleDeg(getAngleDeg(ORIGIN, pointSum));
}

export async function importFile(app: App, details: Partial<PickedDocument>): Promise<void> {
  app.services.documentPicker.queueFile(M4A_BYTES, details);
  await app.pressButton('Import music');
}
