import type { Point } from '../model/records';

/** Positions are in screen pt from the center of the disc. */
export type GestureInput =
  | { type: 'down'; pointerId: number; position: Point; isStylus: boolean }
  | { type: 'move'; pointerId: number; position: Point }
  /** Also sent when the system cancels the pointer: what was painted stays. */
  | { type: 'up'; pointerId: number }
  /** The platform reports stylus pressure without a pointer id. */
  | { type: 'pressure'; pressure: number }
  | { type: 'frame' };

export type GestureCommand =
  | { type: 'startStroke' | 'extendStroke'; pointerId: number; position: Point }
  | { type: 'setPressure'; pointerId: number; pressure: number }
  | { type: 'finishStroke' | 'discardStroke'; pointerId: number }
  | { type: 'rotateDisc'; deltaDeg: number }
  | { type: 'releaseDisc' }
  | { type: 'select'; position: Point }
  | { type: 'drag'; start: Point; end: Point };

export interface GestureContext {
  readonly timestampMs: number;
  /** While a panel is open, `drag` gives it the pointer instead of painting. */
  readonly mode: 'paint' | 'drag';
  readonly paintRadius: number;
  readonly isDiscTurning: boolean;
  readonly hasObjectAt: (position: Point) => boolean;
}

/** `rimPending` has landed on the rim but not moved yet, so a resting palm does not stop Auto. */
export type PointerRole = 'paint' | 'rimPending' | 'rim' | 'twist' | 'drag' | 'ignored';

export interface TrackedPointer {
  readonly id: number;
  readonly role: PointerRole;
  readonly isStylus: boolean;
  readonly downMs: number;
  readonly downPosition: Point;
  readonly position: Point;
  readonly canLongPress: boolean;
}

/** Two fingers that landed together and may still turn out to be a twist. */
export interface TwistCandidate {
  readonly pointerIds: readonly [number, number];
  readonly startMs: number;
  readonly startAngleDeg: number;
  readonly startDistance: number;
}

export interface GestureState {
  /** In the order in which they landed. */
  readonly pointers: readonly TrackedPointer[];
  readonly twistCandidate: TwistCandidate | null;
  readonly lastPressure: number;
}

export interface GestureResult {
  readonly state: GestureState;
  readonly commands: readonly GestureCommand[];
}

export const INITIAL_GESTURE_STATE: GestureState = {
  pointers: [],
  twistCandidate: null,
  lastPressure: 0,
};

export function updatePointers(
  state: GestureState,
  pointerIds: readonly number[],
  changes: Partial<TrackedPointer>,
): GestureState {
  const pointers = state.pointers.map((pointer) =>
    pointerIds.includes(pointer.id) ? { ...pointer, ...changes } : pointer,
  );
  return { ...state, pointers };
}

/** Runs `reduceNext` on the state of `result` and concatenates the commands. */
export function chainResults(
  result: GestureResult,
  reduceNext: (state: GestureState) => GestureResult,
): GestureResult {
  const next = reduceNext(result.state);
  return { state: next.state, commands: [...result.commands, ...next.commands] };
}
