// React Native and Chromium have this global; Node and the standalone Hermes do not.
globalThis.requestIdleCallback = (callback) =>
  Number(setTimeout(callback, 0, { didTimeout: false, timeRemaining: () => 0 }));
