export interface PickedDocument {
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

export interface HapticsService {
  playHaptic(kind: 'selection' | 'impact' | 'success'): void;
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

export interface ToastService {
  showToast(kind: 'success' | 'error' | 'info', message: string): void;
}
