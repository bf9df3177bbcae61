import { createBurntToastService } from '../burnt/createBurntToastService';
import { createExpoAudioService } from '../expoAudio/createExpoAudioService';
import type { Services } from '../Services';
import { createAppearanceService } from './createAppearanceService';
import { createDatabaseService } from './createDatabaseService';
import { createDocumentPickerService } from './createDocumentPickerService';
import { createExternalDisplayService } from './createExternalDisplayService';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createKeepAwakeService } from './createKeepAwakeService';
import { createPhotoLibraryService } from './createPhotoLibraryService';
import { createSharingService } from './createSharingService';
import { createSplashScreenService } from './createSplashScreenService';
import { createVideoEncoderService } from './createVideoEncoderService';

export function createDeviceServices(): Services {
  return {
    appearance: createAppearanceService(),
    audio: createExpoAudioService(),
    database: createDatabaseService(),
    documentPicker: createDocumentPickerService(),
    externalDisplay: createExternalDisplayService(),
    files: createFileService(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    photoLibrary: createPhotoLibraryService(),
    sharing: createSharingService(),
    splashScreen: createSplashScreenService(),
    toasts: createBurntToastService(),
    videoEncoder: createVideoEncoderService(),
  };
}
