import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import { Studio } from '../studio/Studio';
import { displayReducer } from './display/displaySlice';
import { documentReducer } from './documentSlice';
import { createStrokeMiddleware } from './editor/createStrokeMiddleware';
import { selectStudioState } from './editor/editorSelectors';
import { editorReducer } from './editor/editorSlice';
import { exportReducer } from './export/exportSlice';
import { lifecycleReducer } from './lifecycleSlice';
import { musicReducer } from './music/musicSlice';
import { createPersistence, type Persistence } from './persistence/createPersistence';
import { writeChanges } from './persistence/saveThunks';
import { sessionReducer } from './persistence/sessionSlice';
import { playbackReducer } from './playback/playbackSlice';
import { recordingReducer } from './recording/recordingSlice';
import { settingsReducer } from './settingsSlice';

const rootReducer = combineReducers({
  display: displayReducer,
  document: documentReducer,
  editor: editorReducer,
  export: exportReducer,
  lifecycle: lifecycleReducer,
  music: musicReducer,
  playback: playbackReducer,
  recording: recordingReducer,
  session: sessionReducer,
  settings: settingsReducer,
});

/** The long-lived objects that are not Redux state. Thunks receive it as their third argument. */
export interface AppContext {
  readonly persistence: Persistence;
  readonly services: Services;
  readonly studio: Studio;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppContext, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(
  services: Services,
  rasterSizePx: number,
): { store: AppStore; context: AppContext } {
  const initialState = rootReducer(undefined, { type: 'init' });
  const context: AppContext = {
    persistence: createPersistence(() => store.dispatch(writeChanges())),
    services,
    studio: new Studio(selectStudioState(initialState), rasterSizePx),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Both checks would walk every stroke on every action, and geometry is in typed arrays.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createStrokeMiddleware(context.studio)),
    devTools: false,
  });
  return { store, context };
}
