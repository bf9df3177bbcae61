import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { createDocumentPickerService } from './createDocumentPickerService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickAsset(asset: DocumentPickerAsset | null) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue(
      asset ? { canceled: false, assets: [asset] } : { canceled: true, assets: null },
    );
  return createDocumentPickerService().pickDocument(['audio/*']);
}

test('a picked file resolves to its details', async () => {
  const details = { uri: 'file:///tmp/a.mp3', name: 'a.mp3', mimeType: 'audio/mpeg' };

  expect(await pickAsset({ ...details, size: 12, lastModified: 0 })).toEqual({
    ...details,
    byteCount: 12,
  });
});

test('details that the provider omits are null', async () => {
  expect(await pickAsset({ uri: 'content://provider/1', name: '', lastModified: 0 })).toEqual({
    uri: 'content://provider/1',
    name: null,
    mimeType: null,
    byteCount: null,
  });
});

test('cancelling resolves to null', async () => {
  expect(await pickAsset(null)).toBeNull();
});

test('the picker filters by type and does not copy a file of unknown size', async () => {
  await pickAsset(null);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['audio/*'],
    copyToCacheDirectory: false,
  });
});
