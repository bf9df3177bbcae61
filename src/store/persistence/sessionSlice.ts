import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({ name: 'session', initialState: {}, reducers: {} });

export const sessionReducer = sessionSlice.reducer;
