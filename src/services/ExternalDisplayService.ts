import type { ComponentType } from 'react';

export type ExternalDisplayEvent = 'connected' | 'disconnected';

export type ExternalDisplayListener = (event: ExternalDisplayEvent) => void;

export interface ExternalDisplayService {
  /**
   * Shows `Root` as a second React root whenever a display is attached. No event is emitted before
   * the first call; a display that is already attached emits `connected` after each call.
   *
   * The splash screen must have been hidden: on iOS, expo-splash-screen tracks only the newest
   * root view, and could no longer uncover the first.
   */
  start(Root: ComponentType): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: ExternalDisplayListener): () => void;
}
