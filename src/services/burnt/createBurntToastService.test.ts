import { alert, toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import { createBurntToastService } from './createBurntToastService';

jest.mock('burnt', () => ({ alert: jest.fn(), toast: jest.fn() }));

const LONG_MESSAGE = 'A disc can have at most 24 layers';

afterEach(() => jest.clearAllMocks());

test('a short message is the title of a toast', () => {
  createBurntToastService().showToast('success', 'Saved to Photos');

  expect(toast).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Saved to Photos', preset: 'done' }),
  );
});

test('on iOS, a message too long for one line uses the alert that wraps', () => {
  createBurntToastService().showToast('error', LONG_MESSAGE);

  expect(alert).toHaveBeenCalledWith(expect.objectContaining({ message: LONG_MESSAGE }));
  expect(toast).not.toHaveBeenCalled();
});

test('on Android, a long message stays in the title, the only text shown', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createBurntToastService().showToast('error', LONG_MESSAGE);

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: LONG_MESSAGE }));
});

test('VoiceOver announces the message', () => {
  createBurntToastService().showToast('info', 'Nothing to play yet');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Nothing to play yet');
});
