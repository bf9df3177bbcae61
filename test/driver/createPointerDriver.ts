import { act } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DISC_RADIUS_PT, type Point } from '../../src/model/records';
import { PAINT_RADIUS_FRACTION } from '../../src/model/viewport';

export const FRAME_MS = 16;
const LONG_PRESS_DURATION_MS = 600;
/** Gesture Handler's `TouchEventType`, which it does not export. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export interface PointerOptions {
  id?: number;
  /** Makes the pointer a stylus. */
  pressure?: number;
}

/** The parts of a gesture that Gesture Handler's types do not expose. */
interface DetectedGesture {
  handlerTag: number;
  detectorCallbacks: { jsEventHandler(event: object): void };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `fireGestureHandler` does not reach the touch callbacks, so this calls the detector's handler. */
function sendGestureEvent(testId: string, event: object) {
  const gesture = getByGestureTestId(testId) as unknown as DetectedGesture;
  return act(() =>
    gesture.detectorCallbacks.jsEventHandler({ handlerTag: gesture.handlerTag, ...event }),
  );
}

function sendTouch(type: keyof typeof EVENT_TYPES, touch: object, isStylus = false) {
  const isLifting = type === 'up' || type === 'cancel';
  return sendGestureEvent('disc', {
    eventType: EVENT_TYPES[type],
    state: State.BEGAN,
    numberOfTouches: isLifting ? 0 : 1,
    changedTouches: [touch],
    allTouches: [touch],
    pointerType: isStylus ? PointerType.STYLUS : PointerType.TOUCH,
  });
}

/** Points are in pt from the center of the unzoomed disc, whose paint area has a radius of 180. */
export function createPointerDriver(getDiscSize: () => number) {
  const lastPoints = new Map<number, Point>();

  async function sendPointer(
    type: keyof typeof EVENT_TYPES,
    point: Point,
    { id = 0, pressure }: PointerOptions,
  ) {
    lastPoints.set(id, point);
    const convertToScreenPt = (pt: number) =>
      (getDiscSize() / 2) * (1 + (pt / DISC_RADIUS_PT) * PAINT_RADIUS_FRACTION);
    await sendTouch(
      type,
      { id, x: convertToScreenPt(point.x), y: convertToScreenPt(point.y) },
      pressure !== undefined,
    );
    if (pressure === undefined) return;
    await sendGestureEvent('disc', {
      state: State.ACTIVE,
      handlerData: { stylusData: { pressure } },
    });
  }

  const pointerDown = (point: Point, options: PointerOptions = {}) =>
    sendPointer('down', point, options);
  const pointerMove = (point: Point, options: PointerOptions = {}) =>
    sendPointer('move', point, options);

  async function liftPointer(type: 'up' | 'cancel', id: number) {
    await sendPointer(type, lastPoints.get(id)!, { id });
    await advanceTime(3 * FRAME_MS);
  }

  /** Moves a pointer that is down along a straight line, one sample per frame. */
  async function pointerDragTo(
    end: Point,
    { durationMs = 160, ...options }: PointerOptions & { durationMs?: number } = {},
  ) {
    const start = lastPoints.get(options.id ?? 0)!;
    const stepCount = Math.ceil(durationMs / FRAME_MS);
    for (let step = 1; step <= stepCount; step += 1) {
      await advanceTime(FRAME_MS);
      const fraction = step / stepCount;
      await pointerMove(
        { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
        options,
      );
    }
  }

  async function holdPointer(point: Point, durationMs: number, options: PointerOptions = {}) {
    await pointerDown(point, options);
    await advanceTime(durationMs);
    await liftPointer('up', options.id ?? 0);
  }

  return {
    pointerDown,
    pointerMove,
    pointerDragTo,
    pointerUp: (id = 0) => liftPointer('up', id),
    pointerCancel: (id = 0) => liftPointer('cancel', id),
    holdPointer,
    tapDisc: (point: Point) => holdPointer(point, FRAME_MS),
    longPress: (point: Point) => holdPointer(point, LONG_PRESS_DURATION_MS),
    /** Drags through `points`; `durationMs` is the time between two of them. */
    async drawStroke(
      [start, ...points]: readonly Point[],
      options: PointerOptions & { durationMs?: number } = {},
    ) {
      await pointerDown(start!, options);
      for (const point of points) await pointerDragTo(point, options);
      await liftPointer('up', options.id ?? 0);
    },
    setButtonHeld: (name: 'Rotate left' | 'Rotate right', isHeld: boolean) =>
      sendGestureEvent(name, {
        oldState: isHeld ? State.UNDETERMINED : State.ACTIVE,
        state: isHeld ? State.BEGAN : State.END,
        handlerData: {},
      }),
  };
}
