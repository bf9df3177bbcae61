import { createSlice } from '@reduxjs/toolkit';

const recordingSlice = createSlice({ name: 'recording', initialState: {}, reducers: {} });

export const recordingReducer = recordingSlice.reducer;
