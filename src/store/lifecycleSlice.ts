import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';

export interface LifecycleState {
  /** False only in the background. */
  readonly isForeground: boolean;
  /** Also false while the app switcher, Control Center or a system dialog covers the app. */
  readonly isActive: boolean;
}

const INITIAL_STATE: LifecycleState = { isForeground: true, isActive: true };

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: INITIAL_STATE,
  reducers: {
    appStateChanged(_state, { payload }: PayloadAction<AppStateStatus>) {
      return { isForeground: payload !== 'background', isActive: payload === 'active' };
    },
  },
});

export const { appStateChanged } = lifecycleSlice.actions;
export const lifecycleReducer = lifecycleSlice.reducer;
