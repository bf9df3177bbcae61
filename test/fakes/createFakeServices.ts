import type { Services } from '../../src/services/Services';
import type { HapticKind, ToastKind } from '../../src/services/systemServices';
import { createFakeAudioService } from './createFakeAudioService';
import { createFakeDatabaseService } from './createFakeDatabaseService';
import { createFakeDocumentPickerService } from './createFakeDocumentPickerService';
import { createFakeExternalDisplayService } from './createFakeExternalDisplayService';
import { createFakeFileService } from './createFakeFileService';
import { createFakePhotoLibraryService } from './createFakePhotoLibraryService';
import { createFakeSharingService } from './createFakeSharingService';
import { createFakeVideoEncoderService } from './createFakeVideoEncoderService';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Pass the `database` and `files` of an earlier launch to simulate a relaunch. */
export function createFakeServices({
  database = createFakeDatabaseService(),
  files = createFakeFileService(),
} = {}) {
  const themePreferences: string[] = [];
  const windowColors: string[] = [];
  const playedHaptics: HapticKind[] = [];
  const activeTags = new Set<string>();
  const shownToasts: { kind: ToastKind; message: string }[] = [];
  const splashScreen = {
    isHidden: false,
    hide() {
      splashScreen.isHidden = true;
    },
  };

  const services = {
    appearance: {
      themePreferences,
      windowColors,
      setThemePreference: (preference: string) => void themePreferences.push(preference),
      setWindowColor: (hex: string) => void windowColors.push(hex),
    },
    audio: createFakeAudioService(files),
    database,
    documentPicker: createFakeDocumentPickerService(files),
    externalDisplay: createFakeExternalDisplayService(),
    files,
    haptics: { playedHaptics, playHaptic: (kind: HapticKind) => void playedHaptics.push(kind) },
    keepAwake: {
      activeTags,
      activate: (tag: string) => void activeTags.add(tag),
      deactivate: (tag: string) => void activeTags.delete(tag),
    },
    photoLibrary: createFakePhotoLibraryService(files),
    sharing: createFakeSharingService(files),
    splashScreen,
    toasts: {
      shownToasts,
      showToast: (kind: ToastKind, message: string) => void shownToasts.push({ kind, message }),
    },
    videoEncoder: createFakeVideoEncoderService(files),
  };
  return services satisfies Services;
}
