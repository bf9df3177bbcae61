import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { createApp } from '../src/app/createApp';
import { PreviewControls } from './PreviewControls';
import { createPreviewServices } from './services/createPreviewServices';

/** Gesture Handler 3 sets `touch-action: none` on sortable items, which blocks touch scrolling. */
const LAYER_STRIP_CSS =
  '[style*="touch-action: none"]:has([aria-label^="Layer "]) { touch-action: manipulation !important }';

/** Renders the app in `#root`, and the parts that stand in for the system in a root below it. */
export function startPreview(): void {
  const services = createPreviewServices();
  const hasControls = new URLSearchParams(location.search).has('controls');

  function SystemRoot(): ReactElement {
    return (
      <>
        <Toaster position="top-center" theme="system" />
        {hasControls && <PreviewControls services={services} />}
      </>
    );
  }

  document.head.appendChild(document.createElement('style')).textContent = LAYER_STRIP_CSS;
  const systemElement = document.body.appendChild(document.createElement('div'));
  AppRegistry.registerComponent('SystemRoot', () => SystemRoot);
  // react-native-web takes an element where React Native takes a numeric tag.
  AppRegistry.runApplication('SystemRoot', { rootTag: systemElement as never, initialProps: {} });
  registerRootComponent(createApp(services));
}
