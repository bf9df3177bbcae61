import { AppRegistry } from 'react-native';

import type {
  ExternalDisplayListener,
  ExternalDisplayService,
} from '../../src/services/ExternalDisplayService';

export type DisplayAspectRatio = '16:9' | '4:3';

export interface PreviewExternalDisplayService extends ExternalDisplayService {
  /** Attaches a display, or changes the aspect ratio of the attached one. */
  connect(aspectRatio?: DisplayAspectRatio): void;
  disconnect(): void;
}

/** The return value of react-native-web's `runApplication`, which React Native types as void. */
interface WebApplication {
  unmount(): void;
}

const COMPONENT_NAME = 'ExternalDisplayRoot';

function createScreenElement(): HTMLElement {
  const element = document.createElement('section');
  element.setAttribute('aria-label', 'External display');
  element.style.cssText =
    'position:fixed;right:16px;bottom:64px;width:40vw;display:flex;overflow:hidden;' +
    'outline:6px solid #3a3842;border-radius:2px;pointer-events:none';
  return element;
}

/** Shows the second root in an element beside the app, which stands in for the display. */
export function createExternalDisplayService(): PreviewExternalDisplayService {
  const listeners = new Set<ExternalDisplayListener>();
  const screenElement = createScreenElement();
  let isStarted = false;
  let application: WebApplication | null = null;

  function presentIfReady(): void {
    if (!isStarted || !screenElement.isConnected || application) return;
    application = AppRegistry.runApplication(COMPONENT_NAME, {
      rootTag: screenElement as never,
      initialProps: {},
    }) as unknown as WebApplication;
    listeners.forEach((listener) => listener('connected'));
  }

  return {
    start(Root) {
      AppRegistry.registerComponent(COMPONENT_NAME, () => Root);
      isStarted = true;
      application?.unmount();
      application = null;
      presentIfReady();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect(aspectRatio = '16:9') {
      screenElement.style.aspectRatio = aspectRatio.replace(':', '/');
      document.body.append(screenElement);
      presentIfReady();
    },
    disconnect() {
      screenElement.remove();
      if (!application) return;
      application.unmount();
      application = null;
      listeners.forEach((listener) => listener('disconnected'));
    },
  };
}
