import {
  createDiskFullError,
  encodeUriPath,
  type FileService,
} from '../../src/services/FileService';

export interface FakeFileService extends FileService {
  /** Every file, by URI. */
  readonly bytesByUri: Map<string, Uint8Array>;
  /** While true, writes reject with `ENOSPC`, whatever `availableByteCount` reports. */
  isDiskFull: boolean;
  availableByteCount: number | null;
  /** The URIs of all files under a root or one of its directories, in creation order. */
  listUris(root: 'documents' | 'cache', relativePath?: string): string[];
  /** Changes the location of both roots with their files, as an iOS update does. */
  moveContainer(): void;
}

export function createFakeFileService(): FakeFileService {
  const bytesByUri = new Map<string, Uint8Array>();
  let containerIndex = 0;

  function getContainerUri(): string {
    return `file:///container-${containerIndex}/`;
  }

  function listDirectory(directoryUri: string): string[] {
    const prefix = directoryUri.replace(/\/?$/, '/');
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  const files: FakeFileService = {
    bytesByUri,
    isDiskFull: false,
    availableByteCount: 8e9,

    resolveUri: (root, relativePath) =>
      `${getContainerUri()}${root}/${encodeUriPath(relativePath)}`,
    async writeBytes(uri, bytes) {
      if (files.isDiskFull) throw createDiskFullError(`No space left for uri ${uri}`);
      bytesByUri.set(uri, new Uint8Array(bytes));
    },
    async readBytes(uri) {
      const bytes = bytesByUri.get(uri);
      if (!bytes) throw new Error(`No file at uri ${uri}`);
      return bytes;
    },
    copyFile: async (sourceUri, destinationUri) =>
      files.writeBytes(destinationUri, await files.readBytes(sourceUri)),
    getFileSize: async (uri) => bytesByUri.get(uri)?.byteLength ?? null,
    async deleteFile(uri) {
      bytesByUri.delete(uri);
    },
    async deleteDirectory(directoryUri) {
      for (const uri of listDirectory(directoryUri)) bytesByUri.delete(uri);
    },
    getAvailableByteCount: async () => files.availableByteCount,

    listUris: (root, relativePath = '') => listDirectory(files.resolveUri(root, relativePath)),
    moveContainer() {
      const previousUri = getContainerUri();
      containerIndex += 1;
      for (const [uri, bytes] of [...bytesByUri]) {
        bytesByUri.delete(uri);
        bytesByUri.set(uri.replace(previousUri, getContainerUri()), bytes);
      }
    },
  };
  return files;
}
