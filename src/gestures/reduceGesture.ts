import type { Point } from '../model/records';
import { getAngleDeg, getDistance, normalizeSignedAngleDeg, ORIGIN } from '../model/transform';
import { PAINT_RADIUS_FRACTION } from '../model/viewport';
import {
  chainResults,
  updatePointers,
  type GestureCommand,
  type GestureContext,
  type GestureInput,
  type GestureResult,
  type GestureState,
  type PointerRole,
  type TrackedPointer,
} from './gestureTypes';
import { isStylusDown, reducePressure, rejectPalm } from './stylus';
import { findTwistCandidate, resolveTwistCandidate, TWIST_WINDOW_MS } from './twist';

export const LONG_PRESS_MS = 450;
const LONG_PRESS_SLOP = 8;
const RIM_DRAG_SLOP = 4;
/** The rim is narrower than a finger, so touches this far outside it count too. */
const RIM_HIT_SLOP = 32;

type InputOf<Type> = Extract<GestureInput, { type: Type }>;

function chooseRole(state: GestureState, position: Point, context: GestureContext): PointerRole {
  const hasRole = (...roles: PointerRole[]): boolean =>
    state.pointers.some(({ role }) => roles.includes(role));
  if (context.mode === 'drag') return hasRole('drag') ? 'ignored' : 'drag';

  const distance = getDistance(ORIGIN, position);
  if (distance <= context.paintRadius) return isStylusDown(state) ? 'ignored' : 'paint';
  const isOnRim = distance <= context.paintRadius / PAINT_RADIUS_FRACTION + RIM_HIT_SLOP;
  return isOnRim && !hasRole('rim', 'twist') ? 'rimPending' : 'ignored';
}

function reduceDown(
  state: GestureState,
  { pointerId, position, isStylus }: InputOf<'down'>,
  context: GestureContext,
): GestureResult {
  const pointer: TrackedPointer = {
    id: pointerId,
    role: chooseRole(state, position, context),
    // A finger that lands beside the stylus is reported with the stylus's type.
    isStylus: isStylus && !isStylusDown(state),
    downMs: context.timestampMs,
    downPosition: position,
    position,
    canLongPress: !context.isDiscTurning,
  };
  const stateWithPointer = { ...state, pointers: [...state.pointers, pointer] };
  const result = pointer.isStylus
    ? rejectPalm(stateWithPointer, context.timestampMs)
    : { state: stateWithPointer, commands: [] };
  if (pointer.role !== 'paint') return result;

  return chainResults(result, (nextState) => ({
    state: { ...nextState, twistCandidate: findTwistCandidate(nextState, context.timestampMs) },
    commands: [{ type: 'startStroke', pointerId, position }],
  }));
}

function createRotateCommand(pivot: Point, start: Point, end: Point): GestureCommand {
  const deltaDeg = normalizeSignedAngleDeg(getAngleDeg(pivot, end) - getAngleDeg(pivot, start));
  return { type: 'rotateDisc', deltaDeg };
}

function reduceMove(state: GestureState, { pointerId, position }: InputOf<'move'>): GestureResult {
  const pointer = state.pointers.find(({ id }) => id === pointerId);
  if (!pointer || getDistance(pointer.position, position) === 0) return { state, commands: [] };

  const displacement = getDistance(pointer.downPosition, position);
  const canLongPress = pointer.canLongPress && displacement <= LONG_PRESS_SLOP;
  const movedState = updatePointers(state, [pointerId], { position, canLongPress });
  switch (pointer.role) {
    case 'paint':
      return { state: movedState, commands: [{ type: 'extendStroke', pointerId, position }] };
    case 'drag':
      return {
        state: movedState,
        commands: [{ type: 'drag', start: pointer.position, end: position }],
      };
    case 'rimPending':
      if (displacement <= RIM_DRAG_SLOP) return { state: movedState, commands: [] };
      return {
        state: updatePointers(movedState, [pointerId], { role: 'rim' }),
        commands: [createRotateCommand(ORIGIN, pointer.downPosition, position)],
      };
    case 'rim':
    case 'twist': {
      const partner = state.pointers.find(({ id, role }) => role === 'twist' && id !== pointerId);
      const pivot = pointer.role === 'twist' && partner ? partner.position : ORIGIN;
      return {
        state: movedState,
        commands: [createRotateCommand(pivot, pointer.position, position)],
      };
    }
    case 'ignored':
      return { state: movedState, commands: [] };
  }
}

function reduceUp(state: GestureState, pointerId: number): GestureResult {
  const role = state.pointers.find(({ id }) => id === pointerId)?.role;
  const pointers = state.pointers
    .filter(({ id }) => id !== pointerId)
    // The finger that is left over from a twist must not start to paint.
    .map((pointer): TrackedPointer => {
      return role === 'twist' && pointer.role === 'twist'
        ? { ...pointer, role: 'ignored' }
        : pointer;
    });
  const commands: GestureCommand[] = [];
  if (role === 'paint') commands.push({ type: 'finishStroke', pointerId });
  if (role === 'rim' || role === 'twist') commands.push({ type: 'releaseDisc' });
  return { state: { ...state, pointers }, commands };
}

function resolveLongPress(state: GestureState, context: GestureContext): GestureResult {
  const paintingPointers = state.pointers.filter(({ role }) => role === 'paint');
  const pointer = paintingPointers.find(({ canLongPress }) => canLongPress);
  if (!pointer) return { state, commands: [] };

  const pointerIds = paintingPointers.map(({ id }) => id);
  const paintingState = updatePointers(state, pointerIds, { canLongPress: false });
  if (context.isDiscTurning || pointerIds.length > 1) return { state: paintingState, commands: [] };
  if (context.timestampMs - pointer.downMs < LONG_PRESS_MS) return { state, commands: [] };
  if (!context.hasObjectAt(pointer.position)) return { state: paintingState, commands: [] };
  return {
    state: updatePointers(paintingState, pointerIds, { role: 'ignored' }),
    commands: [
      { type: 'discardStroke', pointerId: pointer.id },
      { type: 'select', position: pointer.position },
    ],
  };
}

/** Decides what each pointer does: paint, turn the disc, select, drag or nothing. */
export function reduceGesture(
  state: GestureState,
  input: GestureInput,
  context: GestureContext,
): GestureResult {
  const resolveTwist = (): GestureResult => resolveTwistCandidate(state, context.timestampMs);
  switch (input.type) {
    case 'down':
      // A pointer id that is still tracked has missed its `up`.
      return chainResults(reduceUp(state, input.pointerId), (nextState) =>
        reduceDown(nextState, input, context),
      );
    case 'move': {
      const windowEndMs = (state.twistCandidate?.startMs ?? Infinity) + TWIST_WINDOW_MS;
      if (context.timestampMs <= windowEndMs) return reduceMove(state, input);
      return chainResults(resolveTwist(), (nextState) => reduceMove(nextState, input));
    }
    case 'up':
      return chainResults(resolveTwist(), (nextState) => reduceUp(nextState, input.pointerId));
    case 'pressure':
      return reducePressure(state, input.pressure);
    case 'frame':
      return chainResults(resolveTwist(), (nextState) => resolveLongPress(nextState, context));
  }
}
