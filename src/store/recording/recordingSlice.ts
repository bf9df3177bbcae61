import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Recording } from '../../export/recording/Recording';

export interface RecordingState {
  /** `performance.now()` when REC started; null while it is off. */
  readonly startMs: number | null;
  /** The last recording, kept until the user has saved or discarded it. */
  readonly recording: Recording | null;
}

/** The payload is `performance.now()`. */
export const recordingStarted = createAction<number>('recording/recordingStarted');
/** `connectRecording` answers with `recordingFinished`. */
export const recordingStopped = createAction('recording/recordingStopped');
export const recordingFinished = createAction<Recording>('recording/recordingFinished');
/** The user has saved or discarded the recording. */
export const recordingReleased = createAction('recording/recordingReleased');

const INITIAL_STATE: RecordingState = { startMs: null, recording: null };

// A plain reducer: Immer would freeze the values of a stroke that is still being drawn.
export function recordingReducer(
  state: RecordingState = INITIAL_STATE,
  action: UnknownAction,
): RecordingState {
  // The second tap of a double tap can arrive before the sheet covers the button.
  if (recordingStarted.match(action) && state.recording === null) {
    return { startMs: action.payload, recording: null };
  }
  if (recordingStopped.match(action)) return { ...state, startMs: null };
  if (recordingFinished.match(action)) return { startMs: null, recording: action.payload };
  if (recordingReleased.match(action)) return { ...state, recording: null };
  return state;
}
