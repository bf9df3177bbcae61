import { hasErrorCode } from '../model/hasErrorCode';

export type StorageRoot = 'documents' | 'cache';

/** App-private files, addressed by URI. A write to a full disk rejects with code `ENOSPC`. */
export interface FileService {
  /** The root's location can change between launches, so only `relativePath` may be stored. */
  resolveUri(root: StorageRoot, relativePath: string): string;
  /** Creates missing parent directories and replaces an existing file. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Creates missing parent directories. `sourceUri` may come from the document picker. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Resolves to null if the platform does not report it. */
  getAvailableByteCount(): Promise<number | null>;
}

export function createDiskFullError(message: string, cause?: unknown): Error {
  return Object.assign(new Error(message, { cause }), { code: 'ENOSPC' });
}

export function isDiskFullError(error: unknown): boolean {
  return hasErrorCode(error, 'ENOSPC');
}

/** Percent-encodes each segment of `relativePath` for use in a URI. */
export function encodeUriPath(relativePath: string): string {
  return relativePath.split('/').map(encodeURIComponent).join('/');
}
