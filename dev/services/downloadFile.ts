import type { FileService } from '../../src/services/FileService';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Stands in for both the share sheet and the photo library. */
export async function downloadFile(files: FileService, uri: string): Promise<void> {
  const bytes = (await files.readBytes(uri)) as Uint8Array<ArrayBuffer>;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
