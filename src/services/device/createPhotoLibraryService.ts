import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import type { PhotoLibraryService } from '../systemServices';

/** From Android 11, an app adds its own files to the media store without a permission. */
const ANDROID_11_API_LEVEL = 30;

async function requestAddAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export function createPhotoLibraryService(): PhotoLibraryService {
  return {
    async saveFile(uri) {
      if (!(await requestAddAccess())) return 'denied';
      // Passing an album would require read access.
      await Asset.create(uri);
      return 'saved';
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
