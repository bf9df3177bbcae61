import { AppState } from 'react-native';

import type { AppContext, AppStore } from '../store/createStore';
import { appStateChanged } from '../store/lifecycleSlice';

export function connectLifecycle(store: AppStore, { studio }: AppContext): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    // The pointers' last events may never arrive, and their strokes must be in the next save.
    if (status === 'background') studio.releasePointers();
    store.dispatch(appStateChanged(status));
  });
  return () => subscription.remove();
}
