import { SHORT_STROKE_CENTER } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';
import { probePaint } from '../editing/editingDriver';

test('the disc behind a sheet is still drawn after the device turns', async () => {
  const app = await launchWithStroke();
  await app.pressButton('Export');

  await app.resizeWindow({ width: 844, height: 390 }, { width: 440, height: 330 });

  expect(probePaint(app, SHORT_STROKE_CENTER)).toEqual([true]);
});
