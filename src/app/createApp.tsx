import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { clamp } from '../model/ranges';
import { LaunchGate } from '../screens/launch/LaunchGate';
import type { Services } from '../services/Services';
import { createStore, type AppContext, type AppStore } from '../store/createStore';
import { connectStudio } from '../store/editor/connectStudio';
import { connectExport } from '../store/export/connectExport';
import { connectPersistence } from '../store/persistence/connectPersistence';
import { connectPlayback } from '../store/playback/connectPlayback';
import { connectRecording } from '../store/recording/connectRecording';
import { useTheme } from '../ui/theme';
import { AppProviders } from './AppProviders';
import { connectLifecycle } from './connectLifecycle';
import { DisplayConnection } from './DisplayConnection';
import { Navigation } from './Navigation';
import { SystemAppearance } from './SystemAppearance';

const RASTER_SIZE_RANGE = { min: 768, max: 1536 };

/** Each subscribes one feature to the store or a service, and returns a function that undoes it. */
const CONNECTORS = [
  connectStudio,
  connectLifecycle,
  connectPersistence,
  connectPlayback,
  connectRecording,
  connectExport,
];

/** The screen's short side bounds the disc in every orientation, so turning it redraws nothing. */
function getRasterSizePx(): number {
  const { width, height, scale } = Dimensions.get('screen');
  return Math.round(clamp(Math.min(width, height) * scale, RASTER_SIZE_RANGE));
}

function DeviceRoot(): ReactElement {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <SystemAppearance />
        <LaunchGate>
          <Navigation />
          <DisplayConnection />
        </LaunchGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createRootComponent(store: AppStore, context: AppContext): ComponentType {
  return function App(): ReactElement {
    useEffect(() => {
      const disconnectors = CONNECTORS.map((connect) => connect(store, context));
      return () => disconnectors.forEach((disconnect) => disconnect());
    }, []);
    return (
      <AppProviders store={store} context={context}>
        <DeviceRoot />
      </AppProviders>
    );
  };
}

export function createApp(services: Services): ComponentType {
  const { store, context } = createStore(services, getRasterSizePx());
  return createRootComponent(store, context);
}
