import { selectIsExporting } from '../../src/store/export/exportSelectors';
import type { App } from '../driver/launchApp';

const MAX_POLL_COUNT = 1000;
const POLL_INTERVAL_MS = 50;

/** Presses Start export and waits until the job has ended in any way. */
export async function runExport(app: App) {
  await app.pressButton('Start export');
  for (let pollCount = 0; selectIsExporting(app.store.getState()); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`Still running after ${pollCount} polls`);
    await app.advanceTime(POLL_INTERVAL_MS);
  }
}

/** Opens the sheet, presses each of `optionNames`, exports and shares. */
export async function exportAndShare(app: App, ...optionNames: string[]) {
  await app.pressButtons('Export', ...optionNames);
  await runExport(app);
  await app.pressButton('Share');
  return app.services.sharing.sharedFiles.at(-1)!;
}

/** With the sheet open: presses each of `optionNames`, exports, and returns the encoder's input. */
export async function exportVideo(app: App, ...optionNames: string[]) {
  await app.pressButtons(...optionNames);
  await runExport(app);
  return app.services.videoEncoder.calls.at(-1)!;
}
