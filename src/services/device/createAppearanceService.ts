import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '../systemServices';

export function createAppearanceService(): AppearanceService {
  return {
    setThemePreference: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    setWindowColor(hex) {
      // Android rejects while the app has no activity, and so no window.
      setBackgroundColorAsync(hex).catch((error: unknown) => {
        console.warn(`Setting the window color ${hex} failed`, error);
      });
    },
  };
}
