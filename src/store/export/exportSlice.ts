import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportedFile } from '../../export/ExportJob';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from './exportOptions';

export type ExportFailure = 'outOfSpace' | 'vectorLimit' | 'videoSize' | 'music' | 'unknown';

export type ExportJobState =
  | { readonly status: 'idle' | 'cancelled' }
  | { readonly status: 'running'; readonly percent: number }
  | { readonly status: 'failed'; readonly failure: ExportFailure }
  | { readonly status: 'done'; readonly file: ExportedFile; readonly isSaved: boolean };

export interface ExportState {
  options: ExportOptions;
  job: ExportJobState;
}

const INITIAL_STATE: ExportState = { options: DEFAULT_EXPORT_OPTIONS, job: { status: 'idle' } };

const exportSlice = createSlice({
  name: 'export',
  initialState: INITIAL_STATE,
  reducers: {
    exportOptionsChanged(state, { payload }: PayloadAction<Partial<ExportOptions>>) {
      const isChange = Object.entries(payload).some(
        ([name, value]) => state.options[name as keyof ExportOptions] !== value,
      );
      if (!isChange) return;
      // Whether a disc needs Smooth depends on the format, so a new format decides it again.
      if (payload.format) state.options.isSmooth = null;
      Object.assign(state.options, payload);
      state.job = { status: 'idle' };
    },
    exportJobChanged(state, { payload }: PayloadAction<ExportJobState>) {
      state.job = payload;
    },
    exportSaved({ job }, { payload: uri }: PayloadAction<string>) {
      if (job.status === 'done' && job.file.uri === uri) job.isSaved = true;
    },
    /** Keeps the options that do not depend on the disc. */
    exportSheetClosed({ options }) {
      return { ...INITIAL_STATE, options: { ...options, isSmooth: null, slitCount: null } };
    },
  },
});

export const { exportJobChanged, exportOptionsChanged, exportSaved, exportSheetClosed } =
  exportSlice.actions;
export const exportReducer = exportSlice.reducer;
