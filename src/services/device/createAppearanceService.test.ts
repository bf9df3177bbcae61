import { Appearance } from 'react-native';

import { createAppearanceService } from './createAppearanceService';

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
] as const)('the preference %s sets the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createAppearanceService().setThemePreference(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
