import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createSharingService } from './createSharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = {
  uri: 'file:///cache/disc.gif',
  mimeType: 'image/gif',
  anchor: { x: 10, y: 20, width: 100, height: 44 },
};

afterEach(() => jest.clearAllMocks());

test('iOS gets the popover anchor and no MIME type', async () => {
  await createSharingService().shareFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith(REQUEST.uri, { anchor: REQUEST.anchor });
});

test('Android gets the MIME type', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSharingService().shareFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith(REQUEST.uri, { mimeType: 'image/gif' });
});

test('a double tap opens one sheet', async () => {
  const sharing = createSharingService();

  await Promise.all([sharing.shareFile(REQUEST), sharing.shareFile(REQUEST)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failure does not block the next share', async () => {
  const sharing = createSharingService();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(sharing.shareFile(REQUEST)).rejects.toThrow('Failed to share the file');

  await sharing.shareFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
