import { act } from '@testing-library/react-native';

import { discsListed } from '../../src/store/persistence/sessionSlice';
import { launchApp, SHORT_STROKE } from '../driver/launchApp';
import { createFakeServices } from '../fakes/createFakeServices';
import { overwriteHeader } from './damageFile';

/** Draws a stroke, then makes My discs throw while it renders, all before autosave starts. */
async function launchAndFailToRender() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp();
  await app.advanceTime(1000);
  await app.drawStroke(SHORT_STROKE, { durationMs: 32 });
  await act(() => {
    app.store.dispatch(
      discsListed([
        {
          id: 'invalid',
          title: 'Invalid',
          turntableColorIndex: 0,
          updatedAtMs: NaN,
          deletedAtMs: null,
        },
      ]),
    );
  });
  await app.pressButton('My discs');
  return app;
}

test('a slow load replaces the splash screen with a progress message', async () => {
  const services = createFakeServices();
  jest.spyOn(services.database, 'open').mockReturnValue(new Promise(() => {}));
  const app = await launchApp(services);
  expect(services.splashScreen.isHidden).toBe(false);

  await app.advanceTime(500);

  expect(services.splashScreen.isHidden).toBe(true);
  expect(app.view.getByText('Opening your disc…')).toBeOnTheScreen();
});

test('Try again opens the Studio after a failed load', async () => {
  const services = createFakeServices();
  jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  const app = await launchApp(services);

  await app.pressButton('Try again');

  expect(app.hasControl('Auto')).toBe(true);
});

test('a newer database asks for an update and offers nothing that writes', async () => {
  const services = createFakeServices();
  services.database.query('PRAGMA user_version = 999');

  const app = await launchApp(services);

  expect(app.view.getByText('Update Spin Art')).toBeOnTheScreen();
  expect(app.hasControl(/./)).toBe(false);
});

test('a damaged file is reported, and Repair leads to the Studio', async () => {
  const firstApp = await launchApp();
  overwriteHeader(firstApp.services.database);
  const app = await firstApp.relaunch();

  await app.pressButton('Repair');
  expect(app.view.getByText(/The damaged file is kept/)).toBeOnTheScreen();
  await app.pressButton('Continue');

  expect(app.hasControl('Auto')).toBe(true);
});

test('an unexpected error saves the drawing at once', async () => {
  const app = await launchAndFailToRender();

  expect((await app.relaunch()).getStrokeCount()).toBe(1);
});

test('an unexpected error offers a way back to the Studio', async () => {
  const app = await launchAndFailToRender();

  await app.pressButton('Back to Studio');

  expect(app.hasControl('Auto')).toBe(true);
});
