import { Platform } from 'react-native';

import {
  launchApp,
  PAINT_HEX,
  SHORT_STROKE,
  SHORT_STROKE_CENTER,
  TURNTABLE_HEX,
} from '../driver/launchApp';

const PALM_POINT = { x: -80, y: 80 };

afterEach(() => jest.restoreAllMocks());

test('on Android, a palm with the pointerType of the previous stylus does not block the stylus', async () => {
  const app = await launchApp();
  jest.replaceProperty(Platform, 'OS', 'android');

  // Pressure 0 sends the stylus's pointerType with no usable pressure.
  await app.pointerDown(PALM_POINT, { id: 1, pressure: 0 });
  await app.drawStroke(SHORT_STROKE, { id: 0, pressure: 0.8 });
  await app.pointerUp(1);

  expect(app.getStudioPixels().getHexAt(SHORT_STROKE_CENTER)).toBe(PAINT_HEX);
  expect(app.getStudioPixels().getHexAt(PALM_POINT)).toBe(TURNTABLE_HEX);
});
