import * as SplashScreen from 'expo-splash-screen';

import type { SplashScreenService } from '../systemServices';

/** Keeps the splash screen up until `hide`, so it must be created before the first render. */
export function createSplashScreenService(): SplashScreenService {
  void SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
