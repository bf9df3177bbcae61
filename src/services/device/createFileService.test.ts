// Runs expo-file-system's JavaScript over the in-memory native module that the library ships.
import { File, Paths } from 'expo-file-system';

import { createFileService } from './createFileService';

const BYTES = Uint8Array.of(1, 2, 3);
const PICKED_URI = 'content://com.android.providers.media.documents/document/audio%3A42';

const files = createFileService();
const getUri = (relativePath: string) => files.resolveUri('cache', `test/${relativePath}`);

afterEach(async () => {
  await files.deleteDirectory(getUri(''));
});

test('resolveUri escapes characters that have a meaning in a URI', () => {
  expect(files.resolveUri('documents', 'music/#3 [100%]?.m4a')).toBe(
    `${Paths.document.uri}music/%233%20%5B100%25%5D%3F.m4a`,
  );
});

test('writeBytes creates missing parent directories', async () => {
  await files.writeBytes(getUri('a/b/file.bin'), BYTES);

  expect(await files.readBytes(getUri('a/b/file.bin'))).toEqual(BYTES);
});

test('copyFile replaces an existing destination', async () => {
  await files.writeBytes(getUri('source.bin'), BYTES);
  await files.writeBytes(getUri('destination.bin'), Uint8Array.of(9));

  await files.copyFile(getUri('source.bin'), getUri('destination.bin'));

  expect(await files.readBytes(getUri('destination.bin'))).toEqual(BYTES);
});

test('getFileSize tells an empty file from a missing one', async () => {
  await files.writeBytes(getUri('empty.bin'), new Uint8Array());

  expect(await files.getFileSize(getUri('empty.bin'))).toBe(0);
  expect(await files.getFileSize(getUri('missing.bin'))).toBeNull();
});

test('deleting a missing file or directory does nothing', async () => {
  await expect(files.deleteFile(getUri('missing.bin'))).resolves.toBeUndefined();
  await expect(files.deleteDirectory(getUri('missing'))).resolves.toBeUndefined();
});

test("deleteFile leaves the user's original behind a content URI", async () => {
  await files.writeBytes(PICKED_URI, BYTES);

  await files.deleteFile(PICKED_URI);

  expect(await files.readBytes(PICKED_URI)).toEqual(BYTES);
});

test('the library passes a content URI to the native module unchanged', () => {
  expect(new File(PICKED_URI).uri).toBe(PICKED_URI);
});

test.each([
  ['Android', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
  ['iOS', 'You can’t save the file “a.bin” because the volume “User” is out of space.'],
])('a full disk on %s rejects with code ENOSPC', async (_, message) => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error(message));

  await expect(files.writeBytes(getUri('a.bin'), BYTES)).rejects.toMatchObject({ code: 'ENOSPC' });
});

test('a localized failure rejects with code ENOSPC if the bytes do not fit', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('Das Volume ist voll.'));
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(2);

  await expect(files.writeBytes(getUri('a.bin'), BYTES)).rejects.toMatchObject({ code: 'ENOSPC' });
});

test('a short write rejects with code ENOSPC and leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(async function (this: File) {
    this.writeSync(BYTES.subarray(0, 1));
  });

  await expect(files.writeBytes(getUri('a.bin'), BYTES)).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(await files.getFileSize(getUri('a.bin'))).toBeNull();
});

test('any other write failure keeps its own error', async () => {
  const error = new Error("Missing 'WRITE' permission for accessing the file.");
  jest.spyOn(File.prototype, 'write').mockRejectedValue(error);

  await expect(files.writeBytes(getUri('a.bin'), BYTES)).rejects.toBe(error);
});

test('getAvailableByteCount is null if iOS reports no value', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(undefined as never);

  expect(await files.getAvailableByteCount()).toBeNull();
});
