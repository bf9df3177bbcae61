import {
  createDiskFullError,
  encodeUriPath,
  type FileService,
} from '../../src/services/FileService';
import type { SimulatedConditions } from './SimulatedConditions';

/** One flat directory of the origin private file system; each file is named by its escaped URI. */
async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function readBlob(uri: string): Promise<Blob> {
  // The document picker stand-in returns object URLs.
  if (uri.startsWith('blob:')) return (await fetch(uri)).blob();
  return (await (await getDirectory()).getFileHandle(encodeURIComponent(uri))).getFile();
}

export function createFileService(conditions: SimulatedConditions): FileService {
  async function writeBlob(uri: string, blob: Blob): Promise<void> {
    if (conditions.isStorageFull) throw createDiskFullError(`No space left for uri ${uri}`);
    const directory = await getDirectory();
    const handle = await directory.getFileHandle(encodeURIComponent(uri), { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
  }

  return {
    resolveUri: (root, relativePath) => `file:///${root}/${encodeUriPath(relativePath)}`,
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    copyFile: async (sourceUri, destinationUri) =>
      writeBlob(destinationUri, await readBlob(sourceUri)),
    getFileSize: async (uri) => (await readBlob(uri).catch(ignoreNotFound))?.size ?? null,
    async deleteFile(uri) {
      await (await getDirectory()).removeEntry(encodeURIComponent(uri)).catch(ignoreNotFound);
    },
    async deleteDirectory(uri) {
      const directory = await getDirectory();
      const namePrefix = encodeURIComponent(uri.replace(/\/?$/, '/'));
      for (const name of await Array.fromAsync(directory.keys())) {
        if (name.startsWith(namePrefix)) await directory.removeEntry(name).catch(ignoreNotFound);
      }
    },
    getAvailableByteCount: async () => (conditions.isStorageFull ? 0 : null),
  };
}
