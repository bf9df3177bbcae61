import type { FileService } from '../../src/services/FileService';
import type { ShareRequest, SharingService } from '../../src/services/systemServices';

export interface FakeSharingService extends SharingService {
  /** Each request with the content that its file had at that moment. */
  readonly sharedFiles: (ShareRequest & { bytes: Uint8Array })[];
}

export function createFakeSharingService(files: FileService): FakeSharingService {
  const sharedFiles: FakeSharingService['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(request) {
      sharedFiles.push({ ...request, bytes: await files.readBytes(request.uri) });
    },
  };
}
