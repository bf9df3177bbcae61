import type { AppThunk, RootState } from '../createStore';
import { settingsChanged } from '../settingsSlice';

/** Shown one at a time, in this order. */
const HINTS = ['draw', 'turn', 'select', 'spin', 'layer'] as const;
export type Hint = (typeof HINTS)[number];

export function selectCurrentHint(state: RootState): Hint | null {
  return HINTS[state.settings.completedHintCount] ?? null;
}

/** Moves on to the next hint if `hint` is the current one. */
export function completeHint(hint: Hint): AppThunk {
  return (dispatch, getState) => {
    if (selectCurrentHint(getState()) !== hint) return;
    dispatch(settingsChanged({ completedHintCount: HINTS.indexOf(hint) + 1 }));
  };
}
