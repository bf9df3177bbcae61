import { discOpened } from '../../src/store/documentSlice';
import type { Disc } from '../../src/model/records';
import { act } from '@testing-library/react-native';
import { launchApp, type App } from '../driver/launchApp';
import { buildDisc, buildStroke } from '../storage/discBuilders';
import { buildDot } from './buildSampleDisc';

const MAX_POLL_COUNT = 200;

/** One yellow dot at x = 100. */
export const buildDotDisc = () => buildDisc([buildStroke({ geometry: buildDot(20, 100, 0) })]);

export async function launchWithDisc(disc: Disc = buildDotDisc()) {
  const app = await launchApp();
  await act(() => app.store.dispatch(discOpened({ ...disc, id: app.getDisc().id })));
  await app.settle();
  return app;
}

export async function pressButtons(app: App, ...names: string[]) {
  for (const name of names) await app.pressButton(name);
}

/** Presses Start export and waits until the job has ended in any way. */
export async function runExport(app: App) {
  await app.pressButton('Start export');
  for (let pollCount = 0; app.hasControl('Cancel'); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error('The export did not end');
    await app.advanceTime(50);
  }
}

/** Opens the sheet, presses each of `optionNames`, exports and shares. */
export async function exportAndShare(app: App, ...optionNames: string[]) {
  await pressButtons(app, 'Export', ...optionNames);
  await runExport(app);
  await app.pressButton('Share');
  return app.services.sharing.sharedFiles.at(-1)!;
}
