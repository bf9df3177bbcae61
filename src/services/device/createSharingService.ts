import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharingService } from '../systemServices';

export function createSharingService(): SharingService {
  let isSheetOpen = false;

  return {
    async shareFile({ uri, mimeType, anchor }) {
      // On a double tap, Android would reject the second call and iOS would stack two sheets.
      if (isSheetOpen) return;
      isSheetOpen = true;
      try {
        // Given a MIME type, iOS appends that type's extension to a file that has another one.
        await shareAsync(uri, Platform.OS === 'ios' ? { anchor } : { mimeType });
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
