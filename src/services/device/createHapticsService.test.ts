import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { createHapticsService } from './createHapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

test('iOS uses the selection feedback generator', () => {
  createHapticsService().playHaptic('selection');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('Android avoids the vibrator, whose permission the app does not hold', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createHapticsService().playHaptic('selection');

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  expect(Haptics.selectionAsync).not.toHaveBeenCalled();
});

test('a rejected haptic is only logged', async () => {
  const error = new Error('Haptics are not supported');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(Haptics.selectionAsync).mockRejectedValueOnce(error);

  createHapticsService().playHaptic('selection');
  await new Promise(setImmediate);

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
