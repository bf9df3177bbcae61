import { createFileName } from '../../model/createFileName';
import type { Disc } from '../../model/records';
import type { FileService } from '../../services/FileService';
import type { PickedDocument, ShareRequest } from '../../services/systemServices';
import {
  assertDiscFileSize,
  DISC_FILE_EXTENSION,
  DISC_FILE_MESSAGES,
  DiscFileError,
} from '../../storage/discFile/discFileFormat';
import { parseDiscFile } from '../../storage/discFile/parseDiscFile';
import { serializeDiscFile } from '../../storage/discFile/serializeDiscFile';
import { addDisc, readDisc, runDiscOperation, type DiscOperation } from './operations';

/** In the cache. Emptied at the next launch, because a receiver may read a shared file late. */
export const DISC_FILE_DIRECTORY = 'disc-files';

// A generic type, so that receivers keep the file's name and extension.
const SHARE_MIME_TYPE = 'application/octet-stream';
// The extension is not registered with the system, so any narrower filter hides the files.
const PICKER_MIME_TYPES = ['*/*'];

export function shareDisc(discId: string, anchor?: ShareRequest['anchor']): DiscOperation {
  return runDiscOperation('Couldn’t share the disc', async ({ dispatch, services }) => {
    const disc = await dispatch(readDisc(discId));
    const fileName = createFileName(disc.title, DISC_FILE_EXTENSION);
    const uri = services.files.resolveUri('cache', `${DISC_FILE_DIRECTORY}/${fileName}`);
    await services.files.writeBytes(uri, await serializeDiscFile(disc));
    await services.sharing.shareFile({ uri, mimeType: SHARE_MIME_TYPE, anchor });
  });
}

async function readDiscFile(files: FileService, picked: PickedDocument): Promise<Disc> {
  assertDiscFileSize(picked.byteCount ?? (await files.getFileSize(picked.uri)) ?? 0);
  return parseDiscFile(await files.readBytes(picked.uri));
}

/** Adds the picked file as a new disc. `onRejected` receives the reason why a file is refused. */
export function importDisc(onRejected: (message: string) => void): DiscOperation {
  return runDiscOperation('Couldn’t import the disc', async ({ dispatch, services }) => {
    const picked = await services.documentPicker.pickDocument(PICKER_MIME_TYPES);
    if (picked === null) return;
    try {
      await dispatch(addDisc(await readDiscFile(services.files, picked)));
      services.toasts.showToast('success', 'Disc imported');
    } catch (error) {
      if (!(error instanceof DiscFileError)) throw error;
      onRejected(DISC_FILE_MESSAGES[error.problem]);
    } finally {
      // On iOS the picker hands over a temporary copy, which the app must delete.
      await services.files.deleteFile(picked.uri);
    }
  });
}
