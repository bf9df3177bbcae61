/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves assets and defers modules through require. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia's web build reads the CanvasKit global on import, so the app is evaluated afterwards.
void LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') }).then(() =>
  (require('./startPreview') as typeof import('./startPreview')).startPreview(),
);
