import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { launchWithSelection } from '../driver/launchScenarios';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: BackListener[] = [];

beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
});

/** Android calls the newest listener first, and stops at the first that returns true. */
function pressBack() {
  return act(async () => listeners.some((listener) => listener({} as never)));
}

test('Back closes a panel and discards its pending edit', async () => {
  const app = await launchWithSelection();
  await app.pressButton('Planets');

  await pressBack();

  expect(app.hasControl('Done')).toBe(false);
  expect(app.getDisc().layers[0]!.strokes).toHaveLength(1);
});

test('Back closes a sheet', async () => {
  const app = await launchWithSelection();
  await app.pressButton('Export');

  await pressBack();

  expect(app.hasControl('Start export')).toBe(false);
});
