import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from './createKeepAwakeService';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('each tag reaches the library, so that one user does not release another', () => {
  const keepAwake = createKeepAwakeService();

  keepAwake.activate('display');
  keepAwake.deactivate('export');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('display');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('export');
});

test('a rejection without an activity is only logged', async () => {
  const error = new Error('The current activity is no longer available');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(error);

  createKeepAwakeService().deactivate('export');
  await new Promise(setImmediate);

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
