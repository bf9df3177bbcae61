const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Provides Skia's WebAssembly build, so that tests assert pixels drawn by the real renderer. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
