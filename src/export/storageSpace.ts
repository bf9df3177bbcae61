import type { FileService } from '../services/FileService';

// Left free so that autosave still succeeds after an export.
const RESERVED_BYTE_COUNT = 5_000_000;

/** Rejects with code `ENOSPC`, like a failed write, unless `requiredByteCount` bytes fit. */
export async function assertAvailableSpace(
  files: FileService,
  requiredByteCount: number,
): Promise<void> {
  const availableByteCount = await files.getAvailableByteCount();
  if (availableByteCount === null) return;
  if (availableByteCount >= requiredByteCount + RESERVED_BYTE_COUNT) return;
  const message = `requiredByteCount ${requiredByteCount} does not fit in availableByteCount ${availableByteCount}`;
  throw Object.assign(new Error(message), { code: 'ENOSPC' });
}

export function isOutOfSpaceError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === 'ENOSPC';
}
