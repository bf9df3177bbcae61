import { buildDotDisc } from '../builders/sampleDiscs';
import { launchApp, type App } from '../driver/launchApp';
import { launchWithDisc } from '../driver/launchScenarios';
import { decodePixels } from '../driver/pixels';
import { exportAndShare, runExport } from './exportSheetDriver';

const listExportedFiles = (app: App) => app.services.files.listUris('cache', 'exports');

/** Two Strobe steps make the cheapest video to render. */
async function openSheetForShortVideo() {
  const app = await launchWithDisc({ ...buildDotDisc(), strobeStepCount: 2 });
  await app.pressButtons('Play', 'Strobe', 'Export', '720');
  return app;
}

/** Starts an MP4 whose encoder never finishes. */
async function launchWithPendingExport() {
  const app = await openSheetForShortVideo();
  app.services.videoEncoder.outcome = 'pending';
  await app.pressButton('Start export');
  return app;
}

test('an empty disc has nothing to export', async () => {
  const app = await launchApp();

  await app.pressButton('Export');

  expect(app.view.getByText('Nothing to play yet')).toBeOnTheScreen();
  expect(app.hasControl('Start export')).toBe(false);
});

test('a PNG shows the disc at the angle of the Studio', async () => {
  const app = await launchWithDisc();
  await app.setButtonHeld('Rotate right', true);
  await app.advanceTime(1000);
  await app.setButtonHeld('Rotate right', false);

  const { getRgbaHexAt } = decodePixels((await exportAndShare(app, 'PNG')).bytes);

  expect(getRgbaHexAt({ x: 0, y: 100 })).toBe('#FFC93CFF');
});

test('exporting and sharing ask for no permission', async () => {
  const app = await launchWithDisc();

  await exportAndShare(app, 'PNG');

  expect(app.services.photoLibrary.permissionRequestCount).toBe(0);
});

test('Save to Photos adds the file and says so', async () => {
  const app = await launchWithDisc();
  await app.pressButtons('Export', 'PNG');
  await runExport(app);

  await app.pressButton('Save to Photos');

  expect(app.services.photoLibrary.savedFiles).toHaveLength(1);
  expect(app.view.getByText(/Your picture is in Photos/)).toBeOnTheScreen();
});

test('a PDF can be shared but not saved to Photos', async () => {
  const app = await launchWithDisc();

  const { mimeType } = await exportAndShare(app, 'Print');

  expect(mimeType).toBe('application/pdf');
  expect(app.hasControl('Save to Photos')).toBe(false);
});

test('a running export shows its progress', async () => {
  const app = await launchWithPendingExport();

  expect(app.view.getByText('Making your video… 80%')).toBeOnTheScreen();
});

test('the screen stays on only while the export runs', async () => {
  const app = await launchWithPendingExport();
  expect(app.services.keepAwake.activeTags.has('export')).toBe(true);

  await app.pressButton('Cancel');

  expect(app.services.keepAwake.activeTags.has('export')).toBe(false);
});

test.each(['Cancel', 'Close'])('%s stops the export and deletes its files', async (name) => {
  const app = await launchWithPendingExport();
  expect(listExportedFiles(app)).not.toEqual([]);

  await app.pressButton(name);

  expect(listExportedFiles(app)).toEqual([]);
});

test('a cancelled export is not reported as a failure', async () => {
  const app = await launchWithPendingExport();

  await app.pressButton('Cancel');

  expect(app.view.getByText(/Export cancelled/)).toBeOnTheScreen();
});

test('a full disk shows "Not enough space"', async () => {
  const app = await launchWithDisc();
  app.services.files.isDiskFull = true;
  await app.pressButtons('Export', 'PNG');

  await runExport(app);

  expect(app.view.getByText('Not enough space')).toBeOnTheScreen();
});

test('a failed export can be started again', async () => {
  const app = await launchWithDisc();
  app.services.files.isDiskFull = true;
  await app.pressButtons('Export', 'PNG');
  await runExport(app);
  app.services.files.isDiskFull = false;

  await runExport(app);

  expect(app.hasControl('Share')).toBe(true);
});

test('a smaller size from the encoder is reported', async () => {
  const app = await openSheetForShortVideo();
  app.services.videoEncoder.maxSizePx = 640;

  await runExport(app);

  expect(app.view.getByText(/can’t make 720, so it is 640 × 640/)).toBeOnTheScreen();
});

test('a shared file outlives the sheet and is deleted at the next launch', async () => {
  const app = await launchWithDisc();
  const { uri } = await exportAndShare(app, 'Print', 'SVG');
  await app.pressButton('Close');
  expect(listExportedFiles(app)).toEqual([uri]);

  expect(listExportedFiles(await app.relaunch())).toEqual([]);
});
