import type { ComponentType } from 'react';

export type ExternalDisplayEvent = 'connected' | 'disconnected';

export type ExternalDisplayListener = (event: ExternalDisplayEvent) => void;

export interface ExternalDisplayService {
  /**
   * Shows `Root` as a second React root whenever a display is attached. No event is emitted before
   * this call; a display that is already attached emits `connected` after it.
   *
   * Call it once, after the splash screen has been hidden: on iOS, creating a root view while the
   * splash screen is visible moves the splash screen to that view.
   */
  start(Root: ComponentType): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: ExternalDisplayListener): () => void;
}
