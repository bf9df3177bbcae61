import type { DocumentPickerService, PickedDocument } from '../../src/services/systemServices';

function describeFile(file: File): PickedDocument {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || null,
    byteCount: file.size,
  };
}

/** Opens the browser's file chooser. */
export function createDocumentPickerService(): DocumentPickerService {
  return {
    pickDocument: (mimeTypes) =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = mimeTypes.join(',');
        input.oncancel = () => resolve(null);
        input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null);
        input.click();
      }),
  };
}
