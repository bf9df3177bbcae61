import type { ThemePreference } from '../model/settings';

export interface AppearanceService {
  /** For the share sheet, the document picker, toasts and the keyboard. */
  setThemePreference(preference: ThemePreference): void;
  /** The window shows behind the app while the device rotates or the app is resized. */
  setWindowColor(hex: string): void;
}

export interface PickedDocument {
  /** Readable until the app exits. It can be a `content://` URI of the user's original. */
  readonly uri: string;
  /** Null if the provider reports no name. */
  readonly name: string | null;
  readonly mimeType: string | null;
  readonly byteCount: number | null;
}

export interface DocumentPickerService {
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null>;
}

export type HapticKind = 'selection' | 'impact' | 'success';

export interface HapticsService {
  playHaptic(kind: HapticKind): void;
}

export interface KeepAwakeService {
  /** The screen stays on while at least one tag is active. */
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export interface PhotoLibraryService {
  /** Requests add-only access where the platform requires it, then adds the file. */
  saveFile(uri: string): Promise<'saved' | 'denied'>;
  openSystemSettings(): Promise<void>;
}

export interface ShareRequest {
  readonly uri: string;
  readonly mimeType: string;
  /** Window coordinates of the control that the iPad popover points at. */
  readonly anchor?: { x: number; y: number; width: number; height: number };
}

export interface SharingService {
  /** Also resolves if the user cancels, and possibly before the receiver has read the file. */
  shareFile(request: ShareRequest): Promise<void>;
}

export interface SplashScreenService {
  hide(): void;
}

export type ToastKind = 'success' | 'error' | 'info';

export interface ToastService {
  showToast(kind: ToastKind, message: string): void;
}
