import { lruMemoize } from '@reduxjs/toolkit';

import {
  INITIAL_GESTURE_STATE,
  type GestureCommand,
  type GestureInput,
} from '../gestures/gestureTypes';
import { isRejectedPalm } from '../gestures/isRejectedPalm';
import { reduceGesture } from '../gestures/reduceGesture';
import { getActiveLayer } from '../model/disc';
import { findStrokeAt, type StrokeHit } from '../model/findStrokeAt';
import { getPointCapacity, type LimitName } from '../model/limits';
import type { Point } from '../model/records';
import { rotatePoint } from '../model/transform';
import { convertToViewPoint, getViewScale } from '../model/viewport';
import { LiveStroke } from './LiveStroke';
import type { StudioEvent, StudioState } from './studioTypes';
import type { Turntable } from './Turntable';

const HIT_TOLERANCE = 18;
/** Strokes end this many points before a limit, which leaves room for their last curve. */
const RESERVED_POINT_COUNT = 256;

export interface PointerHost {
  readonly turntable: Turntable;
  getState(): StudioState;
  emitEvent(event: StudioEvent): void;
  onStrokeFinished(stroke: LiveStroke): void;
}

/** Carries out what `reduceGesture` decides, and holds the strokes in progress. */
export class PointerController {
  private gestureState = INITIAL_GESTURE_STATE;
  private readonly strokes = new Map<number, LiveStroke>();
  /** Read on every sample, and counting visits every stroke of a large disc. */
  private readonly getCachedCapacity = lruMemoize(getPointCapacity);
  private paintRadius = 1;

  constructor(private readonly host: PointerHost) {}

  getLiveStrokes(): LiveStroke[] {
    return [...this.strokes.values()];
  }

  hasPointers(): boolean {
    return this.gestureState.pointers.length > 0;
  }

  /** In screen pt. */
  setPaintRadius(paintRadius: number): void {
    this.paintRadius = paintRadius;
  }

  handleInput(input: GestureInput, timestampMs: number): void {
    const { state, commands } = reduceGesture(this.gestureState, input, {
      timestampMs,
      mode: this.host.getState().gestureMode,
      paintRadius: this.paintRadius,
      isDiscTurning: this.host.turntable.isTurning(timestampMs),
      hasObjectAt: (position) => this.findHit(position) !== null,
    });
    this.gestureState = state;
    for (const command of commands) this.runCommand(command);
    if (input.type === 'frame') {
      for (const stroke of this.strokes.values()) stroke.sampleIfResting(timestampMs);
    }
    this.finishStrokesAtLimit();
  }

  discardStrokeIfPalm(pointerId: number, cancelMs: number): void {
    const pointer = this.gestureState.pointers.find(({ id }) => id === pointerId);
    if (pointer && isRejectedPalm(pointer, cancelMs)) this.strokes.delete(pointerId);
  }

  /** Lifts every pointer. What was painted stays. */
  releasePointers(): void {
    for (const { id } of this.gestureState.pointers) {
      this.handleInput({ type: 'up', pointerId: id }, performance.now());
    }
  }

  private runCommand(command: GestureCommand): void {
    switch (command.type) {
      case 'startStroke':
        return this.startStroke(command.pointerId, command.position);
      case 'extendStroke':
        return this.strokes.get(command.pointerId)?.moveTo(this.getViewPoint(command.position));
      case 'setPressure':
        return this.strokes.get(command.pointerId)?.setPressure(command.pressure);
      case 'finishStroke':
        return this.finishStroke(command.pointerId);
      case 'discardStroke':
        return void this.strokes.delete(command.pointerId);
      case 'rotateDisc':
        return this.host.turntable.rotateByHand(command.deltaDeg);
      case 'releaseDisc':
        this.host.turntable.releaseHand();
        return this.host.emitEvent({ type: 'discTurnedByHand' });
      case 'select':
        return this.host.emitEvent({ type: 'strokePressed', hit: this.findHit(command.position)! });
      case 'drag':
        return this.host.emitEvent({
          type: 'dragged',
          start: this.getViewPoint(command.start),
          end: this.getViewPoint(command.end),
        });
    }
  }

  private startStroke(pointerId: number, position: Point): void {
    this.host.emitEvent({ type: 'strokeStarting' });
    const { drawing, settings, viewport } = this.host.getState();
    const layer = getActiveLayer(drawing);
    // The eraser must keep working on a full disc, since it is how the user makes room.
    const limitName =
      settings.tool === 'eraser' ? null : this.findReachedLimit(this.strokes.size + 1);
    if (limitName) return this.host.emitEvent({ type: 'limitReached', limitName });
    const viewPoint = this.getViewPoint(position);
    const stroke = new LiveStroke(viewPoint, layer, settings, this.host.turntable, viewport.zoom);
    this.strokes.set(pointerId, stroke);
  }

  private finishStroke(pointerId: number): void {
    const stroke = this.strokes.get(pointerId);
    if (!stroke) return;
    this.strokes.delete(pointerId);
    stroke.finish();
    if (stroke.getPointCount() > 0) this.host.onStrokeFinished(stroke);
  }

  /** The limit that leaves no room for `strokeCount` strokes in progress to grow, if any. */
  private findReachedLimit(strokeCount: number): LimitName | null {
    const { drawing } = this.host.getState();
    const capacity = this.getCachedCapacity(drawing.layers, getActiveLayer(drawing), strokeCount);
    const livePointCount = this.getLiveStrokes().reduce(
      (sum, live) => sum + live.getPointCount(),
      0,
    );
    return livePointCount + RESERVED_POINT_COUNT < capacity.pointCount ? null : capacity.limitName;
  }

  private finishStrokesAtLimit(): void {
    if (this.getLiveStrokes().every(({ paint }) => paint.isEraser)) return;
    const limitName = this.findReachedLimit(this.strokes.size);
    if (!limitName) return;
    for (const pointerId of [...this.strokes.keys()]) this.finishStroke(pointerId);
    this.host.emitEvent({ type: 'limitReached', limitName });
  }

  private getViewPoint(position: Point): Point {
    return convertToViewPoint(position, this.host.getState().viewport, this.paintRadius);
  }

  private findHit(position: Point): StrokeHit | null {
    const { drawing, viewport } = this.host.getState();
    const discPoint = rotatePoint(this.getViewPoint(position), -this.host.turntable.getAngleDeg());
    const tolerancePt = HIT_TOLERANCE / getViewScale(viewport, this.paintRadius);
    return findStrokeAt(getActiveLayer(drawing), discPoint, tolerancePt);
  }
}
