import { PermissionStatus } from 'expo';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { createPhotoLibraryService } from './createPhotoLibraryService';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/disc.png';
const photoLibrary = createPhotoLibraryService();

function setPermissionStatus(status: PermissionStatus) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: false,
    expires: 'never',
  });
}

function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermissionStatus(PermissionStatus.GRANTED);
});

test('saving requests write-only access', async () => {
  await photoLibrary.saveFile(URI);

  expect(jest.mocked(requestPermissionsAsync).mock.calls).toEqual([[true]]);
});

test('with access, the file is added without an album', async () => {
  expect(await photoLibrary.saveFile(URI)).toBe('saved');
  expect(jest.mocked(Asset.create).mock.calls).toEqual([[URI]]);
});

test('without access, nothing is added', async () => {
  setPermissionStatus(PermissionStatus.DENIED);

  expect(await photoLibrary.saveFile(URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test.each([
  { apiLevel: 29, expectedRequestCount: 1 },
  { apiLevel: 30, expectedRequestCount: 0 },
])(
  'Android API level $apiLevel makes $expectedRequestCount permission requests',
  async ({ apiLevel, expectedRequestCount }) => {
    setAndroidApiLevel(apiLevel);

    await photoLibrary.saveFile(URI);

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

test('a failure of the library is not reported as saved', async () => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('Failed to create asset'));

  await expect(photoLibrary.saveFile(URI)).rejects.toThrow('Failed to create asset');
});
