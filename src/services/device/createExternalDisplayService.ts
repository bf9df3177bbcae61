import { AppRegistry } from 'react-native';

import { ExternalDisplay } from '../../../modules/external-display';
import type { ExternalDisplayService } from '../ExternalDisplayService';

const COMPONENT_NAME = 'ExternalDisplayRoot';

export function createExternalDisplayService(): ExternalDisplayService {
  return {
    start(Root) {
      AppRegistry.registerComponent(COMPONENT_NAME, () => Root);
      // The app stays usable without the module: the system then mirrors the device's screen.
      ExternalDisplay.start(COMPONENT_NAME).catch((error: unknown) => {
        console.error('ExternalDisplay.start failed', error);
      });
    },
    subscribe(listener) {
      const subscription = ExternalDisplay.addListener('onConnectionChange', ({ isConnected }) => {
        listener(isConnected ? 'connected' : 'disconnected');
      });
      return () => subscription.remove();
    },
  };
}
