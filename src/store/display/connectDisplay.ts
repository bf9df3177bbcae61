import type { AppContext, AppStore } from '../createStore';
import { displayConnectionChanged } from './displaySlice';

/** Exports use another tag, so that neither ends the other's request. */
const KEEP_AWAKE_TAG = 'external-display';

/**
 * Tracks the external display in the store and keeps the device awake while it is connected.
 * Must run before `externalDisplay.start`. Returns a function that disconnects.
 */
export function connectDisplay(store: AppStore, { services }: AppContext): () => void {
  function setConnected(isConnected: boolean): void {
    // Replacing one display with another emits `connected` twice.
    if (isConnected === store.getState().display.isConnected) return;
    if (isConnected) services.keepAwake.activate(KEEP_AWAKE_TAG);
    else services.keepAwake.deactivate(KEEP_AWAKE_TAG);
    store.dispatch(displayConnectionChanged(isConnected));
  }

  const unsubscribe = services.externalDisplay.subscribe((event) =>
    setConnected(event === 'connected'),
  );
  return () => {
    unsubscribe();
    setConnected(false);
  };
}
