import { createSlice } from '@reduxjs/toolkit';

const musicSlice = createSlice({
  name: 'music',
  initialState: { importedTracks: [] },
  reducers: {},
});

export const musicReducer = musicSlice.reducer;
