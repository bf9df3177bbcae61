import type { DocumentPickerService, PickedDocument } from '../../src/services/systemServices';
import type { FakeFileService } from './createFakeFileService';

export interface FakeDocumentPickerService extends DocumentPickerService {
  /** The `mimeTypes` of each request, oldest first. */
  readonly requests: (readonly string[])[];
  /** Queues the result of one request. With an empty queue, the user cancels. */
  queueResult(result: PickedDocument | Error | null): void;
  /** Creates a file outside the app's storage and queues it as a result. */
  queueFile(bytes: Uint8Array, details?: Partial<PickedDocument>): PickedDocument;
}

export function createFakeDocumentPickerService(files: FakeFileService): FakeDocumentPickerService {
  const queuedResults: (PickedDocument | Error | null)[] = [];
  let fileCount = 0;

  const picker: FakeDocumentPickerService = {
    requests: [],
    async pickDocument(mimeTypes) {
      picker.requests.push(mimeTypes);
      const result = queuedResults.shift() ?? null;
      if (result instanceof Error) throw result;
      return result;
    },
    queueResult(result) {
      queuedResults.push(result);
    },
    queueFile(bytes, details) {
      fileCount += 1;
      const document = {
        uri: `content://documents/${fileCount}`,
        name: null,
        mimeType: null,
        byteCount: bytes.byteLength,
        ...details,
      };
      files.bytesByUri.set(document.uri, bytes);
      queuedResults.push(document);
      return document;
    },
  };
  return picker;
}
