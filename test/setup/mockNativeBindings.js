require('@shopify/react-native-skia/jestSetup');
require('react-native-gesture-handler/jestSetup');

// Gesture Handler's own setup omits this binding, which throws from a microtask without a UI runtime.
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
