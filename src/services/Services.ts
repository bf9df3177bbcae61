import type { AudioService } from './AudioService';
import type { DatabaseService } from './DatabaseService';
import type { ExternalDisplayService } from './ExternalDisplayService';
import type { FileService } from './FileService';
import type {
  AppearanceService,
  DocumentPickerService,
  HapticsService,
  KeepAwakeService,
  PhotoLibraryService,
  SharingService,
  SplashScreenService,
  ToastService,
} from './systemServices';
import type { VideoEncoderService } from './VideoEncoderService';

/** Every device capability that the app uses. The entry point passes one implementation in. */
export interface Services {
  readonly appearance: AppearanceService;
  readonly audio: AudioService;
  readonly database: DatabaseService;
  readonly documentPicker: DocumentPickerService;
  readonly externalDisplay: ExternalDisplayService;
  readonly files: FileService;
  readonly haptics: HapticsService;
  readonly keepAwake: KeepAwakeService;
  readonly photoLibrary: PhotoLibraryService;
  readonly sharing: SharingService;
  readonly splashScreen: SplashScreenService;
  readonly toasts: ToastService;
  readonly videoEncoder: VideoEncoderService;
}
