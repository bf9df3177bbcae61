import { updateLayerAt } from '../builders/discs';
import { buildDotDisc } from '../builders/sampleDiscs';
import { launchWithDisc } from '../driver/launchScenarios';
import { exportAndShare } from './exportSheetDriver';

async function openSheetInGear3(radialCount: number) {
  const app = await launchWithDisc(updateLayerAt(buildDotDisc(), 0, { radialCount }));
  await app.pressButtons('Play', 'Gear 3', 'Export');
  return app;
}

test('Smooth turns on for a disc that would freeze, and says why', async () => {
  const app = await openSheetInGear3(15);

  await app.pressButton('GIF');

  expect(app.getControl('Smooth')).toBeChecked();
  expect(app.view.getByText(/15-fold disc would seem to freeze at 15\sfps/)).toBeOnTheScreen();
});

test('Smooth stays off in a format that shows the same disc correctly', async () => {
  const app = await openSheetInGear3(12);

  await app.pressButtons('GIF', 'MP4');

  expect(app.getControl('Smooth')).not.toBeChecked();
});

test('an automatic Smooth can be turned off', async () => {
  const app = await openSheetInGear3(15);

  await app.pressButtons('GIF', 'Smooth');

  expect(app.view.getByText('480 × 480 · 1 s loop · 15 fps')).toBeOnTheScreen();
});

test('a lower gear is advised where Smooth is not enough', async () => {
  const app = await launchWithDisc(
    updateLayerAt(buildDotDisc(), 0, { radialCount: 23, central: true }),
  );

  await app.pressButtons('Play', 'Gear 3', 'Export', 'GIF');

  expect(app.view.getByText(/Choose a lower gear/)).toBeOnTheScreen();
});

test('the summary gives the size, length and music of the video', async () => {
  const app = await launchWithDisc();

  await app.pressButtons('Play', 'Lantern', 'Export', '16 s');

  expect(app.view.getByText('1024 × 1024 · 8 turns · 16 s · with Lantern')).toBeOnTheScreen();
});

test('the number of slits starts at the symmetry of the disc', async () => {
  const app = await openSheetInGear3(9);

  await app.pressButtons('Print', 'Viewing slits');

  expect(app.view.getByText('9 slits')).toBeOnTheScreen();
});

test('changing an option after an export offers a new export', async () => {
  const app = await launchWithDisc();
  await exportAndShare(app, 'Print');

  await app.pressButton('Letter');

  expect(app.hasControl('Share')).toBe(false);
  expect(app.hasControl('Start export')).toBe(true);
});

test('pressing the chosen option again keeps the finished file', async () => {
  const app = await launchWithDisc();
  await exportAndShare(app, 'Print');

  await app.pressButton('A4');

  expect(app.hasControl('Share')).toBe(true);
});
