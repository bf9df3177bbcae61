import { rotatePoint } from '../model/transform';
import {
  type GestureCommand,
  type GestureContext,
  type GestureInput,
  INITIAL_GESTURE_STATE,
} from './gestureTypes';
import { LONG_PRESS_MS, reduceGesture } from './reduceGesture';

type TimedInput = [timestampMs: number, input: GestureInput];

const LEFT = { x: -60, y: 0 };
const RIGHT = { x: 60, y: 0 };
const RIM = { x: 185, y: 0 };
const FRAME: GestureInput = { type: 'frame' };

const createDown = (pointerId: number, position = LEFT, isStylus = false): GestureInput => ({
  type: 'down',
  pointerId,
  position,
  isStylus,
});
const createMove = (pointerId: number, position: typeof LEFT): GestureInput => ({
  type: 'move',
  pointerId,
  position,
});
const createUp = (pointerId: number): GestureInput => ({ type: 'up', pointerId });

function collectCommands(inputs: TimedInput[], context: Partial<GestureContext> = {}) {
  let state = INITIAL_GESTURE_STATE;
  const commands: GestureCommand[] = [];
  for (const [timestampMs, input] of inputs) {
    const result = reduceGesture(state, input, {
      timestampMs,
      mode: 'paint',
      paintRadius: 180,
      isDiscTurning: false,
      hasObjectAt: () => true,
      ...context,
    });
    state = result.state;
    commands.push(...result.commands);
  }
  return commands;
}

function getPointerIds(commands: GestureCommand[], type: GestureCommand['type']) {
  return commands.flatMap((command) =>
    command.type === type && 'pointerId' in command ? [command.pointerId] : [],
  );
}

function sumRotationDeg(commands: GestureCommand[]) {
  return commands.reduce(
    (sum, command) => sum + (command.type === 'rotateDisc' ? command.deltaDeg : 0),
    0,
  );
}

function createTwist(timestampMs: number, angleDeg: number): TimedInput[] {
  return [
    [timestampMs, createMove(0, rotatePoint(LEFT, angleDeg))],
    [timestampMs, createMove(1, rotatePoint(RIGHT, angleDeg))],
    [timestampMs, FRAME],
  ];
}

describe('twist', () => {
  const TWO_FINGERS: TimedInput[] = [
    [0, createDown(0, LEFT)],
    [40, createDown(1, RIGHT)],
  ];

  test('discards the strokes of both fingers', () => {
    const commands = collectCommands([...TWO_FINGERS, ...createTwist(100, 8)]);

    expect(getPointerIds(commands, 'discardStroke')).toEqual([0, 1]);
  });

  test('turns the disc by the whole angle of the fingers', () => {
    const commands = collectCommands([
      ...TWO_FINGERS,
      ...createTwist(100, 8),
      ...createTwist(400, 50),
    ]);

    expect(sumRotationDeg(commands)).toBeCloseTo(50);
  });

  test('is recognized if no frame occurs within its window', () => {
    const commands = collectCommands([
      ...TWO_FINGERS,
      ...createTwist(100, 8).slice(0, 2),
      ...createTwist(300, 20),
    ]);

    expect(sumRotationDeg(commands)).toBeCloseTo(20);
  });

  test('needs more than 5°', () => {
    expect(sumRotationDeg(collectCommands([...TWO_FINGERS, ...createTwist(100, 4.5)]))).toBe(0);
  });

  test('must occur within 150 ms of the second finger', () => {
    expect(sumRotationDeg(collectCommands([...TWO_FINGERS, ...createTwist(200, 30)]))).toBe(0);
  });

  test('does not occur once the first finger has drawn for 150 ms', () => {
    const commands = collectCommands([
      [0, createDown(0, LEFT)],
      [150, createDown(1, RIGHT)],
      ...createTwist(200, 30),
    ]);

    expect(sumRotationDeg(commands)).toBe(0);
  });

  test('does not occur while the fingers spread', () => {
    const commands = collectCommands([
      ...TWO_FINGERS,
      [100, createMove(1, { x: 110, y: 25 })],
      [100, FRAME],
    ]);

    expect(sumRotationDeg(commands)).toBe(0);
  });

  test('does not occur for fingers that move in parallel', () => {
    const commands = collectCommands([
      ...TWO_FINGERS,
      [80, createMove(0, { x: -60, y: 30 })],
      [80, createMove(1, { x: 60, y: 30 })],
      [80, FRAME],
    ]);

    expect(sumRotationDeg(commands)).toBe(0);
  });

  test('does not occur with a stylus', () => {
    const commands = collectCommands([
      [0, createDown(0, LEFT, true)],
      [40, createDown(1, RIGHT)],
      ...createTwist(100, 30),
    ]);

    expect(sumRotationDeg(commands)).toBe(0);
  });

  test('leaves a remaining finger without effect', () => {
    const twist: TimedInput[] = [...TWO_FINGERS, ...createTwist(100, 8), [200, createUp(0)]];

    const commands = collectCommands([...twist, [220, createMove(1, LEFT)], [240, createUp(1)]]);

    expect(commands).toEqual(collectCommands(twist));
  });
});

describe('rim', () => {
  test('a drag turns the disc by the angle of the finger', () => {
    const commands = collectCommands([
      [0, createDown(0, RIM)],
      [900, createMove(0, rotatePoint(RIM, -20))],
    ]);

    expect(commands).toEqual([{ type: 'rotateDisc', deltaDeg: expect.closeTo(-20) }]);
  });

  test('a resting contact does not take hold of the disc', () => {
    const commands = collectCommands([
      [0, createDown(0, RIM)],
      [50, createMove(0, { x: 186, y: 2 })],
      [90, createUp(0)],
    ]);

    expect(commands).toEqual([]);
  });
});

describe('long-press', () => {
  const HOLD: TimedInput[] = [
    [0, createDown(0)],
    [LONG_PRESS_MS, FRAME],
    [LONG_PRESS_MS + 50, createUp(0)],
  ];

  test('selects and leaves no dot', () => {
    expect(collectCommands(HOLD).map(({ type }) => type)).toEqual([
      'startStroke',
      'discardStroke',
      'select',
    ]);
  });

  test.each([
    ['on a turning disc', { isDiscTurning: true }],
    ['where there is no object', { hasObjectAt: () => false }],
  ])('paints %s', (_name, context) => {
    expect(collectCommands(HOLD, context).map(({ type }) => type)).toEqual([
      'startStroke',
      'finishStroke',
    ]);
  });

  test('does not occur after the pointer has drawn and returned', () => {
    const commands = collectCommands([
      [0, createDown(0)],
      [50, createMove(0, RIGHT)],
      [100, createMove(0, LEFT)],
      [LONG_PRESS_MS, FRAME],
    ]);

    expect(commands.map(({ type }) => type)).not.toContain('select');
  });
});

describe('stylus', () => {
  test('a finger that lands beside it does not paint, even if it is reported as a stylus', () => {
    const commands = collectCommands([
      [0, createDown(0, LEFT, true)],
      [500, createDown(1, RIGHT, true)],
    ]);

    expect(getPointerIds(commands, 'startStroke')).toEqual([0]);
  });

  test('a finger stroke that began long before it is kept', () => {
    const commands = collectCommands([
      [0, createDown(0)],
      [2000, createDown(1, RIGHT, true)],
    ]);

    expect(getPointerIds(commands, 'finishStroke')).toEqual([0]);
  });

  test('pressure identifies a stylus that was reported as a finger', () => {
    const commands = collectCommands([
      [0, createDown(0)],
      [60, createDown(1, RIGHT)],
      [60, { type: 'pressure', pressure: 0.4 }],
    ]);

    expect(commands.slice(-2)).toEqual([
      { type: 'discardStroke', pointerId: 0 },
      { type: 'setPressure', pointerId: 1, pressure: 0.4 },
    ]);
  });

  test('its last pressure is not given to a later finger', () => {
    const pressure: GestureInput = { type: 'pressure', pressure: 0.4 };

    const commands = collectCommands([
      [0, createDown(0, LEFT, true)],
      [0, pressure],
      [90, createUp(0)],
      [900, createDown(1)],
      [900, pressure],
    ]);

    expect(getPointerIds(commands, 'setPressure')).toEqual([0]);
  });
});

test('a pointer id that lands again finishes its earlier stroke', () => {
  const commands = collectCommands([
    [0, createDown(0)],
    [900, createDown(0, RIGHT)],
  ]);

  expect(commands.map(({ type }) => type)).toEqual(['startStroke', 'finishStroke', 'startStroke']);
});

test('in drag mode a pointer drags and does not paint', () => {
  const commands = collectCommands(
    [
      [0, createDown(0)],
      [16, createMove(0, RIGHT)],
    ],
    { mode: 'drag' },
  );

  expect(commands).toEqual([{ type: 'drag', start: LEFT, end: RIGHT }]);
});
