import { createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';

import type { Recording } from '../../export/recording/Recording';

export interface RecordingState {
  /** `performance.now()` when REC started; null while it is off. */
  readonly startMs: number | null;
  /** The last recording, kept until the user has saved, shared or discarded it. */
  readonly recording: Recording | null;
  /** True from the end of a recording until the Export sheet has been opened for it. */
  readonly isSheetPending: boolean;
}

/** The payload is `performance.now()`. Replaces the recording that was kept. */
export const recordingStarted = createAction<number>('recording/recordingStarted');
/** `connectRecording` answers with `recordingFinished`. */
export const recordingStopped = createAction('recording/recordingStopped');
export const recordingFinished = createAction<Recording>('recording/recordingFinished');
export const recordingSheetOpened = createAction('recording/recordingSheetOpened');
/** The user has saved, shared or discarded the recording. */
export const recordingReleased = createAction('recording/recordingReleased');

const INITIAL_STATE: RecordingState = { startMs: null, recording: null, isSheetPending: false };

// A plain reducer: Immer would freeze the values of a stroke that is still being drawn.
export function recordingReducer(
  state: RecordingState = INITIAL_STATE,
  action: UnknownAction,
): RecordingState {
  if (recordingStarted.match(action)) return { ...INITIAL_STATE, startMs: action.payload };
  if (recordingStopped.match(action)) return { ...state, startMs: null };
  if (recordingFinished.match(action)) {
    return { startMs: null, recording: action.payload, isSheetPending: true };
  }
  if (recordingSheetOpened.match(action)) return { ...state, isSheetPending: false };
  if (recordingReleased.match(action)) return { ...INITIAL_STATE, startMs: state.startMs };
  return state;
}
