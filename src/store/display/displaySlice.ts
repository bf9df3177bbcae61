import { createSlice } from '@reduxjs/toolkit';

const displaySlice = createSlice({
  name: 'display',
  initialState: { isConnected: false },
  reducers: {},
});

export const displayReducer = displaySlice.reducer;
