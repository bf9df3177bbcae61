import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../systemServices';

export function createSharingService(): SharingService {
  let isSheetOpen = false;

  return {
    async shareFile({ uri, mimeType, anchor }) {
      // On a double tap, Android would reject the second call and iOS would stack two sheets.
      if (isSheetOpen) return;
      isSheetOpen = true;
      try {
        await shareAsync(uri, { mimeType, anchor });
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
