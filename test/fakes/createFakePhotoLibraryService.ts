import type { FileService } from '../../src/services/FileService';
import type { PhotoLibraryService } from '../../src/services/systemServices';

export interface FakePhotoLibraryService extends PhotoLibraryService {
  isDenied: boolean;
  permissionRequestCount: number;
  openSettingsCount: number;
  readonly savedFiles: { uri: string; bytes: Uint8Array }[];
}

export function createFakePhotoLibraryService(files: FileService): FakePhotoLibraryService {
  const photoLibrary: FakePhotoLibraryService = {
    isDenied: false,
    permissionRequestCount: 0,
    openSettingsCount: 0,
    savedFiles: [],
    async saveFile(uri) {
      photoLibrary.permissionRequestCount += 1;
      if (photoLibrary.isDenied) return 'denied';
      photoLibrary.savedFiles.push({ uri, bytes: await files.readBytes(uri) });
      return 'saved';
    },
    async openSystemSettings() {
      photoLibrary.openSettingsCount += 1;
    },
  };
  return photoLibrary;
}
