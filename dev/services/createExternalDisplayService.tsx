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

/** Beside the app in a wide window and below it in a narrow one, so that it covers no control. */
const STYLE_SHEET = `
  body:has(> #external-display) { background: #24222b; }
  #external-display {
    display: flex; flex: none; align-self: center; height: 18vh; margin: 12px; overflow: hidden;
    outline: 6px solid #55525f; pointer-events: none;
  }
  @media (min-width: 900px) {
    #external-display {
      position: fixed; top: 50%; right: 8px; width: 40vw; height: auto; translate: 0 -50%;
    }
  }
`;

function createScreenElement(): HTMLElement {
  const element = document.createElement('section');
  element.setAttribute('aria-label', 'External display');
  element.id = 'external-display';
  document.head.appendChild(document.createElement('style')).textContent = STYLE_SHEET;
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
