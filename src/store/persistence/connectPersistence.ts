import type { AppContext, AppStore, RootState } from '../createStore';
import { loadStoredState } from './launchThunks';
import { saveNow } from './saveThunks';

function hasStoredStateChanged(previous: RootState, next: RootState): boolean {
  return (
    next.document.disc !== previous.document.disc ||
    next.settings !== previous.settings ||
    next.music.importedTracks !== previous.music.importedTracks
  );
}

/** Loads the stored state and then autosaves it. Returns a function that stops autosaving. */
export function connectPersistence(
  store: AppStore,
  { persistence, studio }: AppContext,
): () => void {
  function scheduleSave(): void {
    if (persistence.workspace !== null) persistence.autosave.scheduleSave();
  }

  let lastState = store.getState();
  const unsubscribeFromStore = store.subscribe(() => {
    const previousState = lastState;
    lastState = store.getState();
    // The app switcher can kill an inactive app before it reaches the background.
    if (lastState.lifecycle !== previousState.lifecycle && !lastState.lifecycle.isActive) {
      void store.dispatch(saveNow());
    } else if (hasStoredStateChanged(previousState, lastState)) {
      scheduleSave();
    }
  });
  const unsubscribeFromStudio = studio.snapshotChanges.subscribe(scheduleSave);
  void store.dispatch(loadStoredState());

  return () => {
    unsubscribeFromStore();
    unsubscribeFromStudio();
    persistence.autosave.clearTimer();
  };
}
