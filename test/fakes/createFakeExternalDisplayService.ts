import type { ComponentType } from 'react';

import type {
  ExternalDisplayListener,
  ExternalDisplayService,
} from '../../src/services/ExternalDisplayService';

export interface FakeExternalDisplayService extends ExternalDisplayService {
  /** Attaches a display. Before `start`, the event is deferred, as in the native module. */
  connect(): void;
  disconnect(): void;
  /** The component that the display shows, or null if it shows none. */
  getPresentedRoot(): ComponentType | null;
  getListenerCount(): number;
}

export function createFakeExternalDisplayService(): FakeExternalDisplayService {
  const listeners = new Set<ExternalDisplayListener>();
  let registeredRoot: ComponentType | null = null;
  let presentedRoot: ComponentType | null = null;
  let isAttached = false;

  function updatePresentation(): void {
    const nextRoot = isAttached ? registeredRoot : null;
    if (nextRoot === presentedRoot) return;
    presentedRoot = nextRoot;
    listeners.forEach((listener) => listener(nextRoot ? 'connected' : 'disconnected'));
  }

  return {
    start(Root) {
      registeredRoot = Root;
      updatePresentation();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect() {
      isAttached = true;
      updatePresentation();
    },
    disconnect() {
      isAttached = false;
      updatePresentation();
    },
    getPresentedRoot: () => presentedRoot,
    getListenerCount: () => listeners.size,
  };
}
