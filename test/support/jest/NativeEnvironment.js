const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** Gives a test file Skia's engine and the Node HTTP client that jest-expo replaces with stubs. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.nodeHttpGlobals = { fetch, Blob, FormData, Headers, Request, Response, URL };
  }
};
