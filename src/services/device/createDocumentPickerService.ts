import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerService } from '../systemServices';

export function createDocumentPickerService(): DocumentPickerService {
  return {
    async pickDocument(mimeTypes) {
      // The library's copy runs on the main thread, and before the caller can check the size.
      const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: false });
      const asset = result.assets?.[0];
      if (!asset) return null;
      return {
        uri: asset.uri,
        name: asset.name || null,
        mimeType: asset.mimeType ?? null,
        byteCount: asset.size ?? null,
      };
    },
  };
}
