import { createSlice } from '@reduxjs/toolkit';

const exportSlice = createSlice({ name: 'export', initialState: {}, reducers: {} });

export const exportReducer = exportSlice.reducer;
