/* eslint-disable @typescript-eslint/no-require-imports -- `require` delays a module's evaluation and, unlike `import()`, keeps it in the same bundle. */
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

async function startDevicePage() {
  // Skia's modules read CanvasKit when they are evaluated, so the app loads afterwards.
  const canvasKitUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
  await LoadSkiaWeb({ locateFile: () => canvasKitUri });
  const { startDevice }: typeof import('./device/startDevice') = require('./device/startDevice');
  await startDevice();
}

function startShellPage() {
  const { PreviewShell }: typeof import('./shell/PreviewShell') = require('./shell/PreviewShell');
  registerRootComponent(PreviewShell);
}

if (new URLSearchParams(location.search).has('device')) {
  void startDevicePage();
} else {
  startShellPage();
}
