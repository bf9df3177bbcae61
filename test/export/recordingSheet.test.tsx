import type { App } from '../driver/launchApp';
import { launchWithDisc } from '../driver/launchScenarios';
import { runExport } from './exportSheetDriver';

const QUESTION = 'Discard this recording?';

const isSheetOpen = (app: App) =>
  app.view.queryByText('Your recording', { includeHiddenElements: true }) !== null;

async function launchWithRecording() {
  const app = await launchWithDisc();
  await app.pressButtons('REC', 'REC', '720');
  return app;
}

test('an unsaved recording stays if the user declines to discard it', async () => {
  const app = await launchWithRecording();

  await app.pressButtons('Close', 'Keep it');

  expect(isSheetOpen(app)).toBe(true);
  expect(app.store.getState().recording.recording).not.toBeNull();
});

test('Discard closes the sheet and releases the recording', async () => {
  const app = await launchWithRecording();

  await app.pressButtons('Close', 'Discard');

  expect(isSheetOpen(app)).toBe(false);
  expect(app.store.getState().recording.recording).toBeNull();
});

test('a recording that is saved to Photos closes without a question', async () => {
  const app = await launchWithRecording();
  await runExport(app);

  await app.pressButtons('Save to Photos', 'Close');

  expect(isSheetOpen(app)).toBe(false);
});

test('a recording that was only shared still asks, since the share may have been cancelled', async () => {
  const app = await launchWithRecording();
  await runExport(app);

  await app.pressButtons('Share', 'Close');

  expect(app.view.getByText(QUESTION)).toBeOnTheScreen();
});
