import { launchWithStroke } from '../driver/launchScenarios';
import { exportVideo } from './exportSheetDriver';

test('a track chosen in the Export sheet goes into the video', async () => {
  const app = await launchWithStroke();
  await app.pressButton('Export');

  const { audioPlan } = await exportVideo(app, '720', 'Lantern');

  expect(audioPlan).not.toBeNull();
});

test('choosing another track withdraws the finished video', async () => {
  const app = await launchWithStroke();
  await app.pressButton('Export');
  await exportVideo(app, '720');

  await app.pressButton('Lantern');

  expect(app.hasControl('Share')).toBe(false);
});
