const { readFileSync } = require('node:fs');
const { dirname } = require('node:path');
const { compileFunction } = require('node:vm');
const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const CANVAS_KIT_PATH = require.resolve('canvaskit-wasm/bin/full/canvaskit');

/** Provides Skia's WebAssembly build, so that tests assert pixels drawn by the real renderer. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit checks arguments with `instanceof Array`, so it must run in the tests' realm.
    const loadInitializer = compileFunction(
      `${readFileSync(CANVAS_KIT_PATH, 'utf8')}\nreturn CanvasKitInit;`,
      ['require', '__dirname', '__filename'],
      { parsingContext: this.getVmContext() },
    );
    const initializeCanvasKit = loadInitializer(require, dirname(CANVAS_KIT_PATH), CANVAS_KIT_PATH);
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
