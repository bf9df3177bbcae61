import { fireEvent } from '@testing-library/react-native';

import { type App, launchApp } from '../driver/launchApp';

const isDiscTurning = (app: App) => app.studio.turntable.isTurning(performance.now());

test('the disc stops when a change of orientation unmounts a held button', async () => {
  const app = await launchApp();
  await app.setButtonHeld('Rotate left', true);

  await app.resizeWindow({ width: 844, height: 390 }, { width: 400, height: 330 });

  expect(isDiscTurning(app)).toBe(false);
});

test('the disc stops when a panel hides a held button', async () => {
  const app = await launchApp();
  await app.setButtonHeld('Rotate left', true);

  await app.longPressButton('Auto');

  expect(isDiscTurning(app)).toBe(false);
});

test('a VoiceOver double tap turns the disc by one step', async () => {
  const app = await launchApp();

  await fireEvent(app.getControl('Rotate right'), 'accessibilityTap');
  await app.advanceTime(1000);

  expect(app.getAngleDeg()).toBeGreaterThan(0);
  expect(isDiscTurning(app)).toBe(false);
});
