import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DisplayState {
  /** True while an external display shows the second root. */
  readonly isConnected: boolean;
}

const INITIAL_STATE: DisplayState = { isConnected: false };

const displaySlice = createSlice({
  name: 'display',
  initialState: INITIAL_STATE,
  reducers: {
    displayConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
  },
});

export const { displayConnectionChanged } = displaySlice.actions;
export const displayReducer = displaySlice.reducer;
