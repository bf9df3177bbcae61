import { createBurntToastService } from '../../src/services/burnt/createBurntToastService';
import type { Services } from '../../src/services/Services';
import { createAudioService } from './createAudioService';
import { createDatabaseService } from './createDatabaseService';
import { createDocumentPickerService } from './createDocumentPickerService';
import {
  createExternalDisplayService,
  type PreviewExternalDisplayService,
} from './createExternalDisplayService';
import { createFileService } from './createFileService';
import { createVideoEncoderService } from './createVideoEncoderService';
import { downloadFile } from './downloadFile';
import type { SimulatedConditions } from './SimulatedConditions';

export interface PreviewServices extends Services {
  readonly conditions: SimulatedConditions;
  readonly externalDisplay: PreviewExternalDisplayService;
}

function doNothing(): void {}

export function createPreviewServices(): PreviewServices {
  const conditions: SimulatedConditions = { isPhotoAccessDenied: false, isStorageFull: false };
  const files = createFileService(conditions);
  const toasts = createBurntToastService();

  return {
    conditions,
    appearance: { setThemePreference: doNothing, setWindowColor: doNothing },
    audio: createAudioService(files),
    database: createDatabaseService(() => conditions.isStorageFull),
    documentPicker: createDocumentPickerService(),
    externalDisplay: createExternalDisplayService(),
    files,
    haptics: { playHaptic: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    photoLibrary: {
      async saveFile(uri) {
        if (conditions.isPhotoAccessDenied) return 'denied';
        await downloadFile(files, uri);
        return 'saved';
      },
      openSystemSettings: async () =>
        toasts.showToast('info', 'On a phone, this opens the system settings'),
    },
    sharing: { shareFile: ({ uri }) => downloadFile(files, uri) },
    splashScreen: { hide: doNothing },
    toasts,
    videoEncoder: createVideoEncoderService(files),
  };
}
