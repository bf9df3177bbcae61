import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DiscSummary } from '../../model/discSummary';
import type { StorageFailure } from '../../storage/storageErrors';

export type { StorageFailure };
export type LaunchStatus = 'loading' | 'ready' | StorageFailure;

export type Recovery =
  | { readonly kind: 'quarantinedRows' }
  | { readonly kind: 'rebuiltFile'; readonly discCount: number };

export interface SessionState {
  readonly launchStatus: LaunchStatus;
  /** True once a disc is in memory, also while a repair shows the launch screen again. */
  readonly hasOpenDisc: boolean;
  /** Set when a read or write after launch finds the file damaged. */
  readonly isFileDamaged: boolean;
  /** Set from a failed write until a write succeeds. */
  readonly saveFailure: StorageFailure | null;
  /** Damage that the user has not acknowledged yet. */
  readonly recovery: Recovery | null;
  /** Newest first, as of the last `refreshDiscList`. */
  readonly discSummaries: readonly DiscSummary[];
}

const INITIAL_STATE: SessionState = {
  launchStatus: 'loading',
  hasOpenDisc: false,
  isFileDamaged: false,
  saveFailure: null,
  recovery: null,
  discSummaries: [],
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<LaunchStatus>) {
      state.launchStatus = action.payload;
      if (action.payload !== 'ready') return;
      state.hasOpenDisc = true;
      state.isFileDamaged = false;
    },
    fileDamageDetected(state) {
      state.isFileDamaged = true;
    },
    saveFailureChanged(state, action: PayloadAction<StorageFailure | null>) {
      state.saveFailure = action.payload;
      if (action.payload === 'damagedFile') state.isFileDamaged = true;
    },
    recoveryChanged(state, action: PayloadAction<Recovery | null>) {
      state.recovery = action.payload;
    },
    discsListed(state, action: PayloadAction<DiscSummary[]>) {
      state.discSummaries = action.payload;
    },
  },
});

export const {
  launchStatusChanged,
  fileDamageDetected,
  saveFailureChanged,
  recoveryChanged,
  discsListed,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

function selectDiscSummaries(state: { session: SessionState }): readonly DiscSummary[] {
  return state.session.discSummaries;
}

export const selectKeptDiscs = createSelector([selectDiscSummaries], (summaries) =>
  summaries.filter(({ deletedAtMs }) => deletedAtMs === null),
);

export const selectDeletedDiscs = createSelector([selectDiscSummaries], (summaries) =>
  summaries.filter(({ deletedAtMs }) => deletedAtMs !== null),
);
