import { createDiskFullError, type FileService } from '../services/FileService';
import type { ExportContext } from './ExportJob';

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
  throw createDiskFullError(
    `requiredByteCount ${requiredByteCount} does not fit in availableByteCount ${availableByteCount}`,
  );
}

export async function writeOutputFile(context: ExportContext, bytes: Uint8Array): Promise<void> {
  const { services, outputUri, signal } = context;
  await assertAvailableSpace(services.files, bytes.length);
  signal.throwIfAborted();
  await services.files.writeBytes(outputUri, bytes);
}
