import {
  chainResults,
  updatePointers,
  type GestureResult,
  type GestureState,
} from './gestureTypes';

/** A finger stroke that began at most this long before the stylus landed is a palm. */
const PALM_WINDOW_MS = 400;

export function isStylusDown(state: GestureState): boolean {
  return state.pointers.some((pointer) => pointer.isStylus);
}

/** Stops every finger that paints, and discards the strokes that a palm has just begun. */
export function rejectPalm(state: GestureState, stylusDownMs: number): GestureResult {
  const fingers = state.pointers.filter(({ role, isStylus }) => role === 'paint' && !isStylus);
  return {
    state: updatePointers(
      state,
      fingers.map(({ id }) => id),
      { role: 'ignored' },
    ),
    commands: fingers.map(({ id, downMs }) => ({
      type: stylusDownMs - downMs <= PALM_WINDOW_MS ? 'discardStroke' : 'finishStroke',
      pointerId: id,
    })),
  };
}

/**
 * Gives the pressure to the stylus. The platform labels a stylus that lands after a finger as a
 * finger, so a new pressure value also identifies the latest pointer as the stylus.
 */
export function reducePressure(state: GestureState, pressure: number): GestureResult {
  const stylus = state.pointers.find((pointer) => pointer.isStylus) ?? state.pointers.at(-1);
  // The last value is repeated after the stylus has lifted.
  const isStale = !stylus?.isStylus && pressure === state.lastPressure;
  if (!stylus || !(pressure > 0) || isStale) return { state, commands: [] };

  const nextState = updatePointers({ ...state, lastPressure: pressure }, [stylus.id], {
    isStylus: true,
  });
  return chainResults(rejectPalm(nextState, stylus.downMs), (palmFreeState) => ({
    state: palmFreeState,
    commands: [{ type: 'setPressure', pointerId: stylus.id, pressure }],
  }));
}
