import { assertAvailableSpace } from '../../export/storageSpace';
import { createId } from '../../model/createId';
import { detectAudioExtension } from '../../model/detectAudioExtension';
import { type ImportedTrack, MUSIC_FILE_LIMIT_BYTE_COUNT } from '../../model/music';
import type { Services } from '../../services/Services';
import type { PickedDocument } from '../../services/systemServices';

export class MusicFileTooLargeError extends Error {}

function assertWithinLimit(byteCount: number): void {
  if (byteCount < MUSIC_FILE_LIMIT_BYTE_COUNT) return;
  throw new MusicFileTooLargeError(
    `byteCount ${byteCount} is not below ${MUSIC_FILE_LIMIT_BYTE_COUNT}`,
  );
}

/** Copies `picked` into the documents directory and decodes it. A rejection leaves no file. */
export async function storeMusicFile(
  { files, audio }: Pick<Services, 'files' | 'audio'>,
  picked: PickedDocument,
): Promise<Pick<ImportedTrack, 'id' | 'relativePath' | 'durationMs'>> {
  assertWithinLimit(picked.byteCount ?? (await files.getFileSize(picked.uri)) ?? 0);
  const bytes = await files.readBytes(picked.uri);
  // An Android document provider may report no size, or 0.
  assertWithinLimit(bytes.byteLength);
  await assertAvailableSpace(files, bytes.byteLength);

  const id = createId();
  const relativePath = `music/${id}.${detectAudioExtension(bytes)}`;
  const uri = files.resolveUri('documents', relativePath);
  try {
    await files.writeBytes(uri, bytes);
    return { id, relativePath, durationMs: await audio.getDurationMs(uri) };
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
}
