import type { ComponentType } from 'react';

export type ExternalDisplayEvent = 'connected' | 'disconnected';

export interface ExternalDisplayService {
  /** Shows `Root` as a second React root on each display that connects. */
  start(Root: ComponentType): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: (event: ExternalDisplayEvent) => void): () => void;
}
