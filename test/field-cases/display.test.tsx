import { SAVE_DELAY_MS } from '../../src/storage/createAutosave';
import { attachDisplay } from '../display/attachDisplay';
import { launchApp, PAINT_HEX, SHORT_STROKE_CENTER } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';
import { createFakeServices } from '../fakes/createFakeServices';

test('a display that is already connected at launch shows the stored disc', async () => {
  const firstApp = await launchWithStroke();
  await firstApp.advanceTime(SAVE_DELAY_MS);
  const { database, files } = firstApp.services;
  const services = createFakeServices({ database, files });
  services.externalDisplay.connect();

  const app = await launchApp(services);

  expect(app.view.getByLabelText('On TV')).toBeOnTheScreen();
  const display = await attachDisplay(services);
  expect(display.getPixels().getHexAt(SHORT_STROKE_CENTER)).toBe(PAINT_HEX);
});

test('a confirmation that opens while presenting shows on the device only', async () => {
  const app = await launchWithStroke();
  const display = await attachDisplay(app.services);
  const expectedPixels = display.getPixels();
  const expectedElementTypes = display.getElementTypes();

  await app.selectTab('Settings');
  await app.pressButton('New disc');

  expect(app.hasControl('Start new disc')).toBe(true);
  expect(display.getElementTypes()).toEqual(expectedElementTypes);
  expect(display.getPixels().bytes.equals(expectedPixels.bytes)).toBe(true);
});
