import { Directory, File, Paths } from 'expo-file-system';

import { createDiskFullError, encodeUriPath, type FileService } from '../FileService';

/** Android's errno name and text, and the code and English text of NSFileWriteOutOfSpaceError. */
const DISK_FULL_PATTERN = /ENOSPC|No space left|Code=640|out of space|enough space/i;

function getAvailableByteCount(): number | null {
  // Typed as a number, but absent on iOS if the volume's attributes cannot be read.
  return Paths.availableDiskSpace ?? null;
}

/** Runs `write`. On failure, removes the partial `file` and gives a full disk the code `ENOSPC`. */
async function writeFile(file: File, byteCount: number, write: () => Promise<void>): Promise<void> {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await write();
  } catch (error) {
    if (file.exists) file.delete();
    // iOS localizes its messages, so the free space decides when the text does not.
    const isDiskFull =
      DISK_FULL_PATTERN.test(String(error)) || (getAvailableByteCount() ?? Infinity) < byteCount;
    throw isDiskFull ? createDiskFullError(`No space left for uri ${file.uri}`, error) : error;
  }
}

export function createFileService(): FileService {
  return {
    // Paths.join leaves brackets unescaped, and they are invalid in the path of a URI.
    resolveUri: (root, relativePath) =>
      (root === 'documents' ? Paths.document : Paths.cache).uri + encodeUriPath(relativePath),

    async writeBytes(uri, bytes) {
      const file = new File(uri);
      await writeFile(file, bytes.byteLength, async () => {
        await file.write(bytes);
        // Android issues one FileChannel.write, which stops without an error when the disk fills.
        if (file.size < bytes.byteLength) {
          throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.byteLength} bytes`);
        }
      });
    },

    readBytes: async (uri) => new File(uri).bytes(),

    async copyFile(sourceUri, destinationUri) {
      const source = new File(sourceUri);
      const destination = new File(destinationUri);
      await writeFile(destination, source.size, () =>
        source.copy(destination, { overwrite: true }),
      );
    },

    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    async deleteFile(uri) {
      // A content URI is the user's original document, not a copy that the app owns.
      if (uri.startsWith('content:')) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },

    async deleteDirectory(uri) {
      const directory = new Directory(uri);
      if (directory.exists) directory.delete();
    },

    getAvailableByteCount: async () => getAvailableByteCount(),
  };
}
